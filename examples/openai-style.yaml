# Servers that speak the OpenAI-style media API. Keep the entries that you run.
version: 1
providers:
  # vllm serve Wan-AI/Wan2.2-TI2V-5B-Diffusers --omni --port 8091
  - id: omni
    protocol: openai
    dialect: vllm-omni # or sglang; both take exact frame counts and a seed
    url: http://127.0.0.1:8091
    models:
      - id: wan-omni
        remoteModel: Wan-AI/Wan2.2-TI2V-5B-Diffusers # as the server's /v1/models lists it
        label: Wan 2.2 Light
        description: Generates real movement from your photo or your words.
        modes: [photoToVideo, textToVideo, extend]
        costPerSecond: 3
        typicalWaitPerSecond: 40 # shown in the picker until real jobs have been timed
        clip:
          {
            fps: 24,
            minFrames: 25,
            maxFrames: 121,
            frameStep: 4,
            maxSize: 1280x704,
            sideMultiple: 32
          }
        extraFields: { num_inference_steps: 30 } # sent with every request

  # A LiteLLM gateway in front of vendors that you choose.
  - id: gateway
    protocol: openai
    url: http://127.0.0.1:4000
    keyVariable: GATEWAY_KEY # the variable that holds the key, never the key itself
    concurrency: 4
    timeoutSeconds: 900 # a clip that takes longer is cancelled and refunded
    chatModel: my-chat # writes Enhance and shot plans; the built-in writer answers if it fails
    models:
      - id: my-video
        label: Studio Video
        description: Generates video with sound.
        modes: [photoToVideo, textToVideo]
        costPerSecond: 8
        nativeAudio: true
        # A model that makes 4, 8 or 12 s, in two sizes.
        clip:
          { fps: 30, minFrames: 120, maxFrames: 360, frameStep: 120, sizes: [1280x720, 720x1280] }
      - id: my-image
        label: Studio Edit
        description: Adds, removes and restyles things in your photo.
        modes: [editImage]
        imageCost: 12 # for all three variations
        maxReferences: 10
        clip: { sizes: [1024x1024, 1536x1024, 1024x1536] }

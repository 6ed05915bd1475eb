# Your own ComfyUI workflow as a model. Save it with File > Export (API), then say which of its
# inputs we fill in. This one needs no weights, so it also tests a new ComfyUI from end to end.
version: 1
providers:
  - id: gpu
    protocol: comfyui
    url: http://127.0.0.1:8188
    models:
      - id: freeze-frame
        label: Freeze Frame
        description: Holds your photo still. It only tests the connection.
        modes: [photoToVideo]
        costPerSecond: 0
        # What one run can make. Longer videos are chained, and larger ones upscaled.
        clip: { fps: 16, minFrames: 17, maxFrames: 81, frameStep: 4, maxSize: 832x480 }
        workflows:
          - file: own-workflow.json # beside this file
            bind: # what we fill in: NODE.INPUT, or a list of them
              image: 1.image
              width: 2.width
              height: 2.height
              frames: 3.amount
              fps: 4.fps
              prompt: 6.value

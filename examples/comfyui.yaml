# All ten modes on one ComfyUI, with open weights. docs/models.md lists the files that each needs.
#
#   photovideo models --models examples/comfyui.yaml    # what is ready, and what is missing
#   photovideo serve --models examples/comfyui.yaml
#
# A model whose weights are missing is disabled until they are there, so start with any one.
version: 1
providers:
  - id: gpu
    protocol: comfyui
    url: http://127.0.0.1:8188
    concurrency: 1 # clips at once; ComfyUI runs one at a time
    models:
      - use: wan-2.2 # Photo to Video, Text to Video, Transition, Extend
        costPerSecond: 4 # any setting here replaces the shipped one
      - use: wan-2.2-5b # the same but Transition, on a smaller card
      - use: wan-animate-2 # Motion Control
      - use: bernini-r # Fusion, Video Edit
      - use: qwen-image-edit # Edit Image
      - use: real-esrgan # Upscale
      - use: ace-step # Audio


      # Fast, with sound. Its licence restricts competing products: read it, then opt in.
      # - use: ltx-2

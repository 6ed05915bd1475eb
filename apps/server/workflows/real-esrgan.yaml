# Real-ESRGAN ×2, frame by frame. ComfyUI holds a whole clip in memory, 100 MB for each 4K frame,
# so clips are short.
label: Real-ESRGAN
description: Enlarges your video with a network that restores edges and texture.
modes: [upscale]
maxResolution: 4K
clip: { fps: 30, minFrames: 1, maxFrames: 30, maxSize: 3840x2160, sideMultiple: 2 }
workflows:
  - graph:
      sourceFile: { class_type: LoadVideo, inputs: { file: '{{video}}' } }
      source: { class_type: GetVideoComponents, inputs: { video: [sourceFile, 0] } }
      model: { class_type: UpscaleModelLoader, inputs: { model_name: RealESRGAN_x2plus.pth } }
      doubled:
        class_type: ImageUpscaleWithModel
        inputs: { upscale_model: [model, 0], image: [source, 0] }
      frames:
        class_type: ImageScale
        inputs:
          image: [doubled, 0]
          upscale_method: lanczos
          width: '{{width}}'
          height: '{{height}}'
          crop: center
      video: { class_type: CreateVideo, inputs: { images: [frames, 0], fps: '{{fps}}' } }
      save:
        class_type: SaveVideo
        inputs: { video: [video, 0], filename_prefix: result, format: auto, codec: auto }

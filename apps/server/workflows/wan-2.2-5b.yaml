# Wan 2.2 TI2V 5B: one small model that starts from a picture if it is given one.
label: Wan 2.2 Light
description: Generates real movement, sooner than the full model and with less detail.
modes: [photoToVideo, textToVideo, extend]
costPerSecond: 3
maxResolution: 4K
clip: { fps: 24, minFrames: 25, maxFrames: 121, frameStep: 4, maxSize: 1280x704, sideMultiple: 32 }
workflows:
  - graph:
      first: { class_type: LoadImage, inputs: { image: '{{image}}' } }
      model:
        class_type: UNETLoader
        inputs: { unet_name: wan2.2_ti2v_5B_fp16.safetensors, weight_dtype: default }
      shifted: { class_type: ModelSamplingSD3, inputs: { model: [model, 0], shift: 8 } }
      vae: { class_type: VAELoader, inputs: { vae_name: wan2.2_vae.safetensors } }
      textEncoder:
        class_type: CLIPLoader
        inputs: { clip_name: umt5_xxl_fp8_e4m3fn_scaled.safetensors, type: wan }
      wanted: { class_type: CLIPTextEncode, inputs: { clip: [textEncoder, 0], text: '{{prompt}}' } }
      unwanted:
        class_type: CLIPTextEncode
        inputs: { clip: [textEncoder, 0], text: 'frozen, blurred, deformed, subtitles, watermark' }
      canvas:
        class_type: Wan22ImageToVideoLatent
        inputs:
          vae: [vae, 0]
          start_image: [first, 0]
          width: '{{width}}'
          height: '{{height}}'
          length: '{{frames}}'
          batch_size: 1
      steps:
        class_type: KSampler
        inputs:
          model: [shifted, 0]
          positive: [wanted, 0]
          negative: [unwanted, 0]
          latent_image: [canvas, 0]
          seed: '{{seed}}'
          steps: 20
          cfg: 5
          sampler_name: uni_pc
          scheduler: simple
          denoise: 1
      frames: { class_type: VAEDecode, inputs: { samples: [steps, 0], vae: [vae, 0] } }
      video: { class_type: CreateVideo, inputs: { images: [frames, 0], fps: '{{fps}}' } }
      save:
        class_type: SaveVideo
        inputs: { video: [video, 0], filename_prefix: result, format: auto, codec: auto }

# Wan 2.2 A14B. One expert lays out the motion in the noisy steps, and a second adds the detail.
label: Wan 2.2
description: Generates real movement of people, animals and things. Slow, with the best detail.
modes: [photoToVideo, textToVideo, transition, extend]
costPerSecond: 4
maxResolution: 4K
clip: { fps: 16, minFrames: 17, maxFrames: 81, frameStep: 4, maxSize: 1280x720, sideMultiple: 16 }
workflows:
  - graph: &fromText
      earlyExpert:
        class_type: UNETLoader
        inputs:
          { unet_name: wan2.2_t2v_high_noise_14B_fp8_scaled.safetensors, weight_dtype: default }
      lateExpert:
        class_type: UNETLoader
        inputs:
          { unet_name: wan2.2_t2v_low_noise_14B_fp8_scaled.safetensors, weight_dtype: default }
      earlyShifted: { class_type: ModelSamplingSD3, inputs: { model: [earlyExpert, 0], shift: 8 } }
      lateShifted: { class_type: ModelSamplingSD3, inputs: { model: [lateExpert, 0], shift: 8 } }
      textEncoder:
        class_type: CLIPLoader
        inputs: { clip_name: umt5_xxl_fp8_e4m3fn_scaled.safetensors, type: wan }
      vae: { class_type: VAELoader, inputs: { vae_name: wan_2.1_vae.safetensors } }
      wanted: { class_type: CLIPTextEncode, inputs: { clip: [textEncoder, 0], text: '{{prompt}}' } }
      unwanted:
        class_type: CLIPTextEncode
        inputs: { clip: [textEncoder, 0], text: 'frozen, blurred, deformed, subtitles, watermark' }
      canvas:
        class_type: WanImageToVideo
        inputs: &canvas
          positive: [wanted, 0]
          negative: [unwanted, 0]
          vae: [vae, 0]
          width: '{{width}}'
          height: '{{height}}'
          length: '{{frames}}'
          batch_size: 1
      earlySteps:
        class_type: KSamplerAdvanced
        inputs: &steps
          model: [earlyShifted, 0]
          positive: [canvas, 0]
          negative: [canvas, 1]
          latent_image: [canvas, 2]
          add_noise: enable
          noise_seed: '{{seed}}'
          steps: 20
          cfg: 3.5
          sampler_name: euler
          scheduler: simple
          start_at_step: 0
          end_at_step: 10
          return_with_leftover_noise: enable
      lateSteps:
        class_type: KSamplerAdvanced
        inputs:
          <<: *steps
          model: [lateShifted, 0]
          latent_image: [earlySteps, 0]
          add_noise: disable
          start_at_step: 10
          end_at_step: 20
          return_with_leftover_noise: disable
      frames: { class_type: VAEDecode, inputs: { samples: [lateSteps, 0], vae: [vae, 0] } }
      video: { class_type: CreateVideo, inputs: { images: [frames, 0], fps: '{{fps}}' } }
      save:
        class_type: SaveVideo
        inputs: { video: [video, 0], filename_prefix: result, format: auto, codec: auto }

  - graph: &fromPicture
      <<: *fromText
      earlyExpert:
        class_type: UNETLoader
        inputs:
          { unet_name: wan2.2_i2v_high_noise_14B_fp8_scaled.safetensors, weight_dtype: default }
      lateExpert:
        class_type: UNETLoader
        inputs:
          { unet_name: wan2.2_i2v_low_noise_14B_fp8_scaled.safetensors, weight_dtype: default }
      first: { class_type: LoadImage, inputs: { image: '{{image}}' } }
      canvas: { class_type: WanImageToVideo, inputs: { <<: *canvas, start_image: [first, 0] } }

  - graph:
      <<: *fromPicture
      last: { class_type: LoadImage, inputs: { image: '{{lastFrame}}' } }
      canvas:
        class_type: WanFirstLastFrameToVideo
        inputs: { <<: *canvas, start_image: [first, 0], end_image: [last, 0] }

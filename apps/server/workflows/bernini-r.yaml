# Bernini-R. It was trained with a sentence that names the task in front of each prompt.
label: Bernini-R
description: Generates a video from your references, or changes things in your video by prompt.
modes: [fusion, videoEdit]
costPerSecond: 4
maxResolution: 4K
clip: { fps: 16, minFrames: 17, maxFrames: 81, frameStep: 4, maxSize: 848x480, sideMultiple: 16 }
workflows:
  - graph:
      <<: &shared
        earlyExpert:
          class_type: UNETLoader
          inputs:
            { unet_name: wan2.2_bernini_r_high_noise_fp8_scaled.safetensors, weight_dtype: default }
        lateExpert:
          class_type: UNETLoader
          inputs:
            { unet_name: wan2.2_bernini_r_low_noise_fp8_scaled.safetensors, weight_dtype: default }
        textEncoder:
          class_type: CLIPLoader
          inputs: { clip_name: umt5_xxl_fp8_e4m3fn_scaled.safetensors, type: wan }
        vae: { class_type: VAELoader, inputs: { vae_name: wan_2.1_vae.safetensors } }
        unwanted:
          class_type: CLIPTextEncode
          inputs: { clip: [textEncoder, 0], text: 'collage, split screen, deformed, watermark' }
        sampler: { class_type: KSamplerSelect, inputs: { sampler_name: res_multistep } }
        schedule:
          class_type: BasicScheduler
          inputs: { model: [lateExpert, 0], scheduler: simple, steps: 40, denoise: 1 }
        halves: { class_type: SplitSigmas, inputs: { sigmas: [schedule, 0], step: 20 } }
        earlySteps:
          class_type: SamplerCustom
          inputs: &steps
            model: [earlyExpert, 0]
            sigmas: [halves, 0]
            latent_image: [canvas, 2]
            add_noise: true
            noise_seed: '{{seed}}'
            cfg: 4
            positive: [canvas, 0]
            negative: [canvas, 1]
            sampler: [sampler, 0]
        lateSteps:
          class_type: SamplerCustom
          inputs:
            <<: *steps
            model: [lateExpert, 0]
            sigmas: [halves, 1]
            latent_image: [earlySteps, 0]
            add_noise: false
        frames: { class_type: VAEDecode, inputs: { samples: [lateSteps, 0], vae: [vae, 0] } }
        video: { class_type: CreateVideo, inputs: { images: [frames, 0], fps: '{{fps}}' } }
        save:
          class_type: SaveVideo
          inputs: { video: [video, 0], filename_prefix: result, format: auto, codec: auto }
      sourceFile: { class_type: LoadVideo, inputs: { file: '{{video}}' } }
      source: { class_type: GetVideoComponents, inputs: { video: [sourceFile, 0] } }
      wanted:
        class_type: CLIPTextEncode
        inputs:
          clip: [textEncoder, 0]
          text: You are a helpful assistant specialized in video editing. {{prompt}}
      canvas:
        class_type: BerniniConditioning
        inputs:
          <<: &canvas
            positive: [wanted, 0]
            negative: [unwanted, 0]
            vae: [vae, 0]
            width: '{{width}}'
            height: '{{height}}'
            length: '{{frames}}'
            batch_size: 1
          source_video: [source, 0]

  - graph:
      <<: *shared
      picture1: { class_type: LoadImage, inputs: { image: '{{reference1}}' } }
      picture2: { class_type: LoadImage, inputs: { image: '{{reference2}}' } }
      picture3: { class_type: LoadImage, inputs: { image: '{{reference3}}' } }
      picture4: { class_type: LoadImage, inputs: { image: '{{reference4}}' } }
      picture5: { class_type: LoadImage, inputs: { image: '{{reference5}}' } }
      picture6: { class_type: LoadImage, inputs: { image: '{{reference6}}' } }
      picture7: { class_type: LoadImage, inputs: { image: '{{reference7}}' } }
      picture8: { class_type: LoadImage, inputs: { image: '{{reference8}}' } }
      wanted:
        class_type: CLIPTextEncode
        inputs:
          clip: [textEncoder, 0]
          text: You are a helpful assistant specialized in subject-to-video generation. {{prompt}}
      canvas:
        class_type: BerniniConditioning
        inputs:
          <<: *canvas
          reference_images.reference_image_0: [picture1, 0]
          reference_images.reference_image_1: [picture2, 0]
          reference_images.reference_image_2: [picture3, 0]
          reference_images.reference_image_3: [picture4, 0]
          reference_images.reference_image_4: [picture5, 0]
          reference_images.reference_image_5: [picture6, 0]
          reference_images.reference_image_6: [picture7, 0]
          reference_images.reference_image_7: [picture8, 0]

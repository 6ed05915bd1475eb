# Qwen-Image-Edit 2509. It reads three pictures in all: the base and two references.
label: Qwen Image Edit
description: Adds, removes and restyles things in your photo, guided by your references.
modes: [editImage]
imageCost: 8
maxResolution: 4K
clip: { maxSize: 1024x1024, sideMultiple: 16 }
workflows:
  - graph:
      base: { class_type: LoadImage, inputs: { image: '{{image}}' } }
      second: { class_type: LoadImage, inputs: { image: '{{reference1}}' } }
      third: { class_type: LoadImage, inputs: { image: '{{reference2}}' } }
      model:
        class_type: UNETLoader
        inputs: { unet_name: qwen_image_edit_2509_fp8_e4m3fn.safetensors, weight_dtype: default }
      shifted: { class_type: ModelSamplingAuraFlow, inputs: { model: [model, 0], shift: 3 } }
      steadied: { class_type: CFGNorm, inputs: { model: [shifted, 0], strength: 1 } }
      textEncoder:
        class_type: CLIPLoader
        inputs: { clip_name: qwen_2.5_vl_7b_fp8_scaled.safetensors, type: qwen_image }
      vae: { class_type: VAELoader, inputs: { vae_name: qwen_image_vae.safetensors } }
      wanted:
        class_type: TextEncodeQwenImageEditPlus
        inputs: &reading
          clip: [textEncoder, 0]
          vae: [vae, 0]
          image1: [base, 0]
          image2: [second, 0]
          image3: [third, 0]
          prompt: '{{prompt}}'
      unwanted: { class_type: TextEncodeQwenImageEditPlus, inputs: { <<: *reading, prompt: '' } }
      canvas: { class_type: VAEEncode, inputs: { pixels: [base, 0], vae: [vae, 0] } }
      steps:
        class_type: KSampler
        inputs:
          model: [steadied, 0]
          positive: [wanted, 0]
          negative: [unwanted, 0]
          latent_image: [canvas, 0]
          seed: '{{seed}}'
          steps: 20
          cfg: 2.5
          sampler_name: euler
          scheduler: simple
          denoise: 1
      picture: { class_type: VAEDecode, inputs: { samples: [steps, 0], vae: [vae, 0] } }
      save: { class_type: SaveImage, inputs: { images: [picture, 0], filename_prefix: result } }

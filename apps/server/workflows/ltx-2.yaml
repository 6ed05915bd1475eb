# LTX-2.3, distilled: picture and sound from one pass of eight steps.
# Its weights are under the LTX-2 Community License, not a permissive one. Read it before use.
label: LTX-2 Fast
description: A fast generative model that makes sound in step with the picture.
modes: [photoToVideo, textToVideo, transition]
costPerSecond: 3
nativeAudio: true
audioSurcharge: true
maxResolution: 4K
clip: { fps: 24, minFrames: 25, maxFrames: 241, frameStep: 8, maxSize: 1280x704, sideMultiple: 32 }
workflows:
  - graph: &fromText
      model:
        class_type: CheckpointLoaderSimple
        inputs: { ckpt_name: &checkpoint ltx-2.3-22b-distilled-fp8.safetensors }
      soundVae: { class_type: LTXVAudioVAELoader, inputs: { ckpt_name: *checkpoint } }
      textEncoder:
        class_type: LTXAVTextEncoderLoader
        inputs:
          text_encoder: gemma_3_12B_it_fp4_mixed.safetensors
          ckpt_name: *checkpoint
          device: default
      wanted: { class_type: CLIPTextEncode, inputs: { clip: [textEncoder, 0], text: '{{prompt}}' } }
      unwanted: { class_type: CLIPTextEncode, inputs: { clip: [textEncoder, 0], text: '' } }
      timed:
        class_type: LTXVConditioning
        inputs: { positive: [wanted, 0], negative: [unwanted, 0], frame_rate: '{{fps}}' }
      canvas:
        class_type: EmptyLTXVLatentVideo
        inputs: { width: '{{width}}', height: '{{height}}', length: '{{frames}}', batch_size: 1 }
      silence:
        class_type: LTXVEmptyLatentAudio
        inputs:
          frames_number: '{{frames}}'
          frame_rate: '{{fps}}'
          batch_size: 1
          audio_vae: [soundVae, 0]
      together:
        class_type: LTXVConcatAVLatent
        inputs: { video_latent: [canvas, 0], audio_latent: [silence, 0] }
      guider:
        class_type: CFGGuider
        inputs: { model: [model, 0], positive: [timed, 0], negative: [timed, 1], cfg: 1 }
      noise: { class_type: RandomNoise, inputs: { noise_seed: '{{seed}}' } }
      sampler: { class_type: KSamplerSelect, inputs: { sampler_name: euler_ancestral } }
      # The noise levels that the model was distilled on.
      schedule:
        class_type: ManualSigmas
        inputs: { sigmas: '1, 0.99375, 0.9875, 0.98125, 0.975, 0.909375, 0.725, 0.421875, 0' }
      steps:
        class_type: SamplerCustomAdvanced
        inputs:
          noise: [noise, 0]
          guider: [guider, 0]
          sampler: [sampler, 0]
          sigmas: [schedule, 0]
          latent_image: [together, 0]
      apart: { class_type: LTXVSeparateAVLatent, inputs: { av_latent: [steps, 0] } }
      frames: { class_type: VAEDecode, inputs: { samples: [apart, 0], vae: [model, 2] } }
      sound:
        class_type: LTXVAudioVAEDecode
        inputs: { samples: [apart, 1], audio_vae: [soundVae, 0] }
      video:
        class_type: CreateVideo
        inputs: { images: [frames, 0], audio: [sound, 0], fps: '{{fps}}' }
      save:
        class_type: SaveVideo
        inputs: { video: [video, 0], filename_prefix: result, format: auto, codec: auto }

  # A guide is appended to the latent, and cropped off again after sampling.
  - graph: &fromPicture
      <<: *fromText
      first: { class_type: LoadImage, inputs: { image: '{{image}}' } }
      # The model learnt from compressed video, and barely moves a spotless picture.
      firstFrame: { class_type: LTXVPreprocess, inputs: { image: [first, 0], img_compression: 25 } }
      guided:
        class_type: LTXVAddGuide
        inputs: &firstGuide
          positive: [timed, 0]
          negative: [timed, 1]
          latent: [canvas, 0]
          vae: [model, 2]
          image: [firstFrame, 0]
          frame_idx: 0
          strength: 1
      together:
        class_type: LTXVConcatAVLatent
        inputs: { video_latent: [guided, 2], audio_latent: [silence, 0] }
      guider:
        class_type: CFGGuider
        inputs: { model: [model, 0], positive: [guided, 0], negative: [guided, 1], cfg: 1 }
      cropped:
        class_type: LTXVCropGuides
        inputs: { positive: [guided, 0], negative: [guided, 1], latent: [apart, 0] }
      frames: { class_type: VAEDecode, inputs: { samples: [cropped, 2], vae: [model, 2] } }

  - graph:
      <<: *fromPicture
      last: { class_type: LoadImage, inputs: { image: '{{lastFrame}}' } }
      lastFrame: { class_type: LTXVPreprocess, inputs: { image: [last, 0], img_compression: 25 } }
      started: { class_type: LTXVAddGuide, inputs: *firstGuide }
      guided:
        class_type: LTXVAddGuide
        inputs:
          <<: *firstGuide
          positive: [started, 0]
          negative: [started, 1]
          latent: [started, 2]
          image: [lastFrame, 0]
          frame_idx: -1

# ACE-Step v1. With one frame a second, the limits are in seconds: it needs ten to make music.
label: ACE-Step
description: Composes music from your prompt, as long as your video. It does not watch the video.
modes: [audio]
clip: { fps: 1, minFrames: 10, maxFrames: 61 }
workflows:
  - graph:
      model:
        class_type: CheckpointLoaderSimple
        inputs: { ckpt_name: ace_step_v1_3.5b.safetensors }
      shifted: { class_type: ModelSamplingSD3, inputs: { model: [model, 0], shift: 5 } }
      wanted:
        class_type: TextEncodeAceStepAudio
        inputs:
          clip: [model, 1]
          tags: instrumental soundtrack, {{prompt}}
          lyrics: '[instrumental]'
          lyrics_strength: 1
      unwanted: { class_type: ConditioningZeroOut, inputs: { conditioning: [wanted, 0] } }
      silence:
        class_type: EmptyAceStepLatentAudio
        inputs: { seconds: '{{seconds}}', batch_size: 1 }
      steps:
        class_type: KSampler
        inputs:
          model: [shifted, 0]
          positive: [wanted, 0]
          negative: [unwanted, 0]
          latent_image: [silence, 0]
          seed: '{{seed}}'
          steps: 50
          cfg: 5
          sampler_name: euler
          scheduler: simple
          denoise: 1
      music: { class_type: VAEDecodeAudio, inputs: { samples: [steps, 0], vae: [model, 2] } }
      save: { class_type: SaveAudio, inputs: { audio: [music, 0], filename_prefix: result } }

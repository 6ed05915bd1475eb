# Wan Animate 2, distilled. It reads the motion video as it is, so no pose tracker is needed.
label: Wan Animate 2
description: Generates your character performing the moves and expressions in your video.
modes: [motionControl]
costPerSecond: 4
maxResolution: 4K
clip: { fps: 24, minFrames: 17, maxFrames: 81, frameStep: 4, maxSize: 832x480, sideMultiple: 16 }
workflows:
  - graph:
      character: { class_type: LoadImage, inputs: { image: '{{character}}' } }
      motionFile: { class_type: LoadVideo, inputs: { file: '{{video}}' } }
      motion: { class_type: GetVideoComponents, inputs: { video: [motionFile, 0] } }
      firstPose:
        class_type: ImageFromBatch
        inputs: { image: [motion, 0], batch_index: 0, length: 1 }
      model:
        class_type: UNETLoader
        inputs: { unet_name: wan_animate_2_distill_int8_convrot.safetensors, weight_dtype: default }
      shifted: { class_type: ModelSamplingSD3, inputs: { model: [model, 0], shift: 5 } }
      textEncoder:
        class_type: CLIPLoader
        inputs: { clip_name: umt5_xxl_fp8_e4m3fn_scaled.safetensors, type: wan }
      eye: { class_type: CLIPVisionLoader, inputs: { clip_name: clip_vision_h.safetensors } }
      vae: { class_type: VAELoader, inputs: { vae_name: wan_2.1_vae.safetensors } }
      characterSeen:
        class_type: CLIPVisionEncode
        inputs: { clip_vision: [eye, 0], image: [character, 0], crop: none }
      poseSeen:
        class_type: CLIPVisionEncode
        inputs: { clip_vision: [eye, 0], image: [firstPose, 0], crop: none }
      wanted: { class_type: CLIPTextEncode, inputs: { clip: [textEncoder, 0], text: '{{prompt}}' } }
      unwanted: { class_type: ConditioningZeroOut, inputs: { conditioning: [wanted, 0] } }
      canvas:
        class_type: WanAnimate2ToVideo
        inputs:
          reference_image: [character, 0]
          pose_video: [motion, 0]
          clip_vision_output: [characterSeen, 0]
          clip_vision_output_pose: [poseSeen, 0]
          positive: [wanted, 0]
          negative: [unwanted, 0]
          vae: [vae, 0]
          width: '{{width}}'
          height: '{{height}}'
          length: '{{frames}}'
          batch_size: 1
          video_frame_offset: 0
          pose_strength: 1
          pose_start_percent: 0
          pose_end_percent: 1
          reference_image_strength: 1
      steps:
        class_type: KSampler
        inputs:
          model: [shifted, 0]
          positive: [canvas, 0]
          negative: [canvas, 1]
          latent_image: [canvas, 2]
          seed: '{{seed}}'
          steps: 10
          cfg: 1
          sampler_name: lcm
          scheduler: simple
          denoise: 1
      # The character's picture rides in front of the video's own frames.
      trimmed:
        class_type: TrimVideoLatent
        inputs: { samples: [steps, 0], trim_amount: [canvas, 3] }
      frames: { class_type: VAEDecode, inputs: { samples: [trimmed, 0], vae: [vae, 0] } }
      video: { class_type: CreateVideo, inputs: { images: [frames, 0], fps: '{{fps}}' } }
      save:
        class_type: SaveVideo
        inputs: { video: [video, 0], filename_prefix: result, format: auto, codec: auto }

import type { Model } from './api/model'
import { LIMITS } from './limits'
import type { Mode } from './vocabulary'

export const BUILT_IN = {
  depthCamera: 'depth-camera',
  panZoom: 'pan-zoom',
  paperScene: 'paper-scene',
  depthPassage: 'depth-passage',
  quickSound: 'quick-sound',
  puppet: 'puppet',
  collage: 'collage',
  retouch: 'retouch',
  recolour: 'recolour',
  carryOn: 'carry-on',
  smoothUpscale: 'smooth-upscale',
  musicBed: 'music-bed'
} as const
export type BuiltInId = (typeof BUILT_IN)[keyof typeof BUILT_IN]

function builtIn(
  id: BuiltInId,
  label: string,
  modes: Mode[],
  description: string,
  differences: Partial<Model> = {}
): Model {
  return {
    id,
    label,
    description,
    kind: 'builtIn',
    modes,
    maxResolution: '4K',
    maxSeconds: 30,
    limits: {},
    nativeAudio: false,
    audioSurcharge: false,
    costPerSecond: 2,
    imageCost: 0,
    enabled: true,
    sendsMediaElsewhere: false,
    ...differences
  }
}

const WHOLE_SOURCE = { maxSeconds: LIMITS.videoSeconds }

/** Bundled with the app, so that a first launch offline still shows models and prices. */
export const BUILT_IN_MODELS: readonly Model[] = [
  builtIn(
    BUILT_IN.depthCamera,
    'Depth Camera',
    ['photoToVideo'],
    'Moves a camera through your photo in 3D. It moves the camera, not the subject.'
  ),
  builtIn(
    BUILT_IN.panZoom,
    'Pan & Zoom',
    ['photoToVideo'],
    'Pans and zooms across your photo, with no depth. It moves the camera, not the subject.',
    { costPerSecond: 1 }
  ),
  builtIn(
    BUILT_IN.paperScene,
    'Paper Scene',
    ['textToVideo'],
    'Draws your scene as a layered illustration and moves a camera through it.',
    { costPerSecond: 1 }
  ),
  builtIn(
    BUILT_IN.depthPassage,
    'Depth Passage',
    ['transition'],
    "Travels through the first frame's depth into the last's. Nothing changes shape."
  ),
  builtIn(
    BUILT_IN.quickSound,
    'Quick Sound',
    ['photoToVideo', 'textToVideo', 'transition'],
    'A fast flat camera move, with music and ambience to match your prompt.',
    { nativeAudio: true, audioSurcharge: true, maxResolution: '1080p' }
  ),
  builtIn(
    BUILT_IN.puppet,
    'Puppet',
    ['motionControl'],
    'Cuts out the person in your image and bends them to follow the person in your video.',
    WHOLE_SOURCE
  ),
  builtIn(
    BUILT_IN.collage,
    'Collage',
    ['fusion'],
    'Sets cut-out subjects over your backgrounds, in the colours of your style references.'
  ),
  builtIn(
    BUILT_IN.retouch,
    'Retouch',
    ['editImage'],
    'Changes light, colour, look and background blur. It adds and removes nothing.',
    { costPerSecond: 0, imageCost: 4 }
  ),
  builtIn(
    BUILT_IN.recolour,
    'Recolour',
    ['videoEdit'],
    'Changes the look of the whole scene, or one colour in it. Sound is kept.',
    { ...WHOLE_SOURCE, costPerSecond: 1 }
  ),
  builtIn(
    BUILT_IN.carryOn,
    'Carry On',
    ['extend'],
    "Carries the camera on from your video's last frame. The subject stops moving.",
    { maxSeconds: 12 }
  ),
  builtIn(
    BUILT_IN.smoothUpscale,
    'Smooth Upscale',
    ['upscale'],
    'Enlarges your video and makes in-between frames from its motion. It invents no detail.',
    WHOLE_SOURCE
  ),
  builtIn(
    BUILT_IN.musicBed,
    'Music Bed',
    ['audio'],
    "Composes music in your prompt's mood, or paced by the video's motion.",
    WHOLE_SOURCE
  )
]

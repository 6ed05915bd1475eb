import type { MediaKind, Mode, Resolution, Role } from './vocabulary'

export interface InputSlot {
  role: Role
  kind: MediaKind
  /** Lower case, to sit inside a sentence: "Add the last frame". */
  noun: string
  min: number
  max: number
  tagged?: boolean
  minSeconds?: number
}

/** Where a mode's billed seconds come from. */
export type LengthRule =
  | { from: 'choice'; min: number; max: number; initial: number }
  | { from: 'source'; role: Role }
  | { from: 'none' }

/** The one source of a mode's Composer fields, hints, refusals and price. */
export interface ModeDescriptor {
  mode: Mode
  title: string
  summary: string
  inputs: InputSlot[]
  prompt: 'required' | 'optional' | 'none'
  length: LengthRule
  price: 'perSecond' | 'perImage' | 'upscale' | 'soundtrack'
  output: MediaKind
  variations: number
  controls: { resolution: boolean; aspect: boolean; fps: boolean; multiShot: boolean }
  initialResolution?: Resolution
}

function one(role: Role, kind: MediaKind, noun: string): InputSlot {
  return { role, kind, noun, min: 1, max: 1 }
}

const CONTROLS = { resolution: true, aspect: true, fps: false, multiShot: false }

const NEW_VIDEO: Omit<ModeDescriptor, 'mode' | 'title' | 'summary' | 'inputs'> = {
  prompt: 'required',
  length: { from: 'choice', min: 1, max: 30, initial: 5 },
  price: 'perSecond',
  output: 'video',
  variations: 1,
  controls: CONTROLS
}

const FROM_VIDEO: Omit<ModeDescriptor, 'mode' | 'title' | 'summary'> = {
  ...NEW_VIDEO,
  inputs: [one('sourceVideo', 'video', 'video')],
  length: { from: 'source', role: 'sourceVideo' },
  controls: { ...CONTROLS, aspect: false }
}

export const MODE_DESCRIPTORS: Record<Mode, ModeDescriptor> = {
  photoToVideo: {
    ...NEW_VIDEO,
    mode: 'photoToVideo',
    title: 'Photo to Video',
    summary: 'Bring one photo to life',
    inputs: [one('image', 'image', 'photo')],
    controls: { ...CONTROLS, multiShot: true }
  },
  textToVideo: {
    ...NEW_VIDEO,
    mode: 'textToVideo',
    title: 'Text to Video',
    summary: 'Describe a scene',
    inputs: [],
    controls: { ...CONTROLS, multiShot: true }
  },
  transition: {
    ...NEW_VIDEO,
    mode: 'transition',
    title: 'Transition',
    summary: 'Move from one photo to another',
    inputs: [one('firstFrame', 'image', 'first frame'), one('lastFrame', 'image', 'last frame')]
  },
  motionControl: {
    ...NEW_VIDEO,
    mode: 'motionControl',
    title: 'Motion Control',
    summary: 'Make a character copy a video',
    inputs: [
      one('character', 'image', 'character image'),
      { ...one('motionVideo', 'video', 'motion video'), minSeconds: 2 }
    ],
    length: { from: 'source', role: 'motionVideo' }
  },
  fusion: {
    ...NEW_VIDEO,
    mode: 'fusion',
    title: 'Fusion',
    summary: 'Blend photos into one video',
    inputs: [{ role: 'reference', kind: 'image', noun: 'reference', min: 1, max: 30, tagged: true }]
  },
  editImage: {
    ...NEW_VIDEO,
    mode: 'editImage',
    title: 'Edit Image',
    summary: 'Change a photo with words',
    inputs: [
      one('baseImage', 'image', 'base image'),
      { role: 'reference', kind: 'image', noun: 'reference', min: 0, max: 10 }
    ],
    length: { from: 'none' },
    price: 'perImage',
    output: 'image',
    variations: 3
  },
  videoEdit: {
    ...FROM_VIDEO,
    mode: 'videoEdit',
    title: 'Video Edit',
    summary: 'Restyle a video with words'
  },
  extend: {
    ...FROM_VIDEO,
    mode: 'extend',
    title: 'Extend',
    summary: 'Add 4 to 12 seconds',
    length: { from: 'choice', min: 4, max: 12, initial: 4 }
  },
  upscale: {
    ...FROM_VIDEO,
    mode: 'upscale',
    title: 'Upscale',
    summary: 'Up to 4K and 60 fps',
    prompt: 'none',
    price: 'upscale',
    controls: { ...FROM_VIDEO.controls, fps: true },
    initialResolution: '4K'
  },
  audio: {
    ...FROM_VIDEO,
    mode: 'audio',
    title: 'Audio',
    summary: 'Add a soundtrack',
    prompt: 'optional',
    length: { from: 'none' },
    price: 'soundtrack',
    variations: 3,
    controls: { ...FROM_VIDEO.controls, resolution: false }
  }
}

/** The input whose shape an "original" aspect keeps. */
export function shapingInput<Input extends { role: Role; tag?: string | null }>(
  mode: Mode,
  inputs: readonly Input[]
): Input | undefined {
  const role = MODE_DESCRIPTORS[mode].inputs[0]?.role
  const candidates = inputs.filter((input) => input.role === role)
  return candidates.find((input) => input.tag === 'background') ?? candidates[0]
}

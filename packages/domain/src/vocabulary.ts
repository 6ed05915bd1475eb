export const MODES = [
  'photoToVideo',
  'textToVideo',
  'transition',
  'motionControl',
  'fusion',
  'editImage',
  'videoEdit',
  'extend',
  'upscale',
  'audio'
] as const
export type Mode = (typeof MODES)[number]

export const ROLES = [
  'image',
  'firstFrame',
  'lastFrame',
  'character',
  'motionVideo',
  'reference',
  'baseImage',
  'sourceVideo'
] as const
export type Role = (typeof ROLES)[number]

export const TAGS = ['subject', 'background', 'style'] as const
export type Tag = (typeof TAGS)[number]

/** From smallest to largest. */
export const RESOLUTIONS = ['480p', '720p', '1080p', '4K'] as const
export type Resolution = (typeof RESOLUTIONS)[number]

export const ASPECTS = ['original', '16:9', '9:16', '1:1', '4:3', '3:4'] as const
export type Aspect = (typeof ASPECTS)[number]

export const FRAME_RATES = [24, 30, 60] as const
export type FrameRate = (typeof FRAME_RATES)[number]

export const MOVES = [
  'still',
  'pushIn',
  'pullOut',
  'panLeft',
  'panRight',
  'tiltUp',
  'tiltDown',
  'orbitLeft',
  'orbitRight',
  'dollyZoom'
] as const
export type Move = (typeof MOVES)[number]

export const MOVE_LABELS: Record<Move, string> = {
  still: 'Still',
  pushIn: 'Push in',
  pullOut: 'Pull out',
  panLeft: 'Pan left',
  panRight: 'Pan right',
  tiltUp: 'Tilt up',
  tiltDown: 'Tilt down',
  orbitLeft: 'Orbit left',
  orbitRight: 'Orbit right',
  dollyZoom: 'Dolly zoom'
}

export const PACES = ['slow', 'normal', 'fast'] as const
export type Pace = (typeof PACES)[number]

export const JOINS = ['cut', 'dissolve', 'fade', 'continue'] as const
export type Join = (typeof JOINS)[number]

export const JOB_STATUSES = [
  'draft',
  'uploading',
  'queued',
  'running',
  'succeeded',
  'failed',
  'refunded'
] as const
export type JobStatus = (typeof JOB_STATUSES)[number]

export const PLANS = ['none', 'weekly', 'yearly'] as const
export type Plan = (typeof PLANS)[number]

export type MediaKind = 'image' | 'video'

export function isUnfinished(status: JobStatus): boolean {
  return status === 'uploading' || status === 'queued' || status === 'running'
}

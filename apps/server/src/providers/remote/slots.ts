import type { ClipRequest, Mode, Role, SourceFile } from '@photovideo/domain'

/** Where a model takes a file. Several modes' roles share a slot, so one workflow can serve them. */
export type FileSlot = 'image' | 'lastFrame' | 'character' | 'video' | `reference${number}`

const SLOT_OF: Record<Exclude<Role, 'reference'>, FileSlot> = {
  image: 'image',
  firstFrame: 'image',
  baseImage: 'image',
  lastFrame: 'lastFrame',
  character: 'character',
  motionVideo: 'video',
  sourceVideo: 'video'
}

/** What a model must take to be offered in each mode. */
export const SLOTS_NEEDED: Record<Mode, FileSlot[]> = {
  photoToVideo: ['image'],
  textToVideo: [],
  transition: ['image', 'lastFrame'],
  motionControl: ['character', 'video'],
  fusion: ['reference1'],
  editImage: ['image', 'reference1'],
  videoEdit: ['video'],
  extend: ['image'],
  upscale: ['video'],
  audio: []
}

export function isFileSlot(name: string): name is FileSlot {
  return /^(image|lastFrame|character|video|reference[1-9]\d?)$/.test(name)
}

/** The start picture first, then the rest in the order's own order. */
export function filesBySlot({ mode, inputs }: ClipRequest): Map<FileSlot, SourceFile> {
  // A music model is given the video's length, not the video.
  if (mode === 'audio') return new Map()
  let references = 0
  const entries = inputs.map((input): [FileSlot, SourceFile] => [
    input.role === 'reference' ? `reference${++references}` : SLOT_OF[input.role],
    input
  ])
  return new Map(entries.sort(([a], [b]) => Number(b === 'image') - Number(a === 'image')))
}

export function seedOf({ seed, variation }: ClipRequest): number {
  return (seed + variation) % 2 ** 31
}

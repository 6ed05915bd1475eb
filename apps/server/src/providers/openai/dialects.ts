import type { Mode } from '@photovideo/domain'

export const DIALECTS = ['standard', 'sglang', 'vllm-omni'] as const
export type Dialect = (typeof DIALECTS)[number]

/** The convention itself carries one picture, which a video starts from. */
const COMMON_MODES: Mode[] = ['photoToVideo', 'textToVideo', 'extend', 'editImage']

export const DIALECT_MODES: Record<Dialect, Mode[]> = {
  standard: COMMON_MODES,
  sglang: COMMON_MODES,
  'vllm-omni': [...COMMON_MODES, 'transition', 'fusion', 'videoEdit']
}

export function takesStartPicture(modes: Mode[]): boolean {
  return modes.some((mode) => ['photoToVideo', 'extend', 'transition'].includes(mode))
}

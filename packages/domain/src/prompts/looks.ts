/** Adjustments that are all 0 for an untouched picture; about ±0.3 is strong. */
export interface Grade {
  brightness?: number
  contrast?: number
  /** -1 is black and white. */
  saturation?: number
  /** Toward orange; below 0, toward blue. */
  warmth?: number
  /** Toward magenta; below 0, toward green. */
  tint?: number
  /** Lifts the blacks, as on an old print. */
  fade?: number
}

/** Rows for red, green and blue: the weights of each, then an offset. Values run from 0 to 1. */
export type ColourMatrix = readonly [ColourRow, ColourRow, ColourRow]
export type ColourRow = readonly [number, number, number, number]

export interface LookRecipe {
  label: string
  grade: Grade
  /** How far the frame's corners go toward black; below 0, toward white. See `vignetteAt`. */
  vignette: number
}

export const LOOKS = {
  warm: { label: 'Warm', grade: { warmth: 0.11, saturation: 0.08, contrast: 0.04 }, vignette: 0 },
  cool: { label: 'Cool', grade: { warmth: -0.11, saturation: -0.08, contrast: 0.04 }, vignette: 0 },
  noir: { label: 'Noir', grade: { saturation: -1, contrast: 0.28 }, vignette: 0.5 },
  mono: { label: 'Black and white', grade: { saturation: -1, contrast: 0.06 }, vignette: 0 },
  sepia: { label: 'Sepia', grade: { saturation: -1, warmth: 0.17, fade: 0.05 }, vignette: 0.2 },
  vintage: {
    label: 'Vintage',
    grade: { saturation: -0.35, warmth: 0.1, tint: -0.01, fade: 0.12 },
    vignette: 0.35
  },
  dreamy: {
    label: 'Dreamy',
    grade: { brightness: 0.06, saturation: -0.05, tint: 0.045, fade: 0.14 },
    vignette: -0.4
  },
  vivid: { label: 'Vivid', grade: { saturation: 0.45, contrast: 0.1 }, vignette: 0 },
  cinematic: {
    label: 'Cinematic',
    grade: { contrast: 0.12, saturation: -0.1, warmth: 0.02, tint: -0.015 },
    vignette: 0.3
  },
  moody: {
    label: 'Moody',
    grade: { brightness: -0.16, contrast: 0.12, saturation: -0.3, warmth: -0.04 },
    vignette: 0.45
  },
  bright: {
    label: 'Bright',
    grade: { brightness: 0.12, saturation: 0.06, fade: 0.04 },
    vignette: 0
  }
} as const satisfies Record<string, LookRecipe>
export type Look = keyof typeof LOOKS

/** Each has the light that goes with it, which is applied before the look. */
export const ATMOSPHERES = {
  fog: { label: 'Fog', grade: {} },
  rain: { label: 'Rain', grade: { brightness: -0.08, saturation: -0.18, fade: 0.05 } },
  snow: { label: 'Snow', grade: { brightness: -0.03, saturation: -0.15, fade: 0.08 } }
} as const satisfies Record<string, { label: string; grade: Grade }>
export type Atmosphere = keyof typeof ATMOSPHERES

/** BT.709's shares of red, green and blue in brightness. */
export const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722] as const

/** A grade as one matrix; `strength` 0 changes nothing and 1 is the grade as written. */
export function gradeMatrix(grade: Grade, strength = 1): ColourMatrix {
  const amount = (key: keyof Grade): number => (grade[key] ?? 0) * strength
  const colour = Math.max(0, 1 + amount('saturation'))
  const contrast = 1 + amount('contrast')
  const fade = amount('fade')
  const row = (channel: 0 | 1 | 2, balance: number): ColourRow => {
    const gain = (1 + amount('brightness')) * (1 + balance)
    const weight = (from: 0 | 1 | 2): number =>
      (LUMA_WEIGHTS[from] * (1 - colour) + (from === channel ? colour : 0)) *
      (contrast * (1 - fade) * gain)
    return [weight(0), weight(1), weight(2), (((1 - contrast) / 2) * (1 - fade) + fade) * gain]
  }
  return [
    row(0, amount('warmth') * 0.8 + amount('tint') / 2),
    row(1, -amount('tint') / 2),
    row(2, -amount('warmth') * 1.2 + amount('tint') / 2)
  ]
}

/** The identity when there is no look. */
export function lookMatrix(look: Look | undefined, strength = 1): ColourMatrix {
  return gradeMatrix(look ? LOOKS[look].grade : {}, strength)
}

/** The share of a vignette at the output's point (u, v), each from -0.5 to 0.5: 1 in a corner. */
export function vignetteAt(u: number, v: number): number {
  const fromCentre = 2 * (u * u + v * v)
  return fromCentre * Math.sqrt(fromCentre)
}

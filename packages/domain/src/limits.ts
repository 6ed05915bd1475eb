const MEGABYTE = 1024 * 1024

export const LIMITS = {
  promptCharacters: 2000,
  imageBytes: 30 * MEGABYTE,
  /** The app converts HEIC and the like to PNG, which is several times larger. */
  convertedPngBytes: 200 * MEGABYTE,
  imagePixels: 200_000_000,
  videoBytes: 200 * MEGABYTE,
  videoSeconds: 60,
  minShots: 2,
  maxShots: 6,
  minShotSeconds: 1,
  shotSecondsStep: 0.5,
  /** Longer videos need a plan. */
  freeSeconds: 10,
  retentionDays: 30,
  starterCredits: 40
} as const

/** The rate of every video whose order does not choose one. */
export const DEFAULT_FPS = 30

export function formatMegabytes(bytes: number): string {
  return `${Math.ceil((bytes / MEGABYTE) * 10) / 10} MB`
}

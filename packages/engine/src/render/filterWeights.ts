const PHASES = 16
const ROW_LENGTH = 16
const WHOLE = 16_384

/** The bytes from the luma table's start to the chroma table's. */
export const CHROMA_WEIGHTS_OFFSET = PHASES * PHASES * ROW_LENGTH * 2

function catmullRom(t: number): number[] {
  const u = 1 - t
  return [
    (-t * u * u) / 2,
    1 + t * t * (1.5 * t - 2.5),
    1 + u * u * (1.5 * u - 2.5),
    (-u * t * t) / 2
  ]
}

/** Column by column, as a plate is stacked. */
function cubicRow(x: number, y: number): number[] {
  return catmullRom(x).flatMap((across) => catmullRom(y).map((down) => across * down))
}

/** Each column's pair of weights serves both chroma channels. */
function linearRow(x: number, y: number): number[] {
  return [1 - x, x].flatMap((across) => [1 - y, y, 1 - y, y].map((down) => across * down))
}

/** A row of weights for each position between samples: bicubic for luma, then bilinear for chroma. */
export function filterWeights(): Int16Array {
  const weights = new Int16Array(2 * PHASES * PHASES * ROW_LENGTH)
  for (const [table, rowAt] of [cubicRow, linearRow].entries()) {
    for (let phase = 0; phase < PHASES * PHASES; phase++) {
      const row = rowAt((phase % PHASES) / PHASES, Math.floor(phase / PHASES) / PHASES)
      const whole = row.map((weight) => Math.round(weight * WHOLE))
      weights.set(whole, (table * PHASES * PHASES + phase) * ROW_LENGTH)
    }
  }
  return weights
}

import { scatter } from '../render/numbers'
import { CELL, type Grid, type Weather } from '../render/recipe'

/** How much of the furthest surface is hidden, and how much that varies from bank to bank. */
const DENSITY = 0.7
const BANKS = 0.48
/** The share of that density that lies even before the nearest surface. */
const FOREGROUND = 0.1
const WAVES = 4

export function fogLuma({ brightness }: Weather): number {
  return Math.round(Math.min(222, 115 + brightness * 0.8))
}

/** Long, low waves that drift at their own speeds, as tables of sines across and down. */
function bankTables(grid: Grid, { seed, seconds, view }: Weather): [Float32Array, Float32Array] {
  const unit = CELL / Math.max(grid.size.width, grid.size.height)
  const across = new Float32Array(grid.columns * WAVES * 2)
  const down = new Float32Array(grid.rows * WAVES * 2)
  const fill = (table: Float32Array, wave: number, angleAt: (node: number) => number): void => {
    for (let node = 0, at = wave * 2; at < table.length; node++, at += WAVES * 2) {
      table[at] = Math.sin(angleAt(node))
      table[at + 1] = Math.cos(angleAt(node))
    }
  }
  for (let wave = 0; wave < WAVES; wave++) {
    const drift = view.x - seconds * (0.02 + 0.012 * wave)
    const tilt = (wave % 2 ? 1 : -1) * (7 + 5 * wave)
    fill(across, wave, (column) => (3 + 2.6 * wave) * (column * unit + drift))
    fill(down, wave, (row) => tilt * (row * unit + view.y) + scatter(seed, wave) * 2 * Math.PI)
  }
  return [across, down]
}

/** How much of each node is hidden: more with distance, in banks that drift. */
export function fillFog(
  mask: Float32Array,
  nearness: Float32Array,
  grid: Grid,
  weather: Weather
): void {
  const [across, down] = bankTables(grid, weather)
  const swing = BANKS / WAVES
  for (let row = 0, node = 0; row < grid.rows; row++) {
    const [s0, c0, s1, c1, s2, c2, s3, c3] = down.subarray(row * WAVES * 2)
    for (let at = 0; at < across.length; at += WAVES * 2, node++) {
      const waves =
        across[at]! * c0! +
        across[at + 1]! * s0! +
        across[at + 2]! * c1! +
        across[at + 3]! * s1! +
        across[at + 4]! * c2! +
        across[at + 5]! * s2! +
        across[at + 6]! * c3! +
        across[at + 7]! * s3!
      const distance = 1 - nearness[node]!
      const depth = FOREGROUND + (1 - FOREGROUND) * distance * (0.4 + 0.6 * distance)
      mask[node] = DENSITY * depth * (1 + swing * waves)
    }
  }
}

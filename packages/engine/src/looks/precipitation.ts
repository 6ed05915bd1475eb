import { clamp01, scatter } from '../render/numbers'
import { CELL, NO_CHROMA, type Grid, type Weather } from '../render/recipe'

export interface Surface {
  luma: Uint8Array
  chroma: Uint8Array
  /** Of what each node shows. */
  nearness: Float32Array
  grid: Grid
}

/** Lengths are in pixels. */
interface Particle {
  x: number
  y: number
  nearness: number
  opacity: number
  /** The side of a square of the frame's area, by which particles are sized. */
  unit: number
}

interface Fall {
  count: number
  /** In units each second, for the nearest particles. */
  speed: number
  /** Sideways travel for each unit fallen. */
  slant: number
  sway: number
  draw(surface: Surface, particle: Particle): void
}

const RAIN_SLANT = 0.12
const RAIN_LUMA = 225
const SNOW_LUMA = 235
/** Particles wrap around this far outside the frame, in frames. */
const OFFSTAGE = 0.15
/** A particle is in full view once it is this much nearer than the surface behind it. */
const CLEARANCE = 0.12
const RANDOMS_EACH = 5

/** 0 where the particle is behind what the frame shows at this pixel, 1 where it is in front. */
function visibility({ nearness, grid }: Surface, particle: Particle, x: number, y: number): number {
  const column = clamp01(x / grid.size.width) * ((grid.size.width - 1) / CELL)
  const row = clamp01(y / grid.size.height) * ((grid.size.height - 1) / CELL)
  const at = (row | 0) * grid.columns + (column | 0)
  const right = column - (column | 0)
  const upper = nearness[at]! + (nearness[at + 1]! - nearness[at]!) * right
  const below = at + grid.columns
  const lower = nearness[below]! + (nearness[below + 1]! - nearness[below]!) * right
  return clamp01((particle.nearness - upper - (lower - upper) * (row - (row | 0))) / CLEARANCE)
}

function whiten(plane: Uint8Array, at: number, white: number, share: number): void {
  plane[at] = (plane[at]! + (white - plane[at]!) * share + 0.5) | 0
}

function drawStreak(surface: Surface, particle: Particle): void {
  const { luma, grid } = surface
  const { unit, nearness } = particle
  const length = unit * (0.018 + 0.05 * nearness)
  const thickness = unit * (0.0006 + 0.0009 * nearness)
  const reach = Math.max(1, thickness)
  const opacity = particle.opacity * (0.45 + 0.2 * nearness) * Math.sqrt(thickness / reach)
  const stride = grid.columns * CELL
  const top = Math.max(0, Math.ceil(particle.y) | 0)
  const end = Math.min(grid.size.height, Math.ceil(particle.y + length) | 0)
  const [perRow, perColumn] = [1 / length, 1 / reach]
  const { width } = grid.size
  const { x: startX, y: startY } = particle
  if (startX - reach > width || startX + length * RAIN_SLANT + reach < 0) return
  for (let band = top; band < end; band += CELL) {
    const bandX = startX + (band - startY) * RAIN_SLANT
    const seen = 4 * opacity * visibility(surface, particle, bandX, band)
    if (seen === 0) continue
    for (let y = band; y < Math.min(end, band + CELL); y++) {
      const along = (y - startY) * perRow
      const centre = startX + (y - startY) * RAIN_SLANT
      const shown = seen * along * (1 - along)
      const right = Math.min(width, Math.ceil(centre + reach) | 0)
      for (let x = Math.max(0, Math.ceil(centre - reach) | 0); x < right; x++) {
        whiten(luma, y * stride + x, RAIN_LUMA, shown * (1 - Math.abs(x - centre) * perColumn))
      }
    }
  }
}

function drawFlake(surface: Surface, particle: Particle): void {
  const { luma, chroma, grid } = surface
  const size = particle.unit * (0.0016 + 0.0052 * particle.nearness ** 3)
  const radius = Math.max(1.2, size)
  const shown =
    particle.opacity * (size / radius) * visibility(surface, particle, particle.x, particle.y)
  if (shown === 0) return
  const stride = grid.columns * CELL
  const bottom = Math.min(grid.size.height, particle.y + radius)
  const right = Math.min(grid.size.width, particle.x + radius)
  for (let y = Math.max(0, Math.ceil(particle.y - radius) | 0); y < bottom; y++) {
    for (let x = Math.max(0, Math.ceil(particle.x - radius) | 0); x < right; x++) {
      const inside = 1 - ((x - particle.x) ** 2 + (y - particle.y) ** 2) / (radius * radius)
      if (inside <= 0) continue
      const share = shown * inside * inside * (3 - 2 * inside)
      whiten(luma, y * stride + x, SNOW_LUMA, share)
      if ((x | y) & 1) continue
      const pair = (y >> 1) * stride + x
      whiten(chroma, pair, NO_CHROMA, share)
      whiten(chroma, pair + 1, NO_CHROMA, share)
    }
  }
}

const FALLS: Partial<Record<Weather['kind'], Fall>> = {
  rain: { count: 600, speed: 2, slant: RAIN_SLANT, sway: 0, draw: drawStreak },
  snow: { count: 900, speed: 0.17, slant: 0.2, sway: 0.014, draw: drawFlake }
}

/** From -0.5 - OFFSTAGE to 0.5 + OFFSTAGE. */
function wrap(position: number): number {
  const turns = position / (1 + 2 * OFFSTAGE)
  return (turns - Math.floor(turns) - 0.5) * (1 + 2 * OFFSTAGE)
}

/** Each drop or flake has a nearness of its own: it moves with the camera, and hides behind things. */
export function drawPrecipitation(surface: Surface, weather: Weather): void {
  const fall = FALLS[weather.kind]
  if (!fall) return
  const { width, height } = surface.grid.size
  const { seed, seconds, view, strength } = weather
  const unit = Math.sqrt(width * height)
  const random = (index: number, which: number): number =>
    scatter(seed, index * RANDOMS_EACH + which)
  for (let index = 0; index < fall.count; index++) {
    // Most are far away; a few pass in front of everything.
    const nearness = 0.15 + random(index, 0) ** 1.7
    const fallen = fall.speed * (0.3 + 0.7 * nearness) * (0.85 + 0.3 * random(index, 1)) * seconds
    const swayed = fall.sway * nearness * Math.sin(seconds * (1 + random(index, 1)) + index)
    const k = nearness - 0.5
    const u = ((fallen * fall.slant + swayed) * unit) / width - view.x - view.shiftX * k
    const v = (fallen * unit) / height - view.y - view.shiftY * k
    const spread = 1 / (1 - view.dolly * k)
    fall.draw(surface, {
      x: (0.5 + wrap(u + random(index, 2) * (1 + 2 * OFFSTAGE)) * spread) * width,
      y: (0.5 + wrap(v + random(index, 3) * (1 + 2 * OFFSTAGE)) * spread) * height,
      nearness,
      opacity: strength * (0.6 + 0.35 * random(index, 4)),
      unit
    })
  }
}

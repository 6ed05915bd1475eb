import {
  editRecipe,
  gradeMatrix,
  HUES,
  LUMA_WEIGHTS,
  type ColourEdit,
  type ColourMatrix,
  type Edit,
  type Recolouring
} from '@photovideo/domain'
import { RGB_BYTES_TO_YUV, onVideo } from '../looks/videoColour'
import { clamp01, smoothStep } from '../render/numbers'

type Rgb = number[]

/** Nodes along each edge, as in `assembly/recolour.ts`. */
const SIDE = 33
/** Degrees of hue over which a named colour fades into its neighbours. */
const HUE_FEATHER = 12

/** From Y, U and V about 128 to red, green and blue, each as the luma of a grey of its level. */
export const VIDEO_TO_CUBE = Float32Array.from(
  [0, 1, 2].flatMap((channel) => {
    const only = [0, 0, 0, 0].with(channel, 1) as [number, number, number, number]
    return onVideo([only, only, only])[0]
  })
)

function hueOf([red = 0, green = 0, blue = 0]: Rgb): number {
  return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI
}

function turnBetween(from: number, to: number): number {
  return ((((to - from) % 360) + 540) % 360) - 180
}

function withHue(rgb: Rgb, hue: number): Rgb {
  const [high, low] = [Math.max(...rgb), Math.min(...rgb)]
  return [0, 120, 240].map(
    (primary) => low + (high - low) * clamp01(2 - Math.abs(turnBetween(primary, hue)) / 60)
  )
}

function transformed([red = 0, green = 0, blue = 0]: Rgb, rows: ColourMatrix): number[] {
  return rows.map((row) => row[0] * red + row[1] * green + row[2] * blue + row[3])
}

function grader(edits: Edit[]): (rgb: Rgb) => Rgb {
  const matrices = edits.map(({ name, amount }) => gradeMatrix(editRecipe(name).grade, amount))
  return (rgb) => matrices.reduce((graded, rows) => transformed(graded, rows).map(clamp01), rgb)
}

/** How far a pixel goes by this colour's name. Skin is a pale red or orange, so those need more. */
function membership(rgb: Rgb, { colour }: ColourEdit): number {
  const { hue, reach } = HUES[colour]
  const high = Math.max(...rgb)
  const chroma = high - Math.min(...rgb)
  const palest = colour === 'red' || colour === 'orange' ? 0.36 : 0.08
  return (
    smoothStep((reach + HUE_FEATHER - Math.abs(turnBetween(hue, hueOf(rgb)))) / HUE_FEATHER) *
    smoothStep((chroma / (high || 1) - palest) / 0.16) *
    smoothStep(chroma / 0.08)
  )
}

function changer({ colour, change }: ColourEdit): (rgb: Rgb) => Rgb {
  if (typeof change !== 'string') return grader(change)
  if (change === 'grey') {
    return (rgb) =>
      rgb.map(() => rgb.reduce((sum, value, at) => sum + value * LUMA_WEIGHTS[at]!, 0))
  }
  // A little of each pixel's own shade is kept, so that the new colour is not flat.
  return (rgb) => withHue(rgb, HUES[change].hue + turnBetween(HUES[colour].hue, hueOf(rgb)) / 4)
}

/**
 * The whole recolouring as a cube of RGB colours, so that any prompt costs the same to apply. Each
 * node has the Y, U and V that its colour becomes, and a fourth float of padding.
 */
export function colourCube({ scene, colours }: Recolouring): Float32Array {
  const gradeScene = grader(scene)
  const changes = colours.map((edit) => ({ edit, change: changer(edit) }))
  const cube = new Float32Array(4 * SIDE ** 3)
  for (let node = 0; node < SIDE ** 3; node++) {
    const source = [1, SIDE, SIDE ** 2].map(
      (stride) => (Math.floor(node / stride) % SIDE) / (SIDE - 1)
    )
    // Each edit reads the source, so that two colours can trade places.
    const changed = changes.reduce((rgb, { edit, change }) => {
      const share = membership(source, edit)
      return share === 0
        ? rgb
        : change(source).map((value, at) => rgb[at]! + (value - rgb[at]!) * share)
    }, source)
    const bytes = gradeScene(changed).map((value) => 255 * value)
    cube.set(transformed(bytes, RGB_BYTES_TO_YUV), 4 * node)
  }
  return cube
}

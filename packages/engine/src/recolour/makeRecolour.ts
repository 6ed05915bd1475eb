import {
  editRecipe,
  readRecolouring,
  vignetteAt,
  type ClipRequest,
  type Edit,
  type RenderContext,
  type Size
} from '@photovideo/domain'
import { probeVideo } from '@photovideo/media'
import { requiredInput } from '../render/inputs'
import { inTurn } from '../render/turns'
import type { Bench } from '../render/workshop'
import { encodeSteps } from '../rework/encodeSteps'
import { allocateSpares, plainSteps, repainted, type Steps } from '../rework/steps'
import { VIDEO_TO_CUBE, colourCube } from './colourCube'

/** An entry for every colour, spaced as in `assembly/recolour.ts`. */
const MEMO_BYTES = 4 * 256 * 261 * 272
const DEEPEST_VIGNETTE = 0.8
const [BLACK, WHITE] = [16, 235]

/** For each chroma sample, in 256ths. */
function vignetteShares(size: Size, amount: number): Uint8Array {
  const [width, height] = [size.width / 2, size.height / 2]
  const depth = 256 * Math.min(DEEPEST_VIGNETTE, Math.abs(amount))
  const shares = new Uint8Array(width * height)
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      shares[at++] = depth * vignetteAt((x + 0.5) / width - 0.5, (y + 0.5) / height - 0.5) + 0.5
    }
  }
  return shares
}

async function* recoloured(
  bench: Bench,
  steps: Steps,
  size: Size,
  cube: Float32Array,
  scene: Edit[]
): Steps {
  const memo = bench.allocate(MEMO_BYTES)
  const clearing = bench.ask('clear', () => [memo, MEMO_BYTES])
  const vignette = scene.reduce(
    (sum, { name, amount }) => sum + editRecipe(name).vignette * amount,
    0
  )
  const colours = [
    bench.store(cube),
    bench.store(VIDEO_TO_CUBE),
    memo,
    vignette ? bench.store(vignetteShares(size, vignette)) : 0,
    vignette > 0 ? BLACK : WHITE
  ] as const
  const { width, height } = size
  const spares = allocateSpares(bench, 12 * (width + 16))
  await clearing
  yield* repainted(bench, steps, size, (from, to) =>
    bench.ask('recolourFrame', (painter) => [from, to, width, height, ...colours, spares[painter]!])
  )
}

export async function makeRecolour(
  request: ClipRequest,
  { signal, onProgress }: RenderContext
): Promise<void> {
  const { path } = requiredInput(request, 'sourceVideo')
  const { outputPath, size, fps, frames } = request
  const recolouring = readRecolouring(request.prompt)
  const encoding = {
    ...{ outputPath, size, fps, signal },
    filter: recolouring.scene.some(({ name }) => name === 'sharpen') ? 'unsharp' : undefined,
    onFrame: (count: number) => onProgress(count / frames)
  }
  // The cube is worked out while the source is probed.
  const probing = probeVideo(path, signal)
  const cube = colourCube(recolouring)
  const decoding = { size, fps, frames, signal, probe: await probing }
  await inTurn(size, signal, () =>
    encodeSteps(encoding, (bench) =>
      recoloured(bench, plainSteps(bench, path, decoding), size, cube, recolouring.scene)
    )
  )
}

import type { Size } from '@photovideo/domain'
import { fitMatte, paintOut } from '../cutout/matte'
import type { DepthMap } from '../depth/depthMap'
import { growNearThings } from '../depth/refineDepth'
import { resamplePlane } from '../planes/filters'
import { readPlane, sizeWithArea, toSharp, type Plane, type RgbPixels } from '../planes/pixels'
import { smoothStep } from '../render/numbers'
import { develop } from '../retouch/develop'
import { paletteOf, sharedPalette } from '../retouch/palette'
import { treatmentOf } from '../retouch/treatment'
import { answerCalls } from '../threads/answerCalls'
import type { Piece } from './pieces'

const MAP_PIXELS = 400_000

let picture: RgbPixels
let depth: Plane

function fadeAlong(length: number, start: number, end: number): Float32Array {
  return Float32Array.from({ length }, (_, at) =>
    Math.min(start ? smoothStep(at / start) : 1, end ? smoothStep((length - 1 - at) / end) : 1)
  )
}

async function pixelsOf({ pixels, emptied }: Piece): Promise<RgbPixels> {
  if (emptied === undefined) return pixels
  const blur = treatmentOf([{ name: 'blur', target: 'picture', amount: 2 }], 0, null)
  return develop(emptied ? paintOut(pixels, emptied) : pixels, blur)
}

const calls = {
  begin({ width, height }: Size): void {
    picture = { width, height, data: new Uint8Array(3 * width * height) }
    depth = { width, height, data: new Uint8Array(width * height) }
  },

  /** Lays a piece over what is there. */
  async paste(piece: Piece): Promise<void> {
    const { fade, nearness } = piece
    const pixels = await pixelsOf(piece)
    const { width, height } = pixels
    const matte = piece.mask && fitMatte(piece.mask, pixels).data
    const relief = nearness.relief && resamplePlane(nearness.relief, pixels).data
    const across = fadeAlong(width, fade.left, fade.right)
    const down = fadeAlong(height, fade.top, fade.bottom)
    for (let y = 0, from = 0; y < height; y++) {
      for (let x = 0; x < width; x++, from++) {
        const share = across[x]! * down[y]! * (matte ? matte[from]! / 255 : 1)
        if (share === 0) continue
        const to = (piece.top + y) * picture.width + piece.left + x
        for (let i = 0; i < 3; i++) {
          picture.data[3 * to + i]! +=
            (pixels.data[3 * from + i]! - picture.data[3 * to + i]!) * share + 0.5
        }
        // With no map, a piece is taken to be ground: nearer toward its foot.
        const level = relief ? relief[from]! / 255 : (piece.top + y) / picture.height
        const own = nearness.from + (nearness.to - nearness.from) * level
        depth.data[to]! += (own - depth.data[to]!) * (matte ? Math.min(1, 4 * share) : share)
      }
    }
  },

  async finish(stylePaths: string[]): Promise<{ picture: RgbPixels; depth: DepthMap }> {
    const wanted = await sharedPalette(stylePaths)
    const palettes = wanted && { own: paletteOf(picture), wanted }
    const styling = treatmentOf([{ name: 'references', target: 'picture', amount: 1 }], 0, palettes)
    const map = await readPlane(
      toSharp(depth).resize({ ...sizeWithArea(depth, MAP_PIXELS), fit: 'fill', kernel: 'linear' })
    )
    return {
      picture: palettes ? await develop(picture, styling) : picture,
      depth: growNearThings(map)
    }
  }
}
export type CollageCalls = typeof calls

answerCalls(calls)

import type { Edit, EditTarget, Size } from '@photovideo/domain'
import { openPicture } from '@photovideo/media'
import { fitMatte } from '../cutout/matte'
import { boxBlur, toBytes } from '../planes/filters'
import { readPixels, readPlane, toSharp, type Plane, type RgbPixels } from '../planes/pixels'
import { answerCalls } from '../threads/answerCalls'
import { blendInto, develop, type Focus } from './develop'
import { paletteOf, sharedPalette } from './palette'
import { treatmentOf, type Treatment } from './treatment'

/** Both cover the whole base picture. Scenery has depth but no subject. */
export type Separation = { subject: Plane; depth: Plane | null } | { subject: null; depth: Plane }

export interface RetouchOrder {
  basePath: string
  referencePaths: string[]
  edits: Edit[]
  /** Null when every edit is to the whole picture. */
  separation: Separation | null
  size: Size
  variation: number
  outputPath: string
}

/** The difference in nearness, of 255, over which things go fully out of focus. */
const FOCAL_RANGE = 75

function cropTo(plane: Plane, { width, height }: Size, scale = 1): Promise<Plane> {
  return readPlane(
    toSharp(plane).resize(Math.ceil(width * scale), Math.ceil(height * scale), { kernel: 'linear' })
  )
}

/** Ground beside the subject stays as sharp as it is, as under a real lens. */
function defocusOf(depth: Plane, subjectNearness: number): Plane {
  const defocus = Float32Array.from(depth.data, (nearness) =>
    Math.min(255, ((subjectNearness - nearness) / FOCAL_RANGE) * 255 + 40)
  )
  return toBytes(boxBlur({ ...depth, data: defocus }, 3))
}

async function focusOn({ subject, depth }: Separation, picture: RgbPixels): Promise<Focus> {
  if (!subject) {
    // The near half of a landscape stands in for its subject.
    const near = toBytes({
      ...depth,
      data: Float32Array.from(depth.data, (value) => (value - 100) * 3)
    })
    return { matte: await cropTo(near, picture), defocus: null }
  }
  const scale = Math.min(subject.width / picture.width, subject.height / picture.height, 1)
  const matte = fitMatte(await cropTo(subject, picture, scale), picture)
  if (!depth) return { matte, defocus: null }
  const under = await cropTo(depth, subject)
  const ofSubject = under.data.filter((_, at) => subject.data[at]! > 127).sort()
  return {
    matte,
    defocus: await cropTo(defocusOf(under, ofSubject[ofSubject.length >> 1]!), picture)
  }
}

const calls = {
  async retouch(order: RetouchOrder): Promise<void> {
    const { edits, separation } = order
    const picture = await readPixels((await openPicture(order.basePath)).resize(order.size))
    const wanted = await sharedPalette(order.referencePaths)
    const palettes = wanted && { own: paletteOf(picture), wanted }
    const treatmentFor = (part: EditTarget): Treatment =>
      treatmentOf(
        edits.filter(({ target }) => target === part || target === 'picture'),
        order.variation,
        palettes
      )
    const focus = separation ? await focusOn(separation, picture) : undefined
    const result = await develop(picture, treatmentFor('background'), focus)
    if (focus)
      blendInto(
        result,
        await develop(picture, treatmentFor('subject')),
        (at) => focus.matte.data[at]!
      )
    await toSharp(result).png({ compressionLevel: 2 }).toFile(order.outputPath)
  }
}
export type RetouchCalls = typeof calls

answerCalls(calls)

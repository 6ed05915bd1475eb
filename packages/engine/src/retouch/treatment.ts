import {
  editRecipe,
  gradeMatrix,
  type ColourMatrix,
  type Edit,
  type Grade
} from '@photovideo/domain'
import { compose } from '../looks/videoColour'
import { paletteMatrix, type Palette } from './palette'

/** All that is done to one part of the picture. Amounts are 0 for nothing and 1 as asked. */
export interface Treatment {
  colours: ColourMatrix
  blur: number
  sharpen: number
  vignette: number
}

/** As asked, gentler, and bolder. The finish tells them apart even in black and white. */
const VARIATIONS: { strength: number; finish: Grade }[] = [
  { strength: 1, finish: {} },
  { strength: 0.6, finish: { contrast: -0.06 } },
  { strength: 1.45, finish: { contrast: 0.08 } },
  { strength: 1.2, finish: { fade: 0.06 } }
]
const PALETTE_STRENGTH = 0.65

export function treatmentOf(
  edits: readonly Edit[],
  variation: number,
  palettes: { own: Palette; wanted: Palette } | null
): Treatment {
  const { strength, finish } = VARIATIONS[variation % VARIATIONS.length]!
  const treatment = { colours: gradeMatrix({}), blur: 0, sharpen: 0, vignette: 0 }
  const then = (matrix: ColourMatrix): void =>
    void (treatment.colours = compose(matrix, treatment.colours))
  for (const { name, amount } of edits) {
    const share = amount * strength
    const { grade, vignette } = editRecipe(name)
    if (name === 'blur' || name === 'sharpen') treatment[name] = share
    if (name === 'references' && palettes) {
      then(paletteMatrix(palettes.own, palettes.wanted, Math.min(1, PALETTE_STRENGTH * share)))
    }
    // A gentler black and white is still black and white.
    then(gradeMatrix(grade.saturation === -1 ? { ...grade, saturation: -1 / share } : grade, share))
    treatment.vignette += vignette * share
  }
  if (edits.some(({ name }) => name !== 'blur')) then(gradeMatrix(finish))
  return treatment
}

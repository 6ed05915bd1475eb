import { openPicture } from '@photovideo/media'
import { callModel } from '../callModel'
import { fitPicture } from '../limited/fitInputs'
import { callOnce, readResult } from '../limited/modelCalls'
import { modelCanvas } from '../limited/modelCanvas'
import { packReferences } from '../limited/packReferences'
import { inputFor } from '../production'
import type { Recipe } from './recipe'
import { makeVariations } from './variations'

const exactEdits: Recipe = async (production, split) => {
  const paths = await makeVariations(production, split, '.png', (running, variation) =>
    callModel(running, { ...variation, frames: 1 })
  )
  return paths.map((path) => ({ path, seconds: null }))
}

export const editImage: Recipe = async (production, split) => {
  const { work, limits, size } = production
  if (limits === 'exact') return exactEdits(production, split)
  const canvas = modelCanvas(size, limits)
  const [base, references] = await Promise.all([
    openPicture(inputFor(work, 'baseImage').path).then((picture) =>
      fitPicture(work, picture, 'baseImage', canvas)
    ),
    packReferences(work, limits.maxReferences)
  ])
  const request = { inputs: [base, ...references], size: canvas.size, frames: 1 }
  const paths = await makeVariations(production, split, '.png', async (running, variation) => {
    const made = await callOnce(running, { ...variation, ...request }, '.png')
    await readResult(running, async () => {
      const picture = await openPicture(made)
      await picture.resize(size).png({ compressionLevel: 3 }).toFile(variation.outputPath)
    })
  })
  return paths.map((path) => ({ path, seconds: null }))
}

import type { PhotoAnalysis } from '@photovideo/domain'
import { openPicture } from '@photovideo/media'
import { sight, smallCopy } from '../cutout/sight'
import type { DepthMap } from '../depth/depthMap'
import { measureDepth, prepareDepth, surveyDepth, type DepthSurvey } from '../depth/estimateDepth'
import { toSharp } from '../planes/pixels'

async function depthOf(photo: string | Buffer): Promise<DepthSurvey | null> {
  if (!(await prepareDepth()).ready) return null
  // A stored photo is about to be rendered with the same map; of a copy, nothing may be kept.
  return typeof photo === 'string' ? surveyDepth(photo) : measureDepth(await openPicture(photo))
}

async function encodeDepth(map: DepthMap): Promise<PhotoAnalysis['depth']> {
  const png = await toSharp(map).toColourspace('b-w').png({ adaptiveFiltering: true }).toBuffer()
  return { width: map.width, height: map.height, png: png.toString('base64') }
}

/** Where a camera should look in a photo, and its depth for the preview. */
export async function analysePhoto(photo: string | Buffer): Promise<PhotoAnalysis> {
  const eyes = sight()
  const [picture, survey] = await Promise.all([smallCopy(photo), depthOf(photo)])
  const [framings, depth] = await Promise.all([
    eyes.call('suggestFramings', picture, survey?.outlined ?? null),
    survey && encodeDepth(survey.grown)
  ])
  return { framings, depth }
}

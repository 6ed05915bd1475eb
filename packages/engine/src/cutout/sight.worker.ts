import type { SuggestedFraming } from '@photovideo/domain'
import { suggestFramings } from '../framing/suggestFramings'
import type { Plane, RgbPixels } from '../planes/pixels'
import { answerCalls } from '../threads/workerCalls'
import { readScene } from './readScene'

const calls = {
  readScene,
  async suggestFramings(picture: RgbPixels, depth: Plane | null): Promise<SuggestedFraming[]> {
    return suggestFramings(picture, await readScene(picture, depth))
  }
}
export type SightCalls = typeof calls

answerCalls(calls)

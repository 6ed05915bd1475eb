import type { SuggestedFraming } from '@photovideo/domain'
import { suggestFramings } from '../framing/suggestFramings'
import { followPerson } from '../people/followPerson'
import type { Plane, RgbPixels } from '../planes/pixels'
import { findCharacter } from '../puppet/findCharacter'
import { answerCalls } from '../threads/answerCalls'
import { readScene } from './readScene'

const calls = {
  readScene,
  findCharacter,
  followPerson,
  async suggestFramings(picture: RgbPixels, depth: Plane | null): Promise<SuggestedFraming[]> {
    return suggestFramings(picture, await readScene(picture, depth))
  }
}
export type SightCalls = typeof calls

answerCalls(calls)

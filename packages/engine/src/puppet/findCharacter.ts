import type { Region } from '@photovideo/domain'
import { maskOfPeople, readScene } from '../cutout/readScene'
import { headOfPerson } from '../framing/findHead'
import { closerLooks, findPeople, wholePicture } from '../people/findPeople'
import type { Landmark } from '../people/readPose'
import type { Plane, RgbPixels } from '../planes/pixels'

export interface Character {
  /** In the mask's pixels. */
  landmarks: Landmark[]
  mask: Plane
  head: Region
}

/** The largest person in a small picture; null if there is nobody. */
export async function findCharacter(
  small: RgbPixels,
  depth: Plane | null
): Promise<Character | null> {
  // Reading the whole scene takes several times as long, and only helps to find a small figure.
  const person =
    (await findPeople(small, [wholePicture(small)]))[0] ??
    (await readScene(small, depth)).people[0] ??
    (await findPeople(small, closerLooks(small), 1))[0]
  if (!person) return null
  const mask = maskOfPeople(small, depth, [person])
  return { landmarks: person.landmarks, mask, head: headOfPerson(person, small, mask) }
}

import { MODE_DESCRIPTORS } from '@photovideo/domain'
import type { Call } from '../callModel'
import { makeOnce } from '../keptFiles'
import { sideBySide, type Production } from '../production'
import type { SplitProgress } from '../progress'
import { resultPath } from './recipe'

export type Variation = Required<Pick<Call, 'name' | 'variation' | 'outputPath' | 'onProgress'>>

/** Makes each of the mode's variations side by side, and gives their paths. */
export function makeVariations(
  production: Production,
  split: SplitProgress,
  extension: string,
  make: (production: Production, variation: Variation) => Promise<void>
): Promise<string[]> {
  const { work } = production
  const weights = Array<number>(MODE_DESCRIPTORS[work.mode].variations).fill(1)
  const report = split(weights)
  return sideBySide(production, (running) =>
    weights.map((_, variation) =>
      makeOnce(work, resultPath(work, variation, extension), (outputPath) =>
        make(running, {
          name: `variation-${variation}`,
          variation,
          outputPath,
          onProgress: (fraction) => report(variation, fraction)
        })
      )
    )
  )
}

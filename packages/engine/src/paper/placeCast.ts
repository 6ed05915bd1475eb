import type { Figure, SuggestedFraming, World } from '@photovideo/domain'
import { LANDSCAPES } from './landscapes'
import { PAGE_HEIGHT, type Box, type Page } from './sheet'

export interface Placed {
  figure: Figure
  box: Box
  /** Where its feet are; null when it flies or swims. */
  footing: number | null
}

export const GROUND_LINE = 82
/** Camera moves crop the page's sides. */
const USABLE_WIDTH = 0.76

/** Left to right, with the first of them nearest the middle. */
function middleOut<Item>(items: Item[]): Item[] {
  return items.reduce<Item[]>((row, item, at) => (at % 2 ? [...row, item] : [item, ...row]), [])
}

function levelOf({ habitat }: Figure, { setting }: World): 'afloat' | number {
  if (habitat === 'air') return 'afloat'
  if (habitat === 'ground') return GROUND_LINE
  return setting === 'underwater' ? 'afloat' : (LANDSCAPES[setting].waterline ?? GROUND_LINE)
}

/** Each level is a row, made smaller where its figures would not fit side by side. */
export function placeCast(page: Page, world: World): Placed[] {
  const levels = new Set(world.cast.map((figure) => levelOf(figure, world)))
  return [...levels].flatMap((level) => {
    const row = middleOut(world.cast.filter((figure) => levelOf(figure, world) === level))
    const total = row.reduce((sum, { scale }) => sum + scale, 0)
    const far = level !== 'afloat' && level < GROUND_LINE - 5
    const unit = Math.min(page.unit * (far ? 0.24 : 0.33), (page.width * USABLE_WIDTH) / total)
    // Rows lean opposite ways, so that a near figure does not hide a far one.
    const lean = levels.size === 1 ? 0 : level === GROUND_LINE ? -0.3 : 0.3
    let left = (page.width - unit * total) / 2 + lean * (page.width * USABLE_WIDTH - unit * total)
    return row.map((figure, at) => {
      const side = unit * figure.scale
      const top = level === 'afloat' ? Math.max(12, 31 - side / 2) + (at % 2) * 7 : level - side
      left += side
      return {
        figure,
        box: { left: left - side, top, side },
        footing: level === 'afloat' ? null : level
      }
    })
  })
}

/** What Multi-shot may look at: the whole page, then each figure in the order given. */
export function framingsOf(page: Pick<Page, 'width'>, placed: Placed[]): SuggestedFraming[] {
  const whole = { left: 0, top: 0, right: 1, bottom: 1 }
  const figures = placed.map(({ box: { left, top, side } }, at): SuggestedFraming => {
    const [width, height] = [side / page.width, side / PAGE_HEIGHT]
    const keep = { left: left / page.width, top: top / PAGE_HEIGHT }
    return {
      kind: at === 0 ? 'subject' : 'detail',
      x: keep.left + width / 2,
      y: keep.top + height / 2,
      zoom: Math.max(1, 0.55 / Math.max(width, height)),
      keep: { ...keep, right: keep.left + width, bottom: keep.top + height }
    }
  })
  const [subject] = figures
  const close = subject ? [{ ...subject, kind: 'face' as const, zoom: subject.zoom * 1.4 }] : []
  return [
    { kind: 'wide', x: 0.5, y: 0.5, zoom: 1, keep: subject?.keep ?? whole },
    ...figures,
    ...close
  ]
}

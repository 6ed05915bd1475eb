import type { Shot } from '../api/job'
import { askedFor, mentionFinder, withoutDirection, type Mention } from '../prompts/direction'
import { MANNER_WORDS } from '../prompts/enhance'
import { FIGURE_PHRASES, FIGURES, type Figure } from './figures'

const SETTING_PHRASES = {
  meadow: ['meadows?|fields?|parks?|gardens?|farms?|countryside|hills?|grass|valleys?|savann?ah?'],
  beach: ['beach(?:es)?|seaside|shore|coast|islands?|sand'],
  sea: ['seas?|oceans?|waves?'],
  lake: ['lakes?|rivers?|ponds?|water'],
  forest: ['forests?|woods|woodland'],
  jungle: ['jungles?|rainforests?|tropics'],
  mountains: ['mountains?|alps|peaks?|cliffs?'],
  desert: ['deserts?|dunes?|sahara|canyons?'],
  city: ['city|cities|towns?|streets?|skyline|downtown|skyscrapers?|roads?|buildings?'],
  arctic: ['arctic|antarctica?|tundra|glaciers?|north pole|ice(?! cream)|winter'],
  space: ['(?:outer )?space|galaxy|cosmos|on the moon|mars'],
  underwater: ['under ?water|under the sea|(?:coral )?reefs?|deep sea|sea ?bed|aquarium']
}
const TIME_PHRASES = {
  day: ['day(?:time|light)?|noon|midday|afternoon|sunny|sunshine|sun|blue sky'],
  sunrise: ['sun ?rises?|dawn|morning'],
  sunset: ['sun ?sets?|dusk|evening|twilight|sundown'],
  night: ['night(?:time|fall)?|midnight|moon(?:light)?|starry|stars']
}
export type Setting = keyof typeof SETTING_PHRASES
export type TimeOfDay = keyof typeof TIME_PHRASES
export const SETTINGS = Object.keys(SETTING_PHRASES) as Setting[]

export interface World {
  setting: Setting
  time: TimeOfDay
  /** One entry for each figure drawn, the main subject first. */
  cast: Figure[]
  /** Whether the words named a setting, and a time. */
  named: { setting: boolean; time: boolean }
  undrawn: string[]
}

export const LARGEST_CAST = 6

const findSettings = mentionFinder(SETTING_PHRASES)
const findTimes = mentionFinder(TIME_PHRASES)
const findFigures = mentionFinder(FIGURE_PHRASES)

const COUNTS = ['one', 'two', 'three', 'four', 'five', 'six']
const COUNTED = /\b(one|two|three|four|five|six|[1-6]) (?:(?!shots? )\p{L}+ )?$/iu
const PLURAL = /(?:[^su]s|people|men|children|geese|mice|cacti)$/i
const SMALL_WORDS = new Set(
  `a an the and or but of in on at to into onto over under above below near by with without no not
  from for through across around as is are was were it its my his her their this that some then while
  next finally first there very shot shots scene camera video close up closeup wide medium detail view
  seconds second s cut fade dissolve reveal light colours colors ${COUNTS.join(' ')}`.split(/\s+/)
)

export function readTime(text: string): TimeOfDay | undefined {
  return askedFor(findTimes(text))[0]
}

export function namedFigures(text: string): string[] {
  return askedFor(findFigures(text))
}

function howMany(text: string, { start, end }: Mention<string>): number {
  const count = COUNTED.exec(text.slice(Math.max(0, start - 30), start))?.[1]?.toLowerCase()
  if (count) return Number(count) || COUNTS.indexOf(count) + 1
  return PLURAL.test(text.slice(start, end)) ? 2 : 1
}

/** Every kind gets a place before any kind gets a second. */
function castOf(text: string, mentions: Mention<string>[]): Figure[] {
  const kinds = askedFor(mentions).map((icon) => ({
    figure: FIGURES[icon]!,
    count: howMany(
      text,
      mentions.find(({ name, negated }) => name === icon && !negated)!
    )
  }))
  return COUNTS.flatMap((_, round) => kinds.filter(({ count }) => count > round))
    .map(({ figure }) => figure)
    .slice(0, LARGEST_CAST)
}

function wordsOutside(text: string, used: Mention<string>[]): string[] {
  const words = [...withoutDirection(text).matchAll(/\p{L}[\p{L}\p{M}'’]*/gu)]
    .filter(({ index }) => used.every(({ start, end }) => index < start || index >= end))
    .map(([word]) => word.toLowerCase())
  return [...new Set(words)].filter(
    (word) => !SMALL_WORDS.has(word) && !MANNER_WORDS.includes(word)
  )
}

/** One world for the whole film: what any of its shots names is there in all of them. */
export function readWorld(prompt: string, plan: readonly Shot[] = []): World {
  const text = [prompt, ...plan.map((shot) => shot.prompt)].join('.\n')
  const [settings, times, figures] = [findSettings(text), findTimes(text), findFigures(text)]
  const cast = castOf(text, figures)
  const named = askedFor(settings)[0]
  const setting = named ?? (cast[0]?.habitat === 'water' ? 'sea' : 'meadow')
  const time = readTime(text)
  const timesShown = [time, ...plan.map((shot) => readTime(shot.prompt))]
  const used = [
    ...settings.filter(({ name, negated }) => negated || name === setting),
    ...times.filter(({ name, negated }) => negated || timesShown.includes(name)),
    ...figures.filter(({ name, negated }) => negated || cast.includes(FIGURES[name]!))
  ]
  return {
    setting,
    time: time ?? 'day',
    cast,
    named: { setting: named !== undefined, time: time !== undefined },
    undrawn: wordsOutside(text, used)
  }
}

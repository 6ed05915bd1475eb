import type { Join } from '../vocabulary'
import type { ShotSize } from './grammar'

const SIZE_WORDS: [ShotSize, RegExp][] = [
  [
    'detail',
    /\b(?:extreme(?:ly)? close[- ]?ups?|macro|(?:detail|insert) shot|(?<!fine |rich |high )details? (?:of|on)|(?<=^|\b(?:a|the|on) )details?)\b/i
  ],
  ['close', /\b(?:close[- ]?ups?|close (?:shot|on|view)|up close|tight (?:shot|on)|head ?shot)\b/i],
  [
    'medium',
    /\b(?:medium(?:[- ](?:shot|view)|(?=[,.:]|$))|mid[- ]shot|waist[- ]up|(?:mov|get|go)\w* closer)\b/i
  ],
  [
    'wide',
    /\b(?:wide[- ](?:shot|angle|view)|wide(?= ?(?:[,.:]|$)| (?:on|of|and)\b)|establishing|long shot|full (?:shot|view)|aerial|(?:whole|entire|full) (?:scene|photo|picture|image))\b/i
  ],
  ['close', /\b(?:on|to|into) (?:the|her|his|its|their|my|our|\w+['’]s) (?:faces?|eyes?|smile)\b/i]
]

export function readSize(words: string): ShotSize | undefined {
  return SIZE_WORDS.find(([, pattern]) => pattern.test(words))?.[0]
}

export function withoutSizeWords(words: string): string {
  return SIZE_WORDS.slice(0, -1).reduce((rest, [, pattern]) => rest.replace(pattern, ' '), words)
}

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten']
const NUMBER = String.raw`\d{1,2}(?:[.,]\d)?|${NUMBER_WORDS.join('|')}`
const UNIT = String.raw`(?:seconds?|secs?|s)\b`
const CLOCK = String.raw`(?:0?0:)?\d{1,2}(?:\.\d)?`

function toNumber(text: string): number {
  const word = NUMBER_WORDS.indexOf(text.toLowerCase())
  return word >= 0 ? word + 1 : Number(text.replace(/^0?0:/, '').replace(',', '.'))
}

/** "0-2s", "[0:02 - 0:05]", "from 2 to 5 seconds". */
export const TIME_RANGE = new RegExp(
  String.raw`[[(]?(?:\bfrom )?(?<![\w:.])(${CLOCK})(?: ?${UNIT})? ?(?:[-–—]|to) ?(0?0:\d\d|${CLOCK}(?= ?${UNIT}))(?: ?${UNIT})?[\])]?`,
  'i'
)

// "The 20s" is a decade, "her 30s" an age, and "a 10 second video" the whole film.
const LENGTH = new RegExp(
  String.raw`[[(]?(?:\b(?:for|lasting|over) (?:about )?)?(?<!\b(?:the|her|his|their|my|early|late|mid|roaring)[ -])(?<![\w'’.])\b(${NUMBER})(?:[- ]?(?:seconds?|secs?)\b|(?<=\d) ?s\b)(?![- ](?:style|look|vibe|music|video|film|clip|ad|reel|total))(?: long\b| each\b)?[\])]?`,
  'i'
)
const LONGEST_SHOT_SECONDS = 30

/** The length that the words ask for, and the words without it. */
export function takeLength(words: string): { words: string; seconds?: number } {
  const range = TIME_RANGE.exec(words)
  const found = range ?? LENGTH.exec(words)
  if (!found) return { words }
  const seconds = range ? toNumber(range[2]!) - toNumber(range[1]!) : toNumber(found[1]!)
  if (seconds <= 0 || seconds > LONGEST_SHOT_SECONDS) return { words }
  const rest = `${words.slice(0, found.index).trimEnd()} ${words.slice(found.index + found[0].length)}`
  return { words: rest.replace(/[ ,]+(?=[,.])| (?= )/g, ''), seconds }
}

const COUNT = new RegExp(String.raw`\b(${NUMBER})[- ](?:different )?(?:shots?|scenes?)\b`, 'i')

/** "In four shots". */
export function readShotCount(words: string): number | undefined {
  const count = COUNT.exec(words)?.[1]
  return count ? Math.round(toNumber(count)) : undefined
}

const JOIN_NAME = String.raw`cross[- ]?fades?|(?:cross[- ]?)?dissolves?|fades?|(?:(?:hard|smash|jump|quick) )?cuts?`

/** "Fade to", "fade to black and", "dissolve into": the words that lead into a shot. */
export const JOIN_LEAD = String.raw`(?:(?:we|it|slowly|softly) )*(?:${JOIN_NAME})(?: (?:out )?(?:to|through) black(?! and white)(?=\s*(?:[,.;]|and|then|$))| (?:back |away )?(?:to|into|in on)\b| (?:in|out)(?=\s*(?:[,.;]|$)))`

const JOIN_THROUGHOUT = new RegExp(
  String.raw`\b(?:(?:with|use|using) (?:\w+ )?(?:${JOIN_NAME})(?<=s)|(?:${JOIN_NAME}) (?:between|transitions?))\b`,
  'i'
)
const UNBROKEN =
  /^(?:and )?continu(?:e|ing)\b|\b(?:without (?:a cut|cutting|cuts)|no cuts?|(?:in the )?same (?:shot|take)|seamlessly|one (?:continuous |long )?take)\b/i

export function joinNamed(words: string): Join | undefined {
  if (/dissolve|cross[- ]?fade/i.test(words)) return 'dissolve'
  if (/fade/i.test(words)) return 'fade'
  return /cut/i.test(words) ? 'cut' : undefined
}

export function asksToContinue(words: string): boolean {
  return UNBROKEN.test(words)
}

/** "With dissolves", "fade between shots", "in one take". */
export function readJoinThroughout(words: string): Join | undefined {
  if (/\b(?:no cuts|without cuts|one (?:continuous |long )?take)\b/i.test(words)) return 'continue'
  return joinNamed(JOIN_THROUGHOUT.exec(words)?.[0] ?? '')
}

/** Words that may stand beside a look or a camera move without naming anything to film. */
const MANNER_WORDS = new Set(
  `a an the and with in on of at to as it its is be very all make keep use using please camera shot
  shots scene scenes between each every everything style styled look looks feel feeling mood moody
  vibe vibes tone tones colour colours color colors palette grade grading light lighting lit glow
  shadows contrast cinematic film filmic movie grain grainy lens anamorphic bokeh shallow depth
  focus hd uhd 4k 8k 35mm hdr high quality detailed highly ultra realistic photorealistic natural soft
  smooth steady gentle subtle dramatic epic anime cartoon watercolour watercolor pastel aesthetic
  documentary commercial atmosphere atmospheric motion movement pace transition transitions dissolve
  dissolves fade fades crossfade crossfades cut cuts no one take continuous hold rich 70s 80s 90s
  ${NUMBER_WORDS.join(' ')} 2 3 4 5 6`.split(/\s+/)
)

const MANNER_PHRASES =
  /\bdepth of field\b|\bfine details?\b|\b(?!an? |the )[a-z]+ (?:mood|lighting|style|tones|palette|vibes?|aesthetic)\b/g

export function namesNothing(words: string): boolean {
  const tokens =
    words
      .toLowerCase()
      .replace(MANNER_PHRASES, ' ')
      .match(/[^\s\p{P}]+/gu) ?? []
  return tokens.every((token) => MANNER_WORDS.has(token))
}

/** A sentence that says itself that it is about the whole film. */
export const ABOUT_EVERY_SHOT =
  /^(?:(?:overall |visual )?style|look|mood|tone|lighting|colou?rs?|vibe|aesthetic)\s*:|\b(?:throughout|overall|(?:all|every|each)(?: the| of the)? (?:shots?|scenes?)|(?:whole|entire) (?:video|film|time)|in the style of)\b|^(?:all|everything) in\b|^make (?:it|everything)\b/i

import type { Join } from '../vocabulary'
import { JOIN_LEAD, joinNamed, TIME_RANGE } from './shotWords'

/** A stretch of a prompt, and how the writer set it apart from the one before. */
export interface Passage {
  words: string
  /** `listed`: "Shot 2:", "2.", "2-4s". `sequel`: "then", "cut to". `line` and `sentence`: no more. */
  opening: 'listed' | 'sequel' | 'line' | 'sentence'
  join?: Join
}

interface Break {
  start: number
  end: number
  opening: Passage['opening']
}

const ORDINAL = 'first|second|third|fourth|fifth|sixth|last|final|next|opening|closing'
const SHOT_LABEL = new RegExp(
  String.raw`\b(?:(?:shot|scene|clip|part) ?#?(?:\d{1,2}|one|two|three|four|five|six)\b(?![.,]\d|[- ]?(?:s|secs?|seconds?)\b)|(?:${ORDINAL}) (?:shot|scene)(?= ?[:–—-]))|(?:镜头|鏡頭|シーン) ?[1-6一二三四五六]`,
  'gi'
)
const LIST_NUMBER = /(?<=^|\s)\(?(\d{1,2})(?:[.:](?!\d)|[)、．]| [-–] (?!\d))/g
const BULLET = /^[ \t]*[-*•–][ \t]+/gm
const RANGE_LABEL = new RegExp(String.raw`(?=${TIME_RANGE.source})(?<=^|[\n.,;|] *)`, 'gi')

const SEQUEL = new RegExp(
  [
    String.raw`(?:\band )?(?<!\b(?:now and|back|since|by|until) )\b(?:then|after that|afterwards?|followed by)\b`,
    String.raw`(?:(?<=^|[,.;\n] *)(?:and )?|\band )(?:finally|lastly|next(?! to\b| door\b)(?= ?[,:]| (?:a|an|the|we|show|zoom|pan|cut)\b))\b`,
    String.raw`(?:(?<=^|[,.;\n] *)(?:and )?|\b(?:and|then) )${JOIN_LEAD}`,
    // Unpunctuated, "a cake cut into slices" and "day fades to night" are part of a scene.
    String.raw`\b(?:cut|fade|dissolve|crossfade) to\b(?! black\b)`,
    '-+>|=>|→|\\|',
    '然后|然後|接着'
  ].join('|'),
  'gi'
)
const ABBREVIATION = String.raw`\b(?:mr|mrs|ms|dr|st|mt|jr|sr|vs|etc|approx|[a-z]\.[a-z])`
const SENTENCE_END = new RegExp(
  String.raw`(?<=(?<!${ABBREVIATION})[.!?;…؟।]["'”’»)]?)\s+|(?<=[。！？；][」』”]?)(?![。！？」』”])\s*|\n\s*`,
  'gi'
)
const QUOTED = /"[^"\n]*"|“[^”\n]*”|«[^»\n]*»|「[^」\n]*」/g

function breaksAt(text: string, pattern: RegExp, opening: Passage['opening']): Break[] {
  return [...text.matchAll(pattern)].map(({ index, 0: found }) => ({
    start: index,
    end: index + found.length,
    opening: opening === 'sentence' && found.includes('\n') ? 'line' : opening
  }))
}

/** Only numbers that count up from 1 are a list: "Apollo 11. Lift-off" is not. */
function numberedBreaks(text: string): Break[] {
  const items: Break[] = []
  for (const item of breaksAt(text, LIST_NUMBER, 'listed')) {
    const number = /\d+/.exec(text.slice(item.start, item.end))![0]
    if (Number(number) === items.length + 1) items.push(item)
  }
  return items
}

function listBreaks(text: string): Break[] {
  const lists = [
    breaksAt(text, SHOT_LABEL, 'listed'),
    numberedBreaks(text),
    breaksAt(text, BULLET, 'listed'),
    breaksAt(text, RANGE_LABEL, 'listed')
  ]
  return lists.find((list) => list.length > 1) ?? lists[0]!
}

/** Drops the punctuation that a cut leaves at either end. */
export function tidy(words: string): string {
  return words
    .replace(/^[\s,.:;–—，、：•*-]+/, '')
    .replace(/(?<![\s,:;–—，、-])[\s,:;–—，、-]+$/, '')
}

/** Inside the quotation, or at its end where the sentence around it carries on. */
function isWithin(quote: Break, { start, end, opening }: Break, text: string): boolean {
  const carriesOn = opening === 'sentence' && /\p{Ll}/u.test(text.charAt(end))
  return start > quote.start && (start < quote.end || (start === quote.end && carriesOn))
}

const END: Break = { start: 0, end: 0, opening: 'sentence' }
const STRENGTH: Passage['opening'][] = ['sentence', 'line', 'sequel', 'listed']

/** Cuts only between words, and never inside quotation marks. */
export function splitPrompt(text: string): Passage[] {
  const quotes = breaksAt(text, QUOTED, 'sentence').filter(
    ({ start, end }) => end - start < text.trim().length
  )
  const breaks = [
    ...listBreaks(text),
    ...breaksAt(text, SEQUEL, 'sequel'),
    ...breaksAt(text, SENTENCE_END, 'sentence')
  ]
    .filter((at) => !quotes.some((quote) => isWithin(quote, at, text)))
    .sort((a, b) => a.start - b.start)

  const passages: Passage[] = []
  let next: Omit<Passage, 'words'> = { opening: 'sentence' }
  let from = 0
  for (const { start, end, opening } of [...breaks, { ...END, start: text.length }]) {
    const words = tidy(text.slice(from, Math.max(from, start)))
    if (words) {
      passages.push({ ...next, words })
      next = { opening }
    }
    // Breaks with no words between them, as in ". Then fade to", are one break.
    if (STRENGTH.indexOf(opening) > STRENGTH.indexOf(next.opening)) next.opening = opening
    if (opening === 'sequel') next.join = joinNamed(text.slice(start, end)) ?? next.join
    from = Math.max(from, end)
  }
  // A closing "fade to black" leads into no shot, so its words stay with the last one.
  const last = passages.at(-1)
  if (last && next.join) last.words = tidy(text.slice(text.lastIndexOf(last.words)))
  return passages
}

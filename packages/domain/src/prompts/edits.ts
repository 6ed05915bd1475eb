import { effectivePrompt, type Order } from '../order'
import { findAtmospheres, findLooks, mentionFinder, type Mention } from './direction'
import {
  ADJUSTMENTS,
  EDIT_PHRASES,
  NAMED_THING,
  NEW_THING,
  REDRAWING,
  TARGET_PHRASES,
  type Adjustment,
  type EditTarget,
  type Effect
} from './editWords'
import { LOOKS, type Grade, type Look } from './looks'
import type { Understanding } from './understand'

export type EditName = Adjustment | Exclude<Effect, 'portrait'> | Look

export interface Edit {
  name: EditName
  target: EditTarget
  /** 1, unless the prompt says "slightly" or "very". */
  amount: number
}

export interface EditReading {
  edits: Edit[]
  /** The prompt's requests that no edit meets, in its own words. */
  leftOut: string[]
  /** Things that it names but that cannot be picked out, so that the whole picture changes. */
  unpicked: string[]
}

interface Clause {
  text: string
  mentions: Mention<EditName | Effect>[]
  target?: EditTarget
  /** Follows "and" or comes before it with nothing but its edits, as in "darker and cooler". */
  bare: boolean
  afterAnd: boolean
}

const findEditWords = mentionFinder(EDIT_PHRASES)
const findTargets = mentionFinder(TARGET_PHRASES)
const BREAK = /[,;.!?\n]+|\b(?:and|but|then|while|with)\b/gi
const SLIGHTLY = /\b(?:slight(?:ly)?|a (?:little|bit|touch)|subtl[ey]|gent(?:le|ly)|somewhat)\b/i
const STRONGLY = /\b(?:very|much|really|a lot|strong(?:ly)?|heav(?:y|ily)|extremely|super)\b/i
const ADDRESSING = /\b(?:give|for|help|show|get) (?:me|us)\b/gi
const FILLER = /\b(?:a|more|little|bit|slightly|very|much)\b|\W/gi
const LONGEST_QUOTE = 48

const EFFECT_LABELS = {
  blur: 'Blur',
  sharpen: 'Sharpen',
  vignette: 'Vignette',
  references: 'Reference colours'
}

const ABILITIES =
  'It can make the picture, its subject or its background brighter, darker, warmer, cooler, ' +
  'sharper or blurred; change contrast and colour; give a look such as vivid, noir or vintage; ' +
  'or match the colours of your references.'

/** Where the two vocabularies overlap ("less warm"), the longer phrase wins. */
function findEdits(text: string): Clause['mentions'] {
  const all = [...findLooks(text), ...findEditWords(text)]
  const length = ({ start, end }: Mention<string>): number => end - start
  return all
    .filter((one) =>
      all.every(
        (other) => other.end <= one.start || other.start >= one.end || length(other) <= length(one)
      )
    )
    .sort((a, b) => a.start - b.start)
}

function splitClauses(prompt: string): Clause[] {
  const everyMention = findEdits(prompt)
  const breaks = [...prompt.matchAll(BREAK)].filter(({ index }) =>
    everyMention.every(({ start, end }) => index < start || index >= end)
  )
  return [undefined, ...breaks].map((before, at) => {
    const from = before ? before.index + before[0].length : 0
    const to = breaks[at]?.index ?? prompt.length
    const mentions = everyMention.filter(({ start }) => start >= from && start < to)
    const text = prompt.slice(from, to)
    const rest = mentions.reduce(
      (left, { start, end }) => left.replace(prompt.slice(start, end), ''),
      text
    )
    const targets = findTargets(text.replace(ADDRESSING, '')).map(({ name }) => name)
    return {
      text: text.trim(),
      mentions,
      target: targets[0],
      bare: rest.replace(FILLER, '') === '',
      afterAnd: before?.[0].toLowerCase() === 'and'
    }
  })
}

function shareTargets(clauses: Clause[]): void {
  clauses.forEach((clause, at) => {
    if (clause.bare && clause.afterAnd) clause.target ??= clauses[at - 1]?.target
  })
  clauses.forEach((clause, at) => {
    const next = clauses[at + 1]
    if (clause.bare && next?.afterAnd && !/^(?:make|blur|keep)\b/i.test(next.text))
      clause.target ??= next.target
  })
}

function editsOf({ text, mentions, target }: Clause): Edit[] {
  const amount = SLIGHTLY.test(text) ? 0.55 : STRONGLY.test(text) ? 1.5 : 1
  return mentions
    .filter(({ negated }) => !negated)
    .map(({ name }): Edit => {
      if (name === 'portrait') return { name: 'blur', target: 'background', amount }
      if (name === 'vignette') return { name, target: 'picture', amount }
      return { name, target: target ?? 'picture', amount }
    })
}

/** What a prompt asks of a picture's light, colour, look and focus, and of which part of it. */
export function readEdit(prompt: string): EditReading {
  const clauses = splitClauses(prompt)
  shareTargets(clauses)
  const reading: EditReading = { edits: [], leftOut: [], unpicked: [] }
  for (const clause of clauses) {
    const edits = NEW_THING.test(clause.text) ? [] : editsOf(clause)
    const isUnmet =
      REDRAWING.test(clause.text) || findAtmospheres(clause.text).some(({ negated }) => !negated)
    if (edits.length === 0 && isUnmet) reading.leftOut.push(clause.text)
    const thing = edits.length > 0 && !clause.target && NAMED_THING.exec(clause.text)?.[0]
    if (thing) reading.unpicked.push(thing)
    const isNew = (edit: Edit): boolean =>
      !reading.edits.some(({ name, target }) => name === edit.name && target === edit.target)
    for (const edit of edits) if (isNew(edit)) reading.edits.push(edit)
  }
  return reading
}

/** An edit's label, its grade (empty for an effect) and its share of a vignette. */
export function editRecipe(name: EditName): { label: string; grade: Grade; vignette: number } {
  if (name in LOOKS) return LOOKS[name as Look]
  if (name in ADJUSTMENTS) return { ...ADJUSTMENTS[name as Adjustment], vignette: 0 }
  const label = EFFECT_LABELS[name as keyof typeof EFFECT_LABELS]
  return { label, grade: {}, vignette: name === 'vignette' ? 0.6 : 0 }
}

/** References always lend their colours, to the whole picture unless the prompt says where. */
export function editsToMake({ edits }: EditReading, references: number): Edit[] {
  const others = edits.filter(({ name }) => name !== 'references')
  if (references === 0) return others
  const asked = edits.filter(({ name }) => name === 'references')
  if (asked.length > 0) return [...asked, ...others]
  return others.length > 0 ? [{ name: 'references', target: 'picture', amount: 1 }, ...others] : []
}

function quote(words: string): string {
  return `“${words.length > LONGEST_QUOTE ? `${words.slice(0, LONGEST_QUOTE)}…` : words}”`
}

export function understandRetouch(order: Order): Understanding {
  const reading = readEdit(effectivePrompt(order))
  const references = order.inputs.filter(({ role }) => role === 'reference').length
  const edits = editsToMake(reading, references)
  const lacksReferences =
    references === 0 && reading.edits.some(({ name }) => name === 'references')
  if (edits.length === 0) {
    const refusal = lacksReferences
      ? 'Add a reference for Retouch to take colours from.'
      : `Retouch found nothing that it can do in your prompt. ${ABILITIES}`
    return { understood: [], notes: [], refusal }
  }
  return {
    understood: edits.map(({ name, target }) => {
      const { label } = editRecipe(name)
      return target === 'picture' ? label : `${label}: ${target}`
    }),
    notes: [
      ...reading.leftOut
        .slice(0, 3)
        .map((words) => `It adds and removes nothing, so it leaves out ${quote(words)}.`),
      ...reading.unpicked
        .slice(0, 3)
        .map((thing) => `It picks out only the subject or the background, not ${quote(thing)}.`),
      ...(lacksReferences ? ['There is no reference to take colours from.'] : []),
      ...(references > 0
        ? ['It takes only colours from your references, not objects or faces.']
        : [])
    ]
  }
}

import { effectivePrompt, type Order } from '../order'
import { editRecipe, readEdit, type Edit } from './edits'
import type { Understanding } from './understand'

/** Each colour's hue, and how far from it a hue still goes by that name, in degrees. */
export const HUES = {
  red: { hue: 356, reach: 16 },
  orange: { hue: 28, reach: 12 },
  yellow: { hue: 54, reach: 13 },
  green: { hue: 115, reach: 45 },
  teal: { hue: 178, reach: 16 },
  blue: { hue: 218, reach: 30 },
  purple: { hue: 276, reach: 22 },
  pink: { hue: 324, reach: 18 }
} as const
export type Hue = keyof typeof HUES

export interface ColourEdit {
  colour: Hue
  /** Another colour, or the grades of the looks and adjustments that apply to this one alone. */
  change: Hue | 'grey' | Edit[]
}

export interface Recolouring {
  scene: Edit[]
  colours: ColourEdit[]
  notes: string[]
}

const NAMES = Object.keys(HUES).join('|')
const SWAP = new RegExp(
  `\\b(${NAMES})s?\\b(?:(?! and )[^,;.!?\\n]){0,32}?\\b(${NAMES}|gr[ae]y)\\b`,
  'gi'
)
const ONE_COLOUR = new RegExp(
  `[^,;.!?\\n]*?\\b(?:the (${NAMES})s?|(${NAMES})s)\\b(?:(?! and (?:make|the) )[^,;.!?\\n])*`,
  'gi'
)
const NOT_GRADES = ['blur', 'references']

const ABILITIES =
  'It can give the whole scene a look (warm, cool, noir, vintage, vivid and more), make it ' +
  'brighter, darker or sharper, or change one colour: “make the red blue”.'

function isGrade({ name }: Edit): boolean {
  return Object.keys(editRecipe(name).grade).length > 0
}

export function readRecolouring(prompt: string): Recolouring {
  const colours: ColourEdit[] = []
  const rest = prompt
    .replace(SWAP, (_, from: string, to: string) => {
      const change = /^gr[ae]y$/i.test(to) ? 'grey' : (to.toLowerCase() as Hue)
      colours.push({ colour: from.toLowerCase() as Hue, change })
      return ','
    })
    .replace(ONE_COLOUR, (clause, single?: string, plural?: string) => {
      const change = readEdit(clause).edits.filter(isGrade)
      if (change.length === 0) return clause
      colours.push({ colour: (single ?? plural)!.toLowerCase() as Hue, change })
      return ','
    })
  const { edits, leftOut, unpicked } = readEdit(rest)
  const scene = edits.filter(({ name }) => !NOT_GRADES.includes(name))
  const aimsAtPart = unpicked.length > 0 || scene.some(({ target }) => target !== 'picture')
  const unmet = leftOut.filter(
    (words) => !/^(?:change|turn|swap|replace)(?: all)?(?: the)?$/i.test(words)
  )
  const notes = [
    ...(colours.length > 0 ? ['Everything of that colour changes, not one object alone.'] : []),
    ...(aimsAtPart ? ['It picks out colours, not objects, so the whole scene changes.'] : []),
    ...(scene.length < edits.length
      ? ['It cannot blur a video, or take colours from another.']
      : []),
    ...(unmet.length > 0 ? ['It adds and removes nothing, weather included.'] : [])
  ]
  return { scene, colours, notes }
}

export function understandRecolour(order: Order): Understanding {
  const { scene, colours, notes } = readRecolouring(effectivePrompt(order))
  const label = ({ name }: Edit): string => editRecipe(name).label
  const understood = [
    ...scene.map(label),
    ...colours.flatMap(({ colour, change }) =>
      typeof change === 'string'
        ? `Turn ${colour} ${change}`
        : change.map((edit) => `${label(edit)}: ${colour}`)
    )
  ]
  if (understood.length > 0) return { understood, notes }
  const refusal = `Recolour found nothing that it can do in your prompt. ${ABILITIES}`
  return { understood, notes: [], refusal }
}

import type { Phrases } from './directionWords'
import type { Grade } from './looks'

export const ADJUSTMENTS = {
  brighter: { label: 'Brighter', grade: { brightness: 0.22, fade: 0.02 } },
  darker: { label: 'Darker', grade: { brightness: -0.28 } },
  moreContrast: { label: 'More contrast', grade: { contrast: 0.24 } },
  lessContrast: { label: 'Less contrast', grade: { contrast: -0.2 } },
  moreColour: { label: 'More colour', grade: { saturation: 0.4 } },
  lessColour: { label: 'Less colour', grade: { saturation: -0.5 } },
  pinker: { label: 'Pink tint', grade: { tint: 0.16, warmth: 0.03 } },
  greener: { label: 'Green tint', grade: { tint: -0.16 } },
  bluer: { label: 'Blue tint', grade: { warmth: -0.17 } },
  redder: { label: 'Red tint', grade: { warmth: 0.12, tint: 0.12 } },
  yellower: { label: 'Yellow tint', grade: { warmth: 0.12, tint: -0.08 } }
} as const satisfies Record<string, { label: string; grade: Grade }>
export type Adjustment = keyof typeof ADJUSTMENTS

/** Changes that are more than a grade. */
export type Effect = 'blur' | 'portrait' | 'sharpen' | 'vignette' | 'references'
export type EditTarget = 'picture' | 'subject' | 'background'

const THE = '(?:the |its )?'
const MORE = `(?:more|higher|high|increased?|boost(?:ed)?|raise|add|turn up|enhance) ${THE}`
const LESS = `(?:less|lower|low|decreased?|reduced?|soften|turn down|tone down) ${THE}`
const LIGHT = '(?:light(?:ing)?|brightness|exposure)'
const COLOUR = '(?:colou?rs?|saturation|vibrance)'
const tint = (hue: string): string[] => [
  `(?:${hue})(?:ish)? (?:tint|tones?|cast|wash|light(?:ing)?)`,
  `(?:more|tint(?:ed)?(?: it)?) (?:${hue})`
]

export const EDIT_PHRASES: Phrases<Adjustment | Effect> = {
  brighter: [
    'bright(?:er|en(?:ed)?)?',
    'light(?:er|en(?:ed)?)',
    MORE + LIGHT,
    '(?:too|less) dark',
    'underexposed'
  ],
  darker: [
    'dark(?:er|en(?:ed)?)?',
    'dim(?:mer|med)?',
    LESS + LIGHT,
    '(?:too|less) bright',
    'overexposed'
  ],
  moreContrast: [`(?:${MORE})?contrast`, 'contrasty'],
  lessContrast: [`${LESS}contrast`, 'soft(?:er)? light(?:ing)?', 'flatter', 'matte'],
  moreColour: [MORE + COLOUR, 'saturate', 'rich(?:er)? colou?rs?', 'colou?rs pop', 'pop'],
  lessColour: [
    LESS + COLOUR,
    'desaturated?',
    'muted?',
    'washed out',
    '(?:less|too) (?:saturated|vivid|vibrant|colou?rful)'
  ],
  pinker: [...tint('pink|magenta|purple'), 'pinker'],
  greener: [...tint('green'), 'greener'],
  bluer: [...tint('blue|teal'), 'bluer', '(?:less|too) (?:warm|yellow|orange)'],
  redder: [...tint('red'), 'redder'],
  yellower: [...tint('yellow|orange|amber'), '(?:less|too) (?:cool|cold|blue)'],
  blur: ['blur(?:red|ry)?', 'out of focus', 'defocus(?:ed)?'],
  portrait: ['bokeh', 'portrait mode', '(?:shallow )?depth of field'],
  sharpen: [
    'sharp(?:er|en(?:ed)?)',
    '(?<!keep .{0,24})sharp',
    'crisp(?:er)?',
    'clearer',
    '(?:less|too) blurry'
  ],
  vignette: ['vignett(?:e|ing)', `dark(?:er|en)? ${THE}(?:corners|edges)`],
  references: [
    `(?:match|copy|use|take|borrow|apply|transfer) ${THE}(?:same )?(?:references?['’]?s? )?(?:colou?rs?|palette|style|tones?|look)`,
    `(?:colou?rs?|palette|style|tones?|look) (?:of|from|as) (?:the |my )?(?:references?|other|second)`,
    `(?:match|like) (?:the |my )?references?`,
    "references?['’]?s? (?:colou?rs?|palette|style|tones?|look)"
  ]
}

export const TARGET_PHRASES: Phrases<EditTarget> = {
  picture: ['(?:whole|entire) (?:picture|photo|image|thing)', 'everything', 'overall'],
  subject: [
    'subjects?|foreground|person|people|man|woman|boy|girl|child|kids?|baby|me|us|him|her|them|faces?',
    'dog|puppy|cat|kitten|pet|animal|product'
  ],
  background: [
    'back ?ground|backdrop|bg|surroundings|everything else',
    '(?:everything )?(?:behind|except|around) (?:the |my )?\\w+'
  ]
}

/** Requests to change what is in the picture, which no grade can meet. */
export const REDRAWING =
  /\b(?:add|remove|erase|delete|replace|swap|put|give|draw|change|turn|wear(?:ing)?)\b/i

/** A thing that is named as if it could be picked out: "the sky", but not "the light". */
export const NAMED_THING =
  /\b(?:the|my|his|her|their) (?!(?:whole|entire|same|other|second|references?|photo|picture|image|scene|shot|light|lighting|brightness|exposure|contrast|colou?rs?|saturation|look|style|mood|tones?|palette|corners|edges)\b)(\p{L}+)/iu

/** Asks for a new thing, whose own adjectives are no edit: "add a bright hat", not "add a warm glow". */
export const NEW_THING =
  /\b(?:add|put|give|draw|replace|swap|turn)\b.{0,60}\ban? (?!.*\b(?:look|style|filter|effect|feel|vibe|mood|tones?|tint|cast|wash|glow|light(?:ing)?|blur|bokeh|vignette|contrast|colou?rs?|background|photo|picture|image|bit|little|touch|lot)\b)/i

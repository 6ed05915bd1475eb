import type { Move, Pace } from '../vocabulary'
import type { Atmosphere, Look } from './looks'

/** Each entry is a regular expression that must match whole words; a space also matches a hyphen. */
export type Phrases<Name extends string> = Record<Name, string[]>

const MANNER = '(?:(?:very )?(?:slowly|gently|quickly|fast|smoothly|softly|steadily) )?'
const TOWARD = `${MANNER}(?:(?:over |across )?(?:to|towards?) (?:the )?)?`
const SLIDE =
  '(?:pan(?:s|ning)?|slid(?:e|es|ing)|track(?:s|ing)?|truck|glid(?:e|es|ing)|drift(?:s|ing)?|sweep(?:s|ing)?|swipe|wipe|mov(?:e|es|ing)|camera)'
const TILT = `(?:${SLIDE}|tilt(?:s|ing)?|cran(?:e|es|ing)|look(?:s|ing)?)`
const ORBIT = '(?:orbit(?:s|ing)?|arc(?:s|ing)?|circl(?:e|es|ing)|rotat(?:e|es|ing)|swing)'
const ADVANCE = '(?:push(?:es|ing)?|zoom(?:s|ing)?|doll(?:y|ies)|mov(?:e|es|ing)|fly|flies|flying)'
const RETREAT = `(?:${ADVANCE}|pull(?:s|ing)?)`

export const MOVE_PHRASES: Phrases<Move> = {
  still: [
    '(?:still|static|fixed|locked(?: off)?) (?:camera|shot|frame)',
    '(?:hold|holds|keep|stay|stays)(?: the camera)? still',
    'no (?:camera )?(?:movement|motion)',
    "(?:do not|don['’]?t) move",
    '^(?:still|static)(?=\\s*(?:$|[,.;]))',
    'tripod'
  ],
  pushIn: [
    `${ADVANCE} ${MANNER}(?:in|into|closer|forwards?|through|towards?(?! (?:the )?(?:left|right)))`,
    '(?:get|gets|come|comes) closer',
    'zoom(?:s|ing)?',
    'ken burns'
  ],
  pullOut: [`${RETREAT} ${MANNER}(?:out|back|backwards?|away)`, 'pullback', 'widen(?:s|ing)?'],
  panLeft: [`${SLIDE} ${TOWARD}left`, `(?:${SLIDE} ${MANNER})?(?:from )?right to left`],
  panRight: [
    `${SLIDE} ${TOWARD}right`,
    `(?:${SLIDE} ${MANNER})?(?:from )?left to right`,
    '(?<!(?:frying|a hot|peter|in a|in the) )pan(?:s|ning)?',
    'tracking shot'
  ],
  tiltUp: [`${TILT} ${MANNER}up(?:wards?)?`, '(?:from )?bottom to top', 'camera rises'],
  tiltDown: [`${TILT} ${MANNER}down(?:wards?)?`, '(?:from )?top to bottom', 'camera descends'],
  orbitLeft: [`${ORBIT} (?:around )?${TOWARD}left`],
  orbitRight: [
    `${ORBIT} (?:around )?${TOWARD}right`,
    `${ORBIT} ${MANNER}a?round`,
    'orbit(?:s|ing)?',
    'parallax',
    '3d (?:photo|effect)'
  ],
  dollyZoom: ['dolly zoom', 'vertigo', 'hitchcock(?: zoom)?']
}

export const PACE_PHRASES: Phrases<Pace> = {
  slow: ['slow(?:ly|er)?', 'gentle', 'gently', 'subtle', 'subtly', 'slight(?:ly)?'],
  normal: ['(?:normal|medium|moderate) (?:pace|speed)'],
  fast: ['fast(?:er)?', 'quick(?:ly|er)?', 'rapid(?:ly)?', 'swift(?:ly)?', 'energetic', 'dynamic']
}

export const LOOK_PHRASES: Phrases<Look> = {
  warm: ['warm(?:er|th|ly)?', 'golden (?:hour|light|glow|tones?)', 'co[sz]y', 'sunlit'],
  cool: ['(?<!(?:a|so|very|really) )cool(?:er)?', 'cold(?:er)?', 'icy', 'blue hour', 'moonlit'],
  noir: ['(?:film )?noir'],
  mono: ['black (?:and|&|n) white', 'b ?[&/] ?w', 'monochrome', 'gr[ae]yscale'],
  sepia: ['sepia'],
  vintage: ['vintage', 'retro', 'nostalgic', 'old (?:film|movie|photo)', 'faded', 'polaroid'],
  dreamy: ['dreamy', 'dream ?like', 'ethereal', 'pastel', 'fairy ?tale', 'magical'],
  vivid: ['vivid', 'vibrant', 'colou?rful', 'saturated', 'punchy'],
  cinematic: ['cinematic', 'filmic', 'dramatic', 'epic'],
  moody: ['moody', 'gloomy', 'sombre', 'somber', 'eerie', 'spooky', 'mysterious'],
  bright: ['^bright$', 'bright (?:and airy|look|light)', 'airy', 'high key']
}

export const ATMOSPHERE_PHRASES: Phrases<Atmosphere> = {
  fog: ['fog(?:gy)?', 'mist(?:y)?', 'haze', 'hazy'],
  rain: ['rain(?:s|y|ing|fall|drops|storm)?', 'drizzl(?:e|ing)', 'downpour', '(?:thunder)?storm'],
  snow: [
    'snow(?:s|y|ing|fall|flakes?|storm)?(?! (?:leopard|white|capped|globe|owl))',
    'blizzard',
    'flurries'
  ]
}

/** Things that people ask a subject to do, which no camera move can give. */
export const ACTION_PHRASES: Phrases<'action'> = {
  action: [
    '(?:walk|jump|talk|speak|sing|blink|laugh|kiss|bark|wink|turn|eat)(?:s|es|ing)?',
    '(?:danc|smil|wav)(?:e|ing)|dances|smiles',
    '(?:run|hug|swim|wag|nod)(?:s|[nmgd]ing)?',
    'comes? (?:alive|to life)'
  ]
}

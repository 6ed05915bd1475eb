import { LIMITS } from '../limits'
import type { Mode } from '../vocabulary'
import { findAtmospheres, findLooks, findMoves, findPaces, mentionFinder } from './direction'

/** What suits a kind of subject. Each phrase asks a built-in model for at most one thing. */
interface Treatment {
  camera: string
  light: string
  mood: string
}

const TREATMENTS = {
  night: { camera: 'pan right', light: 'cinematic lighting', mood: 'quiet mood' },
  winter: { camera: 'push in', light: 'cool light', mood: 'hushed mood' },
  coast: { camera: 'pan right', light: 'warm light', mood: 'calm mood' },
  landscape: { camera: 'pull out', light: 'vivid colours', mood: 'peaceful mood' },
  city: { camera: 'tilt up', light: 'cinematic lighting', mood: 'lively mood' },
  product: { camera: 'orbit right', light: 'bright and airy light', mood: 'polished mood' },
  portrait: { camera: 'push in', light: 'warm light', mood: 'intimate mood' },
  general: { camera: 'push in', light: 'cinematic lighting', mood: 'calm mood' }
} satisfies Record<string, Treatment>

const findSubjects = mentionFinder({
  night: ['night', 'neon', 'stars?', 'moon', 'space'],
  winter: ['winter', 'snow(?:y|ing)?', 'ice', 'frozen', 'christmas'],
  coast: ['beach', 'sea', 'ocean', 'lake', 'pier', 'sunset', 'sunrise', 'desert', 'summer'],
  landscape: ['mountains?', 'forest', 'valley', 'fields?', 'garden', 'landscape', 'waterfall'],
  city: ['city', 'street', 'skyline', 'buildings?', 'tower', 'castle'],
  product: ['product', 'bottle', 'shoes?', 'watch', 'food', 'cake', 'plant', 'car'],
  portrait: [
    'portrait',
    'selfie',
    'face',
    'wom[ae]n',
    'm[ae]n',
    'girl',
    'boy',
    'baby',
    'dog',
    'cat'
  ]
})

function cameraLightAndMood(prompt: string): string[] {
  const subjects = findSubjects(prompt).map(({ name }) => name)
  const kinds = Object.keys(TREATMENTS) as (keyof typeof TREATMENTS)[]
  const kind = kinds.find((name) => name === 'general' || subjects.includes(name)) ?? 'general'
  const { camera, light, mood } = TREATMENTS[kind]
  const paced = findPaces(prompt).length > 0
  return [
    findMoves(prompt).length > 0 ? 'smooth camera' : `${paced ? '' : 'slow '}${camera}`,
    findLooks(prompt).length > 0 ? 'rich lighting' : light,
    findAtmospheres(prompt).length > 0 ? 'atmospheric mood' : mood,
    'natural depth',
    'fine detail'
  ]
}

/** What Enhance adds to a scene describes its manner, so none of it is a thing to draw. */
export const MANNER_WORDS = [
  ...Object.values(TREATMENTS).map(({ mood }) => mood),
  ...cameraLightAndMood('slow pan, warm, fog'),
  ...cameraLightAndMood('')
].flatMap((phrase) => phrase.split(' '))

/** Modes that change the user's own footage gain no move or look that was not asked for. */
const ADDITIONS: Record<Mode, (prompt: string) => string[]> = {
  photoToVideo: cameraLightAndMood,
  textToVideo: cameraLightAndMood,
  fusion: (prompt) => [...cameraLightAndMood(prompt), 'one coherent scene'],
  transition: (prompt) => [
    findMoves(prompt).length > 0 ? 'smooth camera' : 'push in',
    'one unbroken take',
    'matching light and mood',
    'ending exactly on the last frame'
  ],
  motionControl: () => ['the same poses and timing', 'steady camera', 'natural light and mood'],
  extend: () => ['one unbroken take', 'smooth camera', 'the same light and mood throughout'],
  editImage: () => ['a natural, believable result', 'fine detail', 'the same composition'],
  videoEdit: () => ['consistent in every frame', 'fine detail', 'the same camera and timing'],
  audio: () => ['instrumental', 'a clear melody', 'balanced mix', 'a clean ending'],
  upscale: () => []
}

/** Keeps the user's words, and adds what suits them and the mode as far as the limit allows. */
export function enhancePrompt(prompt: string, mode: Mode): string {
  const words = prompt.trim()
  const added: string[] = []
  const joined = (phrases: string[]): string => {
    const text = phrases.join(', ')
    if (/[.!?。！？]$/.test(words)) return `${words} ${text[0]!.toUpperCase()}${text.slice(1)}.`
    return `${words}${words.endsWith(',') ? '' : ','} ${text}`
  }
  for (const phrase of ADDITIONS[mode](words)) {
    const fits = joined([...added, phrase]).length <= LIMITS.promptCharacters
    if (fits && !words.toLowerCase().includes(phrase)) added.push(phrase)
  }
  return added.length > 0 ? joined(added) : words
}

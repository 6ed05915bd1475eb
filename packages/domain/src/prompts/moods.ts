import { effectivePrompt, type Order } from '../order'
import { askedFor, mentionFinder, readDirection } from './direction'
import type { Look } from './looks'
import type { Understanding } from './understand'

const MOOD_PHRASES = {
  calm: ['calm|peaceful|relax(?:ed|ing)|gentle|soft|quiet|serene|romantic|warm|lullaby'],
  upbeat: ['upbeat|happy|joyful|cheerful|fun|playful|energetic|dance|party|pop|bright|exciting'],
  epic: ['epic|dramatic|cinematic|heroic|powerful|trailer|action|adventure|triumphant'],
  sad: ['sad|melanchol(?:y|ic)|emotional|lonely|nostalgic|sorrow(?:ful)?|somb(?:re|er)'],
  dreamy: ['dreamy|ambient|ethereal|magical|floating|meditat(?:ion|ive)'],
  tense: ['tense|suspense(?:ful)?|dark|scary|horror|spooky|eerie|mysterious|ominous'],
  chill: ['chill|lo ?fi|hip ?hop|mellow|laid ?back|groov[ey]|jazzy?']
}
export type Mood = keyof typeof MOOD_PHRASES

const findMoods = mentionFinder(MOOD_PHRASES)

const LOOK_MOODS: Partial<Record<Look, Mood>> = {
  noir: 'tense',
  moody: 'tense',
  vintage: 'chill',
  sepia: 'sad',
  cool: 'dreamy',
  vivid: 'upbeat'
}

export function readMood(prompt: string): Mood | undefined {
  const { look } = readDirection(prompt)
  return askedFor(findMoods(prompt))[0] ?? (look && LOOK_MOODS[look])
}

export type Ambience = 'rain' | 'wind' | 'waves'

export function readAmbience(prompt: string): Ambience | undefined {
  const { atmosphere } = readDirection(prompt)
  if (atmosphere) return atmosphere === 'rain' ? 'rain' : 'wind'
  return /\b(?:beach|sea|ocean|waves|shore)\b/i.test(prompt) ? 'waves' : undefined
}

/** The mood of a new video whose prompt names none. */
export const DEFAULT_MOOD: Mood = 'calm'

export function understandMusicBed(order: Order): Understanding {
  const prompt = effectivePrompt(order)
  const mood = readMood(prompt)
  const { pace } = readDirection(prompt)
  const known = `Moods that it knows: ${Object.keys(MOOD_PHRASES).join(', ')}.`
  return {
    understood: [
      mood ? `Music: ${mood}` : "Paced by the video's motion",
      ...(pace === 'normal' ? [] : [`Tempo: ${pace}`])
    ],
    notes: ['It makes synthesised music, with no voices or effects.', ...(mood ? [] : [known])]
  }
}

/** Adds what a picture model's sound will be, when the order asks for sound. */
export function withSoundLabels(picture: Understanding, order: Order): Understanding {
  if (!order.withAudio || picture.refusal) return picture
  const prompt = effectivePrompt(order)
  const ambience = readAmbience(prompt)
  const labels = [
    `Music: ${readMood(prompt) ?? DEFAULT_MOOD}`,
    ...(ambience ? [`Sound of ${ambience}`] : [])
  ]
  return { ...picture, understood: [...picture.understood, ...labels] }
}

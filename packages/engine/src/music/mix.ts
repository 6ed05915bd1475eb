import type { Ambience } from '@photovideo/domain'
import { scatter } from '../render/numbers'
import type { Note } from './compose'
import { playNote, SAMPLE_RATE } from './instruments'

/** Samples are left and right in turn. */
export const CHANNELS = 2

/** About -18 LUFS, which leaves room for a video's own sound. */
const TARGET_LEVEL = 0.09
const PEAK = 0.85
const ECHOES = [0.211, 0.317]
const ECHO_GAIN = 0.26
const FADE_IN_SEC = 0.02
const LONGEST_FADE_OUT_SEC = 1

/** Noise, smoothed more for a lower sound, that swells so many times a second. */
const AMBIENCES: Record<Ambience, { gain: number; follow: number; swells: number }> = {
  rain: { gain: 0.5, follow: 0.35, swells: 0 },
  wind: { gain: 3.5, follow: 0.015, swells: 0.13 },
  waves: { gain: 1.6, follow: 0.07, swells: 0.18 }
}

function addNotes(sound: Float32Array, notes: Note[]): void {
  const played = new Map<string, Float32Array>()
  for (const { instrument, pitch, seconds, startSec, pan } of notes) {
    const name = [instrument, pitch, seconds].join()
    const wave = played.get(name) ?? playNote(instrument, pitch, seconds)
    played.set(name, wave)
    const [left, right] = [Math.sqrt(1 - pan), Math.sqrt(pan)]
    let at = Math.round(startSec * SAMPLE_RATE) * CHANNELS
    for (let from = 0; from < wave.length && at < sound.length; from++, at += CHANNELS) {
      sound[at]! += wave[from]! * left
      sound[at + 1]! += wave[from]! * right
    }
  }
}

/** Each side echoes the other, which gives the dry notes a room. */
function addEchoes(sound: Float32Array): void {
  const delays = ECHOES.map((seconds) => Math.round(seconds * SAMPLE_RATE) * CHANNELS)
  for (let at = 0; at < sound.length; at++) {
    const from = (at ^ 1) - delays[at & 1]!
    if (from >= 0) sound[at]! += sound[from]! * ECHO_GAIN
  }
}

function addAmbience(sound: Float32Array, ambience: Ambience): void {
  const { gain, follow, swells } = AMBIENCES[ambience]
  const smoothed = [0, 0]
  for (let at = 0; at < sound.length; at++) {
    smoothed[at & 1]! += (scatter(1, at) - 0.5 - smoothed[at & 1]!) * follow
    const swell = 0.65 + 0.35 * Math.sin((2 * Math.PI * swells * at) / CHANNELS / SAMPLE_RATE)
    sound[at]! += smoothed[at & 1]! * gain * swell
  }
}

/** Measured without the deepest bass, as loudness meters do. */
function levelOf(sound: Float32Array): number {
  const bass = [0, 0]
  let energy = 0
  for (let at = 0; at < sound.length; at++) {
    bass[at & 1]! += (sound[at]! - bass[at & 1]!) * 0.008
    energy += (sound[at]! - bass[at & 1]!) ** 2
  }
  return Math.sqrt(energy / sound.length)
}

/** The finished sound, exactly this long, at the same loudness whatever is played. */
export function mix(notes: Note[], seconds: number, ambience?: Ambience): Float32Array {
  const sound = new Float32Array(Math.round(seconds * SAMPLE_RATE) * CHANNELS)
  addNotes(sound, notes)
  addEchoes(sound)
  if (ambience) addAmbience(sound, ambience)
  const gain = TARGET_LEVEL / levelOf(sound)
  const fadeOutSec = Math.min(LONGEST_FADE_OUT_SEC, seconds / 5)
  for (let at = 0; at < sound.length; at++) {
    const time = (at >> 1) / SAMPLE_RATE
    const fade = Math.min(1, time / FADE_IN_SEC, (seconds - time) / fadeOutSec)
    sound[at] = PEAK * Math.tanh((sound[at]! * gain * fade) / PEAK)
  }
  return sound
}

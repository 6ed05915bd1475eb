import type { Mood } from '@photovideo/domain'
import { scatter } from '../render/numbers'
import type { Instrument } from './instruments'
import { STYLES } from './styles'

export interface Brief {
  mood: Mood
  /** Multiplies the mood's own tempo. */
  tempo: number
  seconds: number
  seed: number
  variation: number
}

export interface Note {
  instrument: Instrument
  startSec: number
  seconds: number
  /** A MIDI note number. */
  pitch: number
  /** From 0 (left) to 1 (right). */
  pan: number
}

const EIGHTHS = 8
const LEADS: Instrument[] = ['keys', 'pluck', 'bell']
const DRUMS: Record<string, Instrument> = { k: 'kick', s: 'snare', h: 'hat' }
const CHORD = [0, 2, 4]
const MELODY_STEPS = [0, 2, 4, 7, 9]

/** Whole bars that end with the video, the last on the home chord. */
export function compose({ mood, tempo, seconds, seed, variation }: Brief): Note[] {
  const style = STYLES[mood]
  const wantedBarSec = 240 / (style.beatsPerMinute * tempo)
  const bars = Math.max(1, Math.round(seconds / wantedBarSec))
  // A short clip keeps the mood's tempo and is cut off, rather than be rushed to fit a bar.
  const barSec = bars > 2 ? seconds / bars : wantedBarSec
  const key = 52 + ((Math.floor(scatter(seed, 0) * 9) + variation * 4) % 9)
  const progression = style.progressions[variation % style.progressions.length]!
  const pitchOf = (degree: number): number =>
    key + style.scale[degree % 7]! + 12 * Math.floor(degree / 7)

  const notes: Note[] = []
  for (let bar = 0; bar * barSec < seconds - 0.01; bar++) {
    const root = bar === bars - 1 && bars > 2 ? 0 : progression[bar % progression.length]!
    const play = (
      instrument: Instrument,
      eighth: number,
      length: number,
      pitch: number,
      pan = 0.5
    ): void => {
      const startSec = (bar + eighth / EIGHTHS) * barSec
      notes.push({ instrument, startSec, seconds: (length * barSec) / EIGHTHS, pitch, pan })
    }
    CHORD.forEach((step, at) => play('pad', 0, EIGHTHS, pitchOf((root + step) % 7), 0.2 + at * 0.3))
    for (let eighth = 0; eighth < EIGHTHS; eighth++) {
      // A two-bar motif comes round again over each new chord, which makes it a tune.
      const motif = (which: number): number =>
        scatter(seed + variation + 1, ((bar % 2) * EIGHTHS + eighth) * 2 + which)
      if (eighth === 0 || motif(0) < style.busyness) {
        const step = MELODY_STEPS[Math.floor(motif(1) * MELODY_STEPS.length)]!
        const lead = LEADS[variation % LEADS.length]!
        play(lead, eighth, 2, pitchOf(root + step) + (root > 3 ? 0 : 12), 0.3 + 0.4 * motif(1))
      }
      if (style.bass[eighth] === 'x') {
        const length = `${style.bass}x`.indexOf('x', eighth + 1) - eighth
        play('bass', eighth, length, pitchOf(root) - (root > 3 ? 24 : 12))
      }
      const drum = DRUMS[style.drums[eighth]!]
      if (drum) play(drum, eighth, 1, drum === 'kick' ? 33 : 54)
    }
  }
  return notes
}

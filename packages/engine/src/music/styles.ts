import type { Mood } from '@photovideo/domain'

export interface Style {
  beatsPerMinute: number
  /** Semitones above the key note. */
  scale: number[]
  /** Chords by their degree in the scale, from 0; each variation takes its own progression. */
  progressions: number[][]
  /** The share of eighth notes that the melody plays. */
  busyness: number
  /** For each eighth of a bar: k for kick, s for snare, h for hi-hat. */
  drums: string
  /** For each eighth of a bar: x where the bass plays. */
  bass: string
}

const MAJOR = [0, 2, 4, 5, 7, 9, 11]
const MINOR = [0, 2, 3, 5, 7, 8, 10]
const LYDIAN = [0, 2, 4, 6, 7, 9, 11]
const PHRYGIAN = [0, 1, 3, 5, 7, 8, 10]
const DORIAN = [0, 2, 3, 5, 7, 9, 10]

// prettier-ignore
export const STYLES: Record<Mood, Style> = {
  calm: { beatsPerMinute: 76, scale: MAJOR, progressions: [[0, 3, 5, 4], [0, 5, 3, 0], [3, 0, 4, 0]], busyness: 0.5, drums: '........', bass: 'x.......' },
  upbeat: { beatsPerMinute: 122, scale: MAJOR, progressions: [[0, 4, 5, 3], [0, 3, 0, 4], [5, 3, 0, 4]], busyness: 0.85, drums: 'khshkhsh', bass: 'x.xx.xx.' },
  epic: { beatsPerMinute: 96, scale: MINOR, progressions: [[0, 5, 2, 6], [0, 6, 5, 6], [0, 3, 5, 4]], busyness: 0.95, drums: 'k..ks.kk', bass: 'x..x..x.' },
  sad: { beatsPerMinute: 62, scale: MINOR, progressions: [[0, 5, 3, 4], [0, 3, 6, 2], [0, 2, 5, 3]], busyness: 0.45, drums: '........', bass: 'x.......' },
  dreamy: { beatsPerMinute: 68, scale: LYDIAN, progressions: [[0, 1, 0, 4], [0, 5, 1, 0], [0, 2, 1, 4]], busyness: 0.7, drums: '........', bass: 'x.......' },
  tense: { beatsPerMinute: 88, scale: PHRYGIAN, progressions: [[0, 1, 0, 6], [0, 0, 1, 3], [0, 5, 1, 0]], busyness: 0.3, drums: 'kk......', bass: 'xxxxxxxx' },
  chill: { beatsPerMinute: 82, scale: DORIAN, progressions: [[0, 3, 0, 4], [1, 4, 0, 0], [0, 6, 3, 0]], busyness: 0.45, drums: 'khshhksh', bass: 'x..x.x..' }
}

import { scatter } from '../render/numbers'

export const SAMPLE_RATE = 48_000

interface Voice {
  gain: number
  attackSec: number
  /** How long it takes to fall to a third; Infinity holds. */
  decaySec: number
  releaseSec: number
  /** Each is a multiple of the note's frequency, and its strength. */
  partials: [number, number][]
  noise?: number
  /** Starts this many times higher and drops at once, as a drum skin does. */
  drop?: number
}

// prettier-ignore
const VOICES = {
  pad: { gain: 0.13, attackSec: 0.25, decaySec: Infinity, releaseSec: 0.4, partials: [[1, 1], [1.004, 0.5], [2, 0.35], [3.003, 0.12]] },
  keys: { gain: 0.3, attackSec: 0.005, decaySec: 0.6, releaseSec: 0.3, partials: [[1, 1], [2, 0.4], [3, 0.14], [4, 0.06]] },
  pluck: { gain: 0.33, attackSec: 0.003, decaySec: 0.25, releaseSec: 0.15, partials: [[1, 1], [2, 0.55], [3, 0.4], [5, 0.14]] },
  bell: { gain: 0.26, attackSec: 0.003, decaySec: 0.7, releaseSec: 0.6, partials: [[1, 1], [4, 0.2], [6.02, 0.05]] },
  bass: { gain: 0.3, attackSec: 0.012, decaySec: 1.6, releaseSec: 0.06, partials: [[1, 1], [2, 0.45], [3, 0.15]] },
  kick: { gain: 0.7, attackSec: 0.002, decaySec: 0.11, releaseSec: 0.1, partials: [[1, 1]], drop: 2 },
  snare: { gain: 0.25, attackSec: 0.001, decaySec: 0.06, releaseSec: 0.05, partials: [[1, 0.7]], noise: 0.8 },
  hat: { gain: 0.09, attackSec: 0.001, decaySec: 0.02, releaseSec: 0.02, partials: [], noise: 1 }
} satisfies Record<string, Voice>
export type Instrument = keyof typeof VOICES

const DROP_SEC = 0.03

/** One note in mono, from silence to silence. */
export function playNote(instrument: Instrument, pitch: number, seconds: number): Float32Array {
  const {
    gain,
    attackSec,
    decaySec,
    releaseSec,
    partials,
    noise = 0,
    drop = 0
  }: Voice = VOICES[instrument]
  const frequency = 440 * 2 ** ((pitch - 69) / 12)
  const endSec = seconds + releaseSec
  const wave = new Float32Array(Math.round(endSec * SAMPLE_RATE))
  for (let at = 0; at < wave.length; at++) {
    const time = at / SAMPLE_RATE
    const bent = drop ? time + drop * DROP_SEC * (1 - Math.exp(-time / DROP_SEC)) : time
    let value = noise && noise * (scatter(pitch, at) - scatter(pitch, at + 1))
    for (const partial of partials) {
      value += partial[1] * Math.sin(2 * Math.PI * frequency * partial[0] * bent)
    }
    const envelope = Math.min(1, time / attackSec, (endSec - time) / releaseSec)
    wave[at] = gain * envelope * Math.exp(-time / decaySec) * value
  }
  return wave
}

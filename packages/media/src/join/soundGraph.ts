import { videoInputArgs } from '../video/videoInput'

export interface SoundPiece {
  /** A file with a sound track, or null for silence. */
  path: string | null
  /** Exactly this long: the file's sound is cut or padded to it. */
  seconds: number
  startSec?: number
  /** How much faster it plays. */
  tempo?: number
  /** For this much of its end it plays backwards, dying away, so that it stops with no jump. */
  echoSec?: number
}

export interface SoundGraph {
  inputArgs: string[]
  /** For `-filter_complex`; the sound comes out at `[label]`. */
  filter: string
}

const SAMPLE_RATE = 48_000
/** Too short to hear, and long enough to turn a step in the wave into a slope. */
const SEAM_FADE_SEC = 0.008
const LONGEST_ECHO_SEC = 1.5
/** Coded sound rings, or is padded with silence, this close to its end. */
const CODED_EDGE_SEC = 0.05

export const STANDARD_SOUND = `aformat=sample_fmts=fltp:sample_rates=${SAMPLE_RATE}:channel_layouts=stereo`

function samples(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE)
}

function exactLength(seconds: number): string {
  return `apad=whole_len=${samples(seconds)},atrim=end_sample=${samples(seconds)},asetpts=N/SR/TB`
}

function fadeOut(endSec: number, seconds: number): string {
  return `afade=t=out:ss=${samples(endSec - seconds)}:ns=${samples(seconds)}`
}

/** Follows the timestamps, so that sound which starts late or has gaps stays in step. */
function decoded(input: number, { startSec = 0, tempo = 1 }: SoundPiece): string {
  return [
    `[${input}:a:0]aresample=${SAMPLE_RATE}:async=1:first_pts=0`,
    STANDARD_SOUND,
    `atrim=start_sample=${samples(startSec)}`,
    ...(tempo === 1 ? [] : [`atempo=${Math.min(Math.max(tempo, 0.5), 100)}`])
  ].join(',')
}

/** A wave meets its own mirror image at the same height and loudness. */
function withEcho(source: string, seconds: number, echoSec: number, name: string): string {
  const ownSec = Math.max(seconds - echoSec - CODED_EDGE_SEC, SEAM_FADE_SEC)
  const mirrored = Math.min(ownSec, echoSec, LONGEST_ECHO_SEC)
  const tail = `atrim=start_sample=${samples(ownSec - mirrored)},areverse,asetpts=N/SR/TB`
  return [
    `${source},atrim=end_sample=${samples(ownSec)},asetpts=N/SR/TB,asplit[${name}own][${name}tail]`,
    `[${name}tail]${tail},${fadeOut(mirrored, mirrored)}[${name}echo]`,
    `[${name}own][${name}echo]concat=v=0:a=1`
  ].join(';')
}

/** Joins decoded sound end to end with no click. Its files are inputs from `firstInput` on. */
export function soundGraph(
  pieces: readonly SoundPiece[],
  firstInput: number,
  label: string
): SoundGraph {
  const paths = [...new Set(pieces.flatMap(({ path }) => path ?? []))]
  const chains = pieces.map((piece, index) => {
    const { path, seconds, echoSec } = piece
    const name = `${label}${index}`
    const source = path
      ? decoded(firstInput + paths.indexOf(path), piece)
      : `anullsrc,${STANDARD_SOUND}`
    return [
      echoSec ? withEcho(source, seconds, echoSec, name) : source,
      exactLength(seconds),
      ...(index > 0 ? [`afade=t=in:ns=${samples(SEAM_FADE_SEC)}`] : []),
      ...(index < pieces.length - 1 ? [fadeOut(seconds, SEAM_FADE_SEC)] : [])
    ]
      .join(',')
      .concat(`[${name}]`)
  })
  const names = pieces.map((_, index) => `[${label}${index}]`).join('')
  return {
    inputArgs: paths.flatMap(videoInputArgs),
    filter: [...chains, `${names}concat=n=${pieces.length}:v=0:a=1[${label}]`].join(';')
  }
}

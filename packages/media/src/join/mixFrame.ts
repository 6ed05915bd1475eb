import type { JoinMix } from '@photovideo/domain'

const BLACK_LUMA = 16
const BLACK_CHROMA = 128
const WHOLE = 256

/** Mixes the 4:2:0 frame `held` into `frame`, in place, two bytes to each multiplication. */
export function mixFrame(frame: Uint8Array, held: Uint8Array, mix: JoinMix): void {
  const lumaBytes = frame.length / 1.5
  const heldWeight = Math.round(mix.outgoing * WHOLE)
  const weight = Math.min(Math.round(mix.incoming * WHOLE), WHOLE - heldWeight)
  const blackAndRounding = (black: number): number =>
    black * (WHOLE - weight - heldWeight) + WHOLE / 2
  const wordCount = frame.length >> 2
  const target = new Int32Array(frame.buffer, frame.byteOffset, wordCount)
  const other = new Int32Array(held.buffer, held.byteOffset, wordCount)
  const lumaRest = blackAndRounding(BLACK_LUMA) * 0x10001
  const chromaRest = blackAndRounding(BLACK_CHROMA) * 0x10001
  const mixed = (a: number, b: number, rest: number): number =>
    (Math.imul(a & 0xff00ff, weight) + Math.imul(b & 0xff00ff, heldWeight) + rest) & 0xff00ff00
  for (let at = 0; at < wordCount; at++) {
    const rest = (at < lumaBytes >> 2 ? lumaRest : chromaRest) | 0
    const a = target[at]!
    const b = other[at]!
    target[at] = (mixed(a, b, rest) >>> 8) | mixed(a >>> 8, b >>> 8, rest)
  }
  for (let at = wordCount * 4; at < frame.length; at++) {
    frame[at] = mixed(frame[at]!, held[at]!, chromaRest | 0) >>> 8
  }
}

export function clamp01(value: number): number {
  return value < 0 ? 0 : value > 1 ? 1 : value
}

/** From 0 to 1 as `value` does, level at both ends. */
export function smoothStep(value: number): number {
  const t = clamp01(value)
  return t * t * (3 - 2 * t)
}

/** A fixed value from 0 to 1 for each pair of whole numbers, so that any thread can draw any frame. */
export function scatter(seed: number, index: number): number {
  let bits = Math.imul(seed ^ 0x5bd1e995, 0x9e3779b1) + Math.imul(index, 0x85ebca6b)
  bits = Math.imul(bits ^ (bits >>> 16), 0x7feb352d)
  bits = Math.imul(bits ^ (bits >>> 15), 0x846ca68b)
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32
}

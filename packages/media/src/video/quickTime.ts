import type { FileHandle } from 'node:fs/promises'

export interface BoxPlace {
  type: string
  start: number
  end: number
}

type Part = Buffer | string

const HEADER_BYTES = 8

/** Big-endian 32-bit words. */
export function words(...values: number[]): Buffer {
  const bytes = Buffer.alloc(values.length * 4)
  values.forEach((value, index) => bytes.writeUInt32BE(value >>> 0, index * 4))
  return bytes
}

export function box(type: Part, ...parts: Part[]): Buffer {
  const body = Buffer.concat([type, ...parts].map((part) => Buffer.from(part)))
  return Buffer.concat([words(body.length + 4), body])
}

/** Where the box at `start` ends, given its first 16 bytes. */
function placeBox(header: Buffer, start: number): BoxPlace {
  const short = header.readUInt32BE(0)
  const size = short === 1 ? Number(header.readBigUInt64BE(HEADER_BYTES)) : short
  if (size < HEADER_BYTES) throw new Error('A QuickTime box is shorter than its header.')
  return { type: header.toString('latin1', 4, HEADER_BYTES), start, end: start + size }
}

/** The boxes directly inside this one, each a view of the same memory. */
export function childBoxes(parent: Buffer): { type: string; bytes: Buffer }[] {
  const children = []
  for (let at = HEADER_BYTES; at < parent.length;) {
    const { type, end } = placeBox(parent.subarray(at), at)
    children.push({ type, bytes: parent.subarray(at, end) })
    at = end
  }
  return children
}

export function childrenOf(parent: Buffer, wanted: string): Buffer[] {
  return childBoxes(parent)
    .filter(({ type }) => type === wanted)
    .map(({ bytes }) => bytes)
}

export async function readRange(file: FileHandle, start: number, end: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(end - start), 0, end - start, start)).buffer
}

export async function findBox(file: FileHandle, type: string): Promise<BoxPlace> {
  for (let at = 0; ;) {
    const place = placeBox(await readRange(file, at, at + 16), at)
    if (place.type === type) return place
    at = place.end
  }
}

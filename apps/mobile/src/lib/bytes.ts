/** A file that can be read in parts, so that a 200 MB video never sits in memory. */
export interface ByteSource {
  size: number
  /** Shorter than `length` at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>
}

/** Bytes to write over a file's own, which leaves every offset in it valid. */
export interface Patch {
  offset: number
  bytes: Uint8Array
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
}

export function readAscii(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length))
}

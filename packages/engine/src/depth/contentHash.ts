import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'

/** The SHA-256 of a file or of bytes, in hexadecimal. */
export async function contentHash(source: string | Buffer): Promise<string> {
  const hash = createHash('sha256')
  const chunks =
    typeof source === 'string' ? createReadStream(source, { highWaterMark: 1 << 20 }) : [source]
  for await (const chunk of chunks) hash.update(chunk)
  return hash.digest('hex')
}

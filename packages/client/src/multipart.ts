export interface RawBody {
  contentType: string
  bytes: Uint8Array<ArrayBuffer>
}

function ascii(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0))
}

/**
 * A form with one part, `file`. It is framed here because a phone's FormData cannot carry bytes:
 * React Native's Blob refuses them, while every fetch takes a Uint8Array body.
 */
export function fileForm(content: Uint8Array): RawBody {
  const boundary = `part${Math.random().toString(36).slice(2)}${Math.random().toString(36).slice(2)}`
  const head = ascii(
    `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n` +
      'Content-Type: application/octet-stream\r\n\r\n'
  )
  const tail = ascii(`\r\n--${boundary}--\r\n`)
  const bytes = new Uint8Array(head.length + content.length + tail.length)
  bytes.set(head)
  bytes.set(content, head.length)
  bytes.set(tail, head.length + content.length)
  return { contentType: `multipart/form-data; boundary=${boundary}`, bytes }
}

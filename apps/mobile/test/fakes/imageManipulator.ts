import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { File, Paths } from 'expo-file-system'
import { probe } from '../support/media'

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' }

function transcode(input: Uint8Array, filter: string, codec: string) {
  const args = ['-v', 'quiet', '-i', '-', '-vf', filter, '-frames:v', '1', '-c:v', codec]
  return execFileSync('ffmpeg', [...args, '-f', 'image2pipe', '-'], { input, maxBuffer: Infinity })
}

/** ffmpeg stands in for the phone's decoders. */
function manipulate(uri: string) {
  let filter = 'null'
  const context = {
    resize({ width, height }: { width?: number; height?: number }) {
      filter = `scale=${width ?? -1}:${height ?? -1}`
      return context
    },
    async renderAsync() {
      const png = transcode(await new File(uri).bytes(), filter, 'png')
      const { width, height } = probe(png)
      async function saveAsync({ format = SaveFormat.JPEG } = {}) {
        const bytes = format === SaveFormat.PNG ? png : transcode(png, 'null', 'mjpeg')
        const file = new File(Paths.cache, `${randomUUID()}.${format}`)
        file.write(bytes)
        return { uri: file.uri, width, height, base64: bytes.toString('base64') }
      }
      return { width, height, saveAsync, release() {} }
    },
    release() {}
  }
  return context
}

export const ImageManipulator = { manipulate }

import { execFileSync, spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** Reads a path, a link or bytes. What is not media has no size. */
export function probe(source: string | Uint8Array, { countFrames = false } = {}) {
  const isBytes = typeof source !== 'string'
  const args = ['-v', 'quiet', '-of', 'json', '-select_streams', 'v', '-show_streams']
  if (countFrames) args.push('-count_packets')
  const { stdout } = spawnSync('ffprobe', [...args, isBytes ? '-' : source], {
    input: isBytes ? source : undefined
  })
  const stream = JSON.parse(String(stdout)).streams?.[0] ?? {}
  const [frames, perSeconds] = String(stream.avg_frame_rate).split('/').map(Number)
  return {
    codec: stream.codec_name as string | undefined,
    width: Number(stream.width ?? 0),
    height: Number(stream.height ?? 0),
    seconds: Number(stream.duration ?? 0),
    fps: frames! / perSeconds!,
    frames: Number(stream.nb_read_packets)
  }
}

/** Makes test files in a folder that is removed after the calling file's tests. */
export function suiteFixtures() {
  let folder: string
  beforeAll(() => void (folder = mkdtempSync(join(tmpdir(), 'photovideo-fixtures-'))))
  afterAll(() => rmSync(folder, { recursive: true, force: true }))

  const rendered = new Map<string, string>()

  function render(name: string, source: string, args: string[]) {
    const key = [name, source, ...args].join()
    if (rendered.has(key)) return rendered.get(key)!
    const path = join(mkdtempSync(join(folder, 'file-')), name)
    execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', source, ...args, path])
    rendered.set(key, path)
    return path
  }

  return {
    picture: (name = 'photo.jpg', size = '320x240') =>
      render(name, `testsrc2=size=${size}`, ['-frames:v', '1']),
    /** A PNG that does not compress, at three bytes a pixel. */
    noise: (size: string) =>
      render('noise.png', `color=gray:size=${size},format=gbrp,noise=alls=100:allf=u`, [
        '-frames:v',
        '1'
      ]),
    video: (seconds: number, size = '320x180', args: string[] = []) =>
      render(`clip-${seconds}.mp4`, `testsrc2=size=${size}:rate=30:duration=${seconds}`, [
        '-preset',
        'ultrafast',
        '-pix_fmt',
        'yuv420p',
        ...args
      ]),
    file(name: string, content: string | Uint8Array) {
      writeFileSync(join(folder, name), content)
      return join(folder, name)
    }
  }
}

import { execFile } from 'node:child_process'
import { mkdtemp, readdir, readFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, relative } from 'node:path'
import { promisify } from 'node:util'
import { removePath } from '../storage/jobFiles'

async function ffmpegFile(name: string, args: string) {
  const folder = await mkdtemp(join(tmpdir(), 'photovideo-fixture-'))
  const path = join(folder, name)
  await promisify(execFile)('ffmpeg', ['-v', 'error', '-f', 'lavfi', ...args.split(' '), path])
  return readFile(path).finally(() => removePath(folder))
}

export function makePhoto(size = '160x120') {
  return ffmpegFile('photo.jpg', `-i testsrc2=size=${size} -frames:v 1`)
}

export function makeClip(seconds: number) {
  return ffmpegFile('clip.mp4', `-i testsrc2=size=64x48:rate=10 -t ${seconds} -pix_fmt yuv420p`)
}

/** Every file below a folder, which need not exist. */
export async function filesIn(folder: string) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch(() => [])
  return entries
    .filter((entry) => !entry.isDirectory())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)))
}

import { randomUUID } from 'node:crypto'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { ClipRequest, Role, SourceFile } from '@photovideo/domain'
import { runFfmpeg } from '@photovideo/media'
import sharp from 'sharp'
import type { ClipContext } from '../provider'
import { SECRET_KEY, type FakeJob, type FakeServer } from './fakeServer'

export const SECRET_PROMPT = 'a secret birthday surprise'
export const KEY_ENV = { TEST_PROVIDER_KEY: SECRET_KEY }

export interface EntryChanges {
  provider?: object
  model?: object
}

/** A folder of pictures, clips and models files, for one test file. */
export class Fixtures {
  readonly folder = mkdtempSync(join(tmpdir(), 'providers-'))
  readonly #clips = new Map<string, Promise<Buffer>>()

  path(extension: string) {
    return join(this.folder, randomUUID() + extension)
  }

  write(contents: string | Buffer, extension = '.yaml') {
    const path = this.path(extension)
    writeFileSync(path, contents)
    return path
  }

  async picture(role: Role, background = '#00c800', width = 128, height = 96): Promise<SourceFile> {
    const path = this.path('.png')
    await sharp({ create: { width, height, channels: 3, background } }).toFile(path)
    return { role, tag: null, kind: 'image', path, width, height, durationSec: null }
  }

  /** What a fake model makes. As ComfyUI does, it leaves a prompt in the file's metadata. */
  render = ({
    width,
    height,
    frames,
    fps
  }: Pick<FakeJob, 'width' | 'height' | 'frames' | 'fps'>) => {
    const source = `testsrc2=size=${width}x${height}:rate=${fps}`
    const key = `${source} ${frames}`
    if (!this.#clips.has(key)) this.#clips.set(key, this.#encode(source, frames))
    return this.#clips.get(key)!
  }

  modelsFile(server: FakeServer, changes?: EntryChanges) {
    return this.write(JSON.stringify({ providers: [this.entry(server, changes)] }), '.json')
  }

  /** The provider that a models file lists for this server. */
  entry(server: FakeServer, changes: EntryChanges = {}) {
    const { model: ownFields, ...protocol } = server.settings()
    const model = {
      ...{ id: 'remote', label: 'Remote', modes: ['photoToVideo', 'textToVideo'] },
      costPerSecond: 1,
      clip: { fps: 16, minFrames: 17, maxFrames: 33, frameStep: 4, maxSize: '160x96' },
      ...(ownFields as object),
      ...changes.model
    }
    const provider = { id: 'fake', url: server.url, keyVariable: 'TEST_PROVIDER_KEY', ...protocol }
    return { ...provider, models: [model], ...changes.provider }
  }

  async request(changes: Partial<ClipRequest> = {}): Promise<ClipRequest> {
    return {
      ...{ modelId: 'remote', mode: 'photoToVideo', prompt: SECRET_PROMPT },
      inputs: [await this.picture('image')],
      ...{ size: { width: 128, height: 96 }, fps: 16, frames: 17, keyframes: [] },
      ...{ withAudio: false, seed: 7, variation: 0, outputPath: this.path('.mp4') },
      ...changes
    }
  }

  /** Pass an earlier context's memo to play a restarted worker. */
  context(memo = newMemo()) {
    const stop = new AbortController()
    const progress: number[] = []
    const context: ClipContext = {
      memo,
      signal: stop.signal,
      scratchFolder: this.folder,
      onProgress: (fraction) => progress.push(fraction)
    }
    return { ...context, progress, abort: (reason: Error) => stop.abort(reason) }
  }

  remove() {
    rmSync(this.folder, { recursive: true, force: true })
  }

  async #encode(source: string, frames: number) {
    const path = this.path(frames === 1 ? '.png' : '.mp4')
    const video = ['-pix_fmt', 'yuv420p', '-metadata', `comment=${SECRET_PROMPT}`]
    const args = ['-f', 'lavfi', '-i', source, '-frames:v', String(frames)]
    const signal = new AbortController().signal
    await runFfmpeg([...args, ...(frames === 1 ? [] : video), path], { signal })
    return readFileSync(path)
  }
}

function newMemo(): ClipContext['memo'] {
  let noted: string | null = null
  return { read: async () => noted, write: async (value) => void (noted = value) }
}

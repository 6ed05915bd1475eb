import { randomUUID } from 'node:crypto'
import { mkdir, readdir, stat, utimes } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import type { Log } from '../log'
import type { ServerLimits } from '../serverLimits'
import { repeat, SECOND } from '../time'
import { removePath } from './jobFiles'

export interface Scratch {
  /** Lends an empty folder, on the same file system as the jobs' files. */
  use<Result>(work: (folder: string) => Promise<Result>): Promise<Result>
  removeAbandoned(): Promise<void>
  close(): Promise<void>
}

/** Each process has its own folder and keeps touching it, which tells the living from the dead. */
export async function openScratch(
  dataDir: string,
  { alone, limits, log }: { alone: boolean; limits: ServerLimits; log: Log }
): Promise<Scratch> {
  const root = resolve(dataDir, 'scratch')
  const own = join(root, randomUUID())
  const abandonedMs = limits.litterSeconds * SECOND

  async function touch(): Promise<void> {
    await mkdir(own, { recursive: true })
    await utimes(own, new Date(), new Date())
  }

  async function removeAbandoned(): Promise<void> {
    for (const folder of (await readdir(root)).map((name) => join(root, name))) {
      const touchedAt = (await stat(folder).catch(() => null))?.mtimeMs ?? 0
      const abandoned = alone || Date.now() - touchedAt > abandonedMs
      if (abandoned && folder !== own) await removePath(folder)
    }
  }

  await touch()
  const stopTouching = repeat(abandonedMs / 10, touch, (err) => {
    log.warn({ err }, 'Cannot touch the scratch folder.')
  })
  return {
    async use(work) {
      const folder = join(own, randomUUID())
      await mkdir(folder, { recursive: true })
      return work(folder).finally(() => removePath(folder))
    },
    removeAbandoned,
    async close() {
      await stopTouching()
      await removePath(own)
    }
  }
}

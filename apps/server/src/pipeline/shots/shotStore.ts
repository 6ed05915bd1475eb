import { existsSync } from 'node:fs'
import { link, mkdir } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { LIMITS } from '@photovideo/domain'
import { resultPath, thumbnailOf } from '../modes/recipe'

/** A shot's progress reads as finished only once it is stored. */
export const ALL_BUT_STORED = 0.99

export function shotPath(folder: string, index: number): string {
  return join(folder, 'shots', `shot-${index}.mp4`)
}

/** The first frames of this shot, mixed with the last frame of the one before. */
export function joinWindowPath(folder: string, index: number): string {
  return join(folder, 'shots', `join-${index}.mp4`)
}

/** It shows the first shot, which no join changes. */
export function filmThumbnailPath(folder: string): string {
  return thumbnailOf(resultPath({ folder }, 0, '.mp4'))
}

/**
 * Gives a retry or a retake the footage that it need not make again. Hard links cost no space, and
 * let either job be deleted without harming the other.
 */
export async function inheritShots(
  fromFolder: string,
  toFolder: string,
  exceptIndexes: readonly number[]
): Promise<void> {
  const inherit = async (pathIn: typeof shotPath, index: number): Promise<void> => {
    const [from, to] = [pathIn(fromFolder, index), pathIn(toFolder, index)]
    if (!existsSync(from) || existsSync(to)) return
    await mkdir(dirname(to), { recursive: true })
    await link(from, to)
  }
  for (let index = 0; index < LIMITS.maxShots; index++) {
    if (exceptIndexes.includes(index)) continue
    await inherit(shotPath, index)
    if (index === 0) await inherit(filmThumbnailPath, index)
    if (!exceptIndexes.includes(index - 1)) await inherit(joinWindowPath, index)
  }
}

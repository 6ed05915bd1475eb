import { randomUUID } from 'node:crypto'
import { existsSync, mkdirSync } from 'node:fs'
import { rename } from 'node:fs/promises'
import { dirname, extname, join } from 'node:path'
import type { Work } from './work'

/** Files that are being written. It lies beside the finished ones, so that a rename is atomic. */
export function partsFolder({ folder }: Pick<Work, 'folder'>): string {
  return join(folder, 'parts')
}

export function newPartsFolder(work: Work): string {
  const folder = join(partsFolder(work), randomUUID())
  mkdirSync(folder, { recursive: true })
  return folder
}

/** What calls to a model have cost so far: it lasts through a restart, but not past the job. */
export function callsFolder({ folder }: Work): string {
  return join(folder, 'calls')
}

export function scratchPath({ scratchFolder }: Work, extension: string): string {
  return join(scratchFolder, randomUUID() + extension)
}

function newPartFor(work: Work, path: string): string {
  const part = join(partsFolder(work), randomUUID() + extname(path))
  for (const each of [part, path]) mkdirSync(dirname(each), { recursive: true })
  return part
}

/** The file is at `path` only once it is whole. */
export async function writeWhole(
  work: Work,
  path: string,
  write: (partPath: string) => Promise<unknown>
): Promise<void> {
  const part = newPartFor(work, path)
  await write(part)
  await rename(part, path)
}

/** As `writeWhole`, for a file that `write` is free to leave out. */
export async function keepIfWritten(
  work: Work,
  path: string,
  write: (partPath: string) => Promise<unknown>
): Promise<void> {
  const part = newPartFor(work, path)
  await write(part)
  if (existsSync(part)) await rename(part, path)
}

/** Makes a file, unless an earlier run of the job has. */
export async function makeOnce(
  work: Work,
  path: string,
  make: (partPath: string) => Promise<unknown>
): Promise<string> {
  if (!existsSync(path)) await writeWhole(work, path, make)
  return path
}

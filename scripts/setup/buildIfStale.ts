import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT } from './commands'

const NOT_SOURCE =
  /^(node_modules|dist|ios|android|public|test|testing|\..*|.*\.test\.tsx?|.*-env\.d\.ts)$/

/** Every source file under these folders, as a path from the root. */
export function sourceFiles(folders: string[]): string[] {
  return folders.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { withFileTypes: true })
      .filter(({ name }) => !NOT_SOURCE.test(name))
      .flatMap((entry) => {
        const path = join(folder, entry.name)
        return entry.isDirectory() ? sourceFiles([path]) : [path]
      })
  )
}

interface Build {
  name: string
  sources: string[]
  product: string
  force?: boolean
  run(): Promise<void>
}

/** Builds only when a source or a dependency has changed, so that a second start takes seconds. */
export async function buildIfStale({ name, sources, product, force, run }: Build): Promise<void> {
  const hash = createHash('sha1')
  for (const file of [...sources, 'package-lock.json']) {
    hash.update(file).update(readFileSync(join(ROOT, file)))
  }
  const fingerprint = hash.digest('hex')
  const stamp = join(ROOT, '.cache', `${name}.stamp`)
  const built = existsSync(stamp) && existsSync(join(ROOT, product))
  if (!force && built && readFileSync(stamp, 'utf8') === fingerprint) return
  await run()
  mkdirSync(join(ROOT, '.cache'), { recursive: true })
  writeFileSync(stamp, fingerprint)
}

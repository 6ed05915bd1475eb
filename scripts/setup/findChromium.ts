import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

/** The headless shell first, since it takes less time to start and to run. */
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']

export function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter)
  const paths = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)))
  return process.env.CHROMIUM_PATH ?? paths.find((path) => existsSync(path))
}

import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { chromium } from 'playwright-core'
import { findChromium } from '../../scripts/setup/findChromium'

export const WEB_BUILD =
  process.env.WEB_BUILD ?? join(import.meta.dirname, '../../apps/mobile/dist')

export const PHONE_SCREEN = { viewport: { width: 390, height: 844 } }

/** From `CHROMIUM_PATH`, else from `PATH`, else Playwright's own download. */
export function launchChromium() {
  if (!existsSync(WEB_BUILD)) throw new Error('There is no web build. `npm test` makes one.')
  return chromium.launch({ executablePath: findChromium() })
}

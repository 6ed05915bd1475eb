import type { Browser } from 'playwright-core'
import { afterAll, afterEach, expect } from 'vitest'
import { PATIENCE_MS, type LaunchOptions } from '../../apps/mobile/test/support/device'
import type { TestServer } from '../../apps/mobile/test/support/server'
import { PHONE_SCREEN, launchChromium } from './chromium'
import { drive, type BrowserDevice } from './drive'

export { WEB_BUILD } from './chromium'

/** One Chromium for the calling file. Each launch is a fresh install, on a phone-sized screen. */
export function suiteBrowser() {
  let starting: Promise<Browser> | undefined
  const uncaught: Error[] = []

  afterEach(async () => {
    await Promise.all((await starting)?.contexts().map((context) => context.close()) ?? [])
    expect(uncaught.splice(0)).toEqual([])
  })
  afterAll(async () => (await starting)?.close())

  return async function launch(
    { url }: TestServer,
    { online = true }: LaunchOptions = {}
  ): Promise<BrowserDevice> {
    const browser = await (starting ??= launchChromium())
    const page = await browser.newPage(PHONE_SCREEN)
    page.setDefaultTimeout(PATIENCE_MS)
    page.on('pageerror', (error) => uncaught.push(error))
    // A phone has the app's own files with it, so only the calls that the app makes are lost.
    if (!online) {
      await page.route(
        ({ pathname }) => !pathname.endsWith('.wasm'),
        (route) => (route.request().resourceType() === 'fetch' ? route.abort() : route.continue())
      )
    }
    await page.goto(url)
    return drive(page, url)
  }
}

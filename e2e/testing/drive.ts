import { readFile } from 'node:fs/promises'
import type { Download, Locator, Page } from 'playwright-core'
import { STORE_RECORDS_KEY, type Device, type Name } from '../../apps/mobile/test/support/device'

/** Screens under the current one stay in the page, hidden from screen readers. */
const ON_SCREEN = ':not([aria-hidden="true"], [aria-hidden="true"] *):visible'

export interface BrowserDevice extends Device {
  page: Page
  control(name: Name): Locator
}

export function drive(page: Page, url: string): BrowserDevice {
  const downloads: Download[] = []
  page.on('download', (download) => downloads.push(download))

  const onScreen = (locator: Locator) => locator.and(page.locator(ON_SCREEN)).last()
  const control = (name: Name) =>
    onScreen(page.getByLabel(name, { exact: true }).or(page.getByTestId(name)))
  const STATES = {
    present: '*',
    enabled: ':not([aria-disabled="true"])',
    disabled: '[aria-disabled="true"]',
    checked: '[aria-checked="true"]'
  }

  return {
    page,
    control,
    tap: (name) => control(name).click(),
    async pick(name, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control(name).click()])
      await chooser.setFiles(files)
    },
    type: (name, text) => control(name).fill(text),
    see: (text) => onScreen(page.getByText(text, { exact: true })).waitFor(),
    find: (name, state = 'present') =>
      state === 'absent'
        ? control(name).waitFor({ state: 'detached' })
        : control(name).and(page.locator(STATES[state])).waitFor(),
    valueOf: (name) => control(name).inputValue(),
    rangeOf: async (name) => ({
      min: Number(await control(name).getAttribute('aria-valuemin')),
      max: Number(await control(name).getAttribute('aria-valuemax'))
    }),
    restart: async () => void (await page.goto(url)),
    async reinstall() {
      // A page of the same origin that is not the app, which would otherwise save as it leaves.
      await page.goto(`${url}/models`)
      await page.evaluate((kept) => {
        for (const key of Object.keys(localStorage)) if (key !== kept) localStorage.removeItem(key)
        indexedDB.deleteDatabase('photovideo')
      }, STORE_RECORDS_KEY)
      await page.goto(url)
    },
    stored: async (key) =>
      JSON.parse((await page.evaluate((name) => localStorage.getItem(name), key)) ?? 'null'),
    savedFiles: () =>
      Promise.all(
        downloads.map(async (download) => ({
          name: download.suggestedFilename(),
          bytes: await readFile(await download.path())
        }))
      )
  }
}

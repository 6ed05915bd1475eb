import type { Page } from 'playwright-core'
import { tile } from '../e2e/testing/strip'

const PROMPT = 'Wide shot, pan right. Then close-up. Then the details. Dissolve to zoom out. Warm.'

/** The pictures of docs/multi-shot.md, from a Composer that already holds a photo. */
export async function tourMultiShot(
  page: Page,
  capture: (name: string) => Promise<void>
): Promise<void> {
  const tap = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name, exact: true }).click()

  await page.getByRole('textbox', { name: 'Prompt' }).fill(PROMPT)
  await page.getByRole('switch', { name: /Multi-shot/ }).click()
  // The plan plays once by itself, as soon as the photo has been read.
  await page.getByLabel('Pause preview').waitFor()
  await tile(page, 2).click()
  await capture('multi-shot-plan')
  await tap('Edit shot')
  await capture('multi-shot-editor')
  await tap('Done')

  await tap(/^Generate/)
  await page.getByText(/^Shot \d of 4/).waitFor()
  await page.getByRole('progressbar').first().waitFor({ state: 'detached' })
  await page
    .getByTestId(/^Open result.*Wide shot/)
    .first()
    .click()
  await tile(page, 3).click()
  await tap('Retake shot 3')
  await page.getByRole('radio', { name: 'Tilt up' }).click()
  await page.getByLabel('Play this shot').waitFor()
  await page.getByRole('img', { name: 'Framing' }).scrollIntoViewIfNeeded()
  await capture('multi-shot-retake')
  await tap(/^Retake · /)
  await page.getByRole('radio', { name: /^Retake 1/, checked: true }).waitFor()
  await page.mouse.move(10, 300)
  await page.mouse.wheel(0, -1000)
  await capture('multi-shot-result')
}

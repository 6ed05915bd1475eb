import type { Locator, Page } from 'playwright-core'

/** The tile of shot `number` on the Multi-shot strip of the screen in front. */
export function tile(page: Page, number: number): Locator {
  return page.getByRole('radio', { name: new RegExp(`^Shot ${number}, `) })
}

async function grab(page: Page, target: Locator) {
  await target.evaluate((element) => element.scrollIntoView({ block: 'center' }))
  await target.hover()
  return (await target.boundingBox())!
}

/** Drags the start of shot `number` by each distance in turn, as shares of that shot's width. */
export async function dragBoundary(page: Page, number: number, shares: number[], steps = 6) {
  const { x, y, width, height } = await grab(page, tile(page, number))
  await page.mouse.move(x, y + height / 2)
  await page.mouse.down()
  for (const share of shares) await page.mouse.move(x + share * width, y + height / 2, { steps })
  await page.mouse.up()
}

/** Holds shot `number` until it lifts, and drops it on shot `onto`. */
export async function carryShot(page: Page, number: number, onto: number) {
  const { y, height } = await grab(page, tile(page, number))
  const target = (await tile(page, onto).boundingBox())!
  await page.mouse.down()
  await page.locator('[style*="translateY(-8px)"]').waitFor()
  await page.mouse.move(target.x + target.width / 2, y + height / 2, { steps: 6 })
  await page.mouse.up()
}

/** Drags along the ruler, from the start of the film to the middle of shot `number`. */
export async function scrubTo(page: Page, number: number, steps = 6) {
  const first = await grab(page, tile(page, 1))
  const { x, width } = (await tile(page, number).boundingBox())!
  await page.mouse.move(first.x, first.y - 10)
  await page.mouse.down()
  await page.mouse.move(x + width / 2, first.y - 10, { steps })
  await page.mouse.up()
}

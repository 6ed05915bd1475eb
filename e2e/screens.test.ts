import { MODE_DESCRIPTORS, type Feed, type Output } from '@photovideo/domain'
import axe from 'axe-core'
import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'
import { accountOf } from '../apps/mobile/test/support/device'
import { finishedJob } from '../apps/mobile/test/support/finishedJob'
import { suiteFixtures } from '../apps/mobile/test/support/media'
import { suiteServer } from '../apps/mobile/test/support/server'
import { WEB_BUILD, suiteBrowser } from './testing/browser'

const launch = suiteBrowser()
const fixtures = suiteFixtures()
const start = suiteServer({ webBuild: WEB_BUILD, standIn: { stepMs: 10 } })

async function open() {
  const server = await start()
  const app = await launch(server)
  return { app, server, page: app.page, account: await accountOf(app, server) }
}

/** Records serious axe faults, and controls that are too small for a thumb, under the screen's name. */
async function audit(page: Page, screen: string) {
  if (!(await page.evaluate('!!window.axe'))) await page.evaluate(axe.source)
  // A modal takes its role once it has finished appearing.
  await page.locator('[aria-modal]:not([role])').waitFor({ state: 'detached' })
  const faults = await page.evaluate(async () => {
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations === 1)
        .map(({ finished }) => finished)
    )
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
      resultTypes: ['violations'],
      preload: false
    })
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
    const small = [
      ...document.querySelectorAll<HTMLElement>(
        'button, [role=radio], [role=tab], [role=switch], [role=slider]'
      )
    ].filter(
      ({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44
    )
    return [
      ...serious.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.replace(/ class=".*?"/g, '').slice(0, 200)}`)
      ),
      ...small.map((control) => `under 44 px: ${control.ariaLabel}`)
    ]
  })
  expect.soft(faults, screen).toEqual([])
}

test('axe finds no serious fault on any screen, and every control is 44 px', async () => {
  const { app, page, account } = await open()
  const visit = async (control: string | RegExp, shown: string | RegExp) => {
    await app.tap(control)
    await app.see(shown)
    await audit(page, `${control}: ${shown}`)
  }

  await visit('Home', 'Make it move.')
  await visit('Activity', 'Activity')
  await visit('Library', /^Nothing yet/)
  await app.tap('Home')
  // Between them these show every kind of field that a Composer has.
  for (const mode of ['photoToVideo', 'motionControl', 'fusion', 'upscale'] as const) {
    await visit(MODE_DESCRIPTORS[mode].title, /^Generate/)
    await app.tap('Back')
  }
  await visit('Settings', 'Version')
  await visit(/^Default model/, /^The recommended model/)
  await app.tap('Close')
  await visit('Delete all my data', 'Delete all your data?')
  await app.tap('Cancel')
  await app.tap('Back')
  await visit(/open Store$/, '+40')
  await app.tap('Back')

  await app.tap('Edit Image')
  await app.pick('Add base image', [fixtures.picture()])
  await app.type('Prompt', 'make it warm')
  await app.tap('480p')
  await app.tap(/^Generate/)
  await visit(/^Open result/, 'Save picture')
  await app.tap('Variation 2')
  await app.tap('Zoom in')
  await page.locator('[style*="scale(2.5)"]').waitFor()

  await finishedJob(account, 'textToVideo', [], { multiShot: true, shots: 2 })
  await app.restart()
  await visit('Activity', 'a secret lighthouse')
  await visit('Library', 'a secret lighthouse')
  await visit(/^a secret lighthouse/, 'Save video')
  await visit('Use as input', 'Nothing is uploaded again.')

  await app.restart()
  await app.pick('Animate a photo', [fixtures.picture()])
  await app.type('Prompt', 'wide, then a close-up')
  await visit(/^Model: /, 'Choose a model')
  await app.tap('Close')
  await visit('Multi-shot', /^Shot 1/)
  await visit('Edit shot', /^Shot 1 of/)
  await app.tap('Done')
  await page.context().setOffline(true)
  await app.see("You're offline")
  await audit(page, 'Composer, offline')
})

test('the player renews an expired link, pauses on a tap and scrubs on a drag', async () => {
  const { app, page, account, server } = await open()
  const job = await finishedJob(account)
  await page.route(
    `**/jobs/${job.id}/outputs`,
    async (route) => {
      const outputs: Output[] = await (await route.fetch()).json()
      await route.fulfill({
        json: outputs.map((output) => ({ ...output, url: `${server.url}/files/stale.mp4` }))
      })
    },
    { times: 1 }
  )
  await page.route('**/stale.mp4', async (route) => {
    await page.clock.setFixedTime(Date.now() + 60_000)
    await route.fulfill({ status: 410 })
  })
  await page.goto(`${server.url}/result/${job.id}`)
  await app.find('Pause')
  await page.clock.setSystemTime(Date.now() + 60_000)

  const video = page.locator('video')
  const { x, y, width, height } = (await video.boundingBox())!
  const middle = y + height / 2
  await page.mouse.click(x + width / 2, middle)
  await app.find('Play')
  await video.evaluate((element: HTMLVideoElement) => void (element.currentTime = 0))
  await page.mouse.move(x + 5, middle)
  await page.mouse.down()
  await page.mouse.move(x + width * 0.8, middle, { steps: 10 })
  await page.mouse.up()
  const [time, paused] = await video.evaluate((element: HTMLVideoElement) => [
    element.currentTime,
    element.paused
  ])
  expect(time).toBeGreaterThan(1.1)
  expect(paused).toBe(true)
})

test('a result is called deleted only once the server has answered', async () => {
  const { app, page, server } = await open()
  await page.route(/\/jobs(\?|$)/, (route) => route.fulfill({ status: 500 }))
  await app.reinstall()
  await page.goto(`${server.url}/result/${crypto.randomUUID()}`)
  await app.see("Result didn't load")
  await page.unrouteAll({ behavior: 'ignoreErrors' })
  await page.reload()
  await app.see('Result not found')
})

test('a Library of 1,000 draws only what is on screen, filters by type and marks expiry', async () => {
  const { app, page, account } = await open()
  const job = await finishedJob(account)
  const inDays = (days: number) => new Date(Date.now() + days * 24 * 60 * 60_000).toISOString()
  const jobs = Array.from({ length: 1000 }, (_, index) => ({
    ...job,
    id: crypto.randomUUID(),
    mode: index === 500 ? 'editImage' : job.mode,
    prompt: `Item ${index}`,
    createdAt: inDays(-index / 30),
    expiresAt: inDays([2.5, -1][index] ?? 20)
  }))
  await page.route(/\/jobs(\?|$)/, async (route) => {
    const feed: Feed = await (await route.fetch()).json()
    await route.fulfill({ json: { ...feed, jobs } })
  })
  await app.restart()
  await app.tap('Library')
  await app.see('2 days left')
  await app.see('expired — saved copies remain on your device')

  await app.control(/^Item 4,/).hover()
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 100_000)
        return app.control(/^Item 999,/).count()
      },
      { timeout: 60_000 }
    )
    .toBe(1)
  expect(await page.getByTestId(/^Item /).count()).toBeLessThan(60)

  await app.tap('Pictures')
  await app.see('Item 500')
  expect(await page.getByTestId(/^Item /).count()).toBe(1)
  await page.unrouteAll({ behavior: 'ignoreErrors' })
})

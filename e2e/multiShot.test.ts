import { execFileSync } from 'node:child_process'
import { DEFAULT_FPS, type Job, type Output, type Size } from '@photovideo/domain'
import type { Page } from 'playwright-core'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { accountOf, eventually } from '../apps/mobile/test/support/device'
import { suiteFixtures } from '../apps/mobile/test/support/media'
import { suiteServer } from '../apps/mobile/test/support/server'
import { WEB_BUILD, suiteBrowser } from './testing/browser'
import { carryShot, dragBoundary, scrubTo, tile } from './testing/strip'

const launch = suiteBrowser()
const fixtures = suiteFixtures()
const realServer = suiteServer({ webBuild: WEB_BUILD, standIn: false })

/** Small enough to blur away resampling, large enough that a shift of 1% shows. */
const COMPARED: Size = { width: 96, height: 72 }

async function openPlan(prompt: string) {
  const server = await realServer()
  const app = await launch(server)
  const account = await accountOf(app, server)
  await app.pick('Animate a photo', [fixtures.picture('photo.jpg', '1280x960')])
  await app.type('Prompt', prompt)
  await app.tap('480p')
  return { server, app, account, page: app.page }
}

async function switchOn(page: Page) {
  const read = page.waitForResponse(/photos\/analysis/)
  await page.getByRole('switch', { name: /Multi-shot/ }).click()
  await read
  await page.getByText('Finding the subject…').waitFor({ state: 'detached' })
}

function small(picture: Buffer) {
  return sharp(picture)
    .resize({ ...COMPARED, fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer()
}

/** Waits for the canvas to settle, as it is drawn a frame or two after the tap. */
async function previewed(page: Page) {
  const preview = page.getByRole('img', { name: 'Preview' })
  await preview.evaluate((element) => element.scrollIntoView({ block: 'center' }))
  let before: Buffer | undefined
  return eventually(async () => {
    const [earlier, now] = [before, (before = await preview.screenshot())]
    expect(earlier?.equals(now)).toBe(true)
    return small(now)
  })
}

function rendered(url: string, seconds: number) {
  const select = `select=eq(n\\,${Math.round(seconds * DEFAULT_FPS)})`
  const still = ['-frames:v', '1', '-c:v', 'png', '-f', 'image2pipe', '-']
  return small(execFileSync('ffmpeg', ['-v', 'error', '-i', url, '-vf', select, ...still]))
}

/** The mean difference, in levels of 255. */
function distance(a: Buffer, b: Buffer) {
  return a.reduce((sum, level, at) => sum + Math.abs(level - b[at]!), 0) / a.length
}

test('a user retimes, reorders and previews a plan, generates it, and retakes one shot', async () => {
  const { server, app, account, page } = await openPlan(
    'pan right, then orbit left, then zoom out, warm'
  )
  await switchOn(page)
  await app.find('Shot 2, 1.5 s, Close-up · Orbit left')

  await dragBoundary(page, 2, [-0.6])
  await app.find('Shot 1, 1 s, Wide · Pan right')
  await app.find('Shot 2, 2.5 s, Close-up · Orbit left')
  await carryShot(page, 3, 1)
  await app.find('Shot 1, 1.5 s, Wide · Pull out', 'checked')
  await app.tap('Undo shot edit')
  await app.find('Shot 1, 1 s, Wide · Pan right')
  await app.tap('Redo shot edit')
  await scrubTo(page, 3)
  await app.find('Shot 3, 2.5 s, Close-up · Orbit left', 'checked')

  await app.tap('Edit shot')
  await app.tap('Dissolve')
  await app.tap('Done')
  await app.find('Done', 'absent')
  await app.tap('Play preview')
  const start = await page.getByRole('img', { name: 'Preview' }).screenshot()
  await eventually(async () =>
    expect(await page.getByRole('img', { name: 'Preview' }).screenshot()).not.toEqual(start)
  )

  // A tap puts the playhead on the shot's first frame, or just after its dissolve.
  const moments = [0, 1.5, 2.9]
  const previews: Buffer[] = []
  for (const number of [1, 2, 3]) {
    await tile(page, number).click()
    previews.push(await previewed(page))
  }
  expect((await account.wallet()).credits).toBe(40)

  await app.tap('Generate · 10 credits')
  await app.tap(/^Open result/)
  const original = await account.output()
  for (const [index, seconds] of moments.entries()) {
    const apart = distance(previews[index]!, await rendered(original.url, seconds))
    const fromLater = distance(previews[index]!, await rendered(original.url, seconds + 0.9))
    expect(apart, `shot ${index + 1}`).toBeLessThan(6)
    expect(apart, `shot ${index + 1}`).toBeLessThan(fromLater / 2)
  }

  await page.locator('video').evaluate((video: HTMLVideoElement) => video.pause())
  await tile(page, 2).click()
  await page.waitForFunction(() => document.querySelector('video')!.currentTime === 1.5)
  await app.tap('Retake shot 2')
  await app.find('Retake · 2 credits', 'disabled')
  await app.tap('Close-up')
  await app.tap('Tilt up')
  await app.tap('Retake · 2 credits')
  await app.find('Retake 1 · shot 2', 'checked')
  await app.find('Shot 2, 1 s, Close-up · Tilt up')
  expect((await account.wallet()).credits).toBe(28)

  const retake = (await account.jobs()).find((job: Job) => job.retakenShot === 1)!
  const [output] = await account.call<Output[]>(`/jobs/${retake.id}/outputs`)
  const changeAt = async (seconds: number) =>
    distance(
      await rendered(original.url, seconds),
      await rendered(new URL(output!.url, server.url).href, seconds)
    )
  expect([await changeAt(1), await changeAt(4)]).toEqual([0, 0])
  expect(await changeAt(2)).toBeGreaterThan(10)

  await app.tap('Original')
  await app.find('Shot 2, 1 s, Wide · Pan right')
  await app.tap('Edit plan')
  await app.tap('1080p')
  await app.find('Generate · 20 credits', 'enabled')
  await app.find('Shot 3, 2.5 s, Close-up · Orbit left · Dissolve')
})

test('offline, the preview plays, and a framing set by hand survives a restart', async () => {
  const { app, page } = await openPlan('a garden')
  await page.waitForFunction(() => 'CanvasKit' in globalThis)
  await page.waitForLoadState('networkidle')
  await page.context().setOffline(true)
  await page.getByRole('switch', { name: /Multi-shot/ }).click()
  await app.see('Offline, so framings are plain.')
  await tile(page, 1).click()
  const wide = await previewed(page)
  await tile(page, 2).click()
  const plain = await previewed(page)
  expect(distance(wide, plain)).toBeGreaterThan(10)
  for (const number of [1, 2, 3]) {
    const filmstrip = await small(await tile(page, number).screenshot())
    expect(distance(filmstrip, Buffer.alloc(filmstrip.length)), `tile ${number}`).toBeGreaterThan(
      65
    )
  }

  await app.tap('Edit shot')
  await app.tap('Zoom out')
  await page.getByRole('img', { name: 'Framing' }).hover()
  await page.mouse.down()
  await page.mouse.move(0, 0, { steps: 4 })
  await page.mouse.up()
  await app.find('Frame further right', 'disabled')
  await app.tap('Done')
  await app.find('Done', 'absent')
  const byHand = await previewed(page)
  expect(distance(byHand, plain)).toBeGreaterThan(10)

  await page.context().setOffline(false)
  await app.restart()
  await app.tap('Photo to Video')
  await tile(page, 2).click()
  await eventually(async () => expect(distance(await previewed(page), byHand)).toBeLessThan(6))
})

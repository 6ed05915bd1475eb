import { PRESETS } from '@photovideo/domain'
import { expect, test } from 'vitest'
import { accountOf, eventually } from '../apps/mobile/test/support/device'
import { suiteFixtures } from '../apps/mobile/test/support/media'
import { suiteServer } from '../apps/mobile/test/support/server'
import { WEB_BUILD, suiteBrowser } from './testing/browser'

const launch = suiteBrowser()
const fixtures = suiteFixtures()
const realServer = suiteServer({ webBuild: WEB_BUILD, standIn: false })

test('a new user picks a photo, generates in four taps, sees progress and plays the result', async () => {
  const server = await realServer()
  const app = await launch(server)
  const { page } = app
  const hosts = new Set<string>()
  page.on('request', (request) => hosts.add(new URL(request.url()).origin))

  await app.pick('Animate a photo', [fixtures.picture('photo.jpg', '1200x1600')])
  await app.tap(PRESETS.photoToVideo[0]!.label)
  await app.see('Depth Camera understood')
  await app.see(/moves the camera, not the subject/)
  await app.tap('Generate · 20 credits')
  await page.getByRole('progressbar', { name: /Sending|Waiting|Generating/ }).waitFor()
  await app.tap(/^Open result/)

  const played = await page.waitForFunction(() => {
    const video = document.querySelector('video')
    return video && video.currentTime > 0.5 && [video.videoWidth, video.videoHeight, video.duration]
  })
  expect(await played.jsonValue()).toEqual([1080, 1440, 5])
  expect((await (await accountOf(app, server)).wallet()).credits).toBe(20)
  expect([...hosts]).toEqual([server.url])
})

test('a draft survives a reload, and its upload carries on after a lost network and another', async () => {
  const server = await realServer()
  const app = await launch(server)
  const account = await accountOf(app, server)
  await app.pick('Animate a photo', [fixtures.noise('1600x1200')])
  await app.type('Prompt', 'slow pan left')
  await app.tap('480p')
  await app.find('Generate · 10 credits', 'enabled')
  await app.restart()
  await app.tap('Photo to Video')
  expect(await app.valueOf('Prompt')).toBe('slow pan left')

  await app.page.route(/\/inputs\/image.*offset=[1-9]/, (route) => route.abort())
  await app.tap('Generate · 10 credits')
  await app.see('Uploading')
  await eventually(async () =>
    expect((await account.jobs())[0]!.inputs[0]!.received).toBeGreaterThan(0)
  )
  await app.page.context().setOffline(true)
  await app.see("You're offline")
  await app.page.context().setOffline(false)
  await app.see('Sending your files')

  await app.page.goto('about:blank')
  await app.page.unrouteAll()
  await app.restart()
  await app.tap('Activity')
  await app.find(/^Open result/)
})

test('holding and dragging a reference reorders it', async () => {
  const app = await launch(await realServer())
  await app.tap('Fusion')
  await app.pick('Add references', Array<string>(3).fill(fixtures.picture()))
  await app.tap('Reference 3, Subject')
  await app.tap('Style')
  await app.tap('Done')

  await app.control('Reference 3, Style').hover()
  await app.page.mouse.down()
  await app.page.locator('[style*="scale(1.06)"]').waitFor()
  const first = (await app.control('Reference 1, Subject').boundingBox())!
  await app.page.mouse.move(first.x + first.width / 2, first.y + first.height / 2, { steps: 4 })
  await app.page.mouse.up()
  await app.find('Reference 1, Style')
  await app.find('Done', 'absent')
})

import { MODES, MODE_DESCRIPTORS, PRESETS } from '@photovideo/domain'
import { accountOf, eventually, type Device, type Launch } from './device'
import { probe, suiteFixtures } from './media'
import { suiteServer } from './server'

const GENERATE = /^Generate/
const LOCKED_4K = /^4K, locked/

interface Host {
  launch: Launch
  webBuild?: string
  /** A browser asks no permission to pick a file, so it cannot show check 12. */
  hasPhotoPermission: boolean
}

/** The twelve acceptance checks, written once for the phone and for the browser. */
export function describeAcceptanceChecks({ launch, webBuild, hasPhotoPermission }: Host) {
  const fixtures = suiteFixtures()
  const idleServer = suiteServer({ webBuild, worker: false })
  const failingServer = suiteServer({ webBuild, standIn: { forceFailure: true, stepMs: 50 } })
  const realServer = suiteServer({ webBuild, standIn: false })

  async function open(start: typeof idleServer) {
    const server = await start()
    const app = await launch(server)
    return { app, account: await accountOf(app, server) }
  }

  async function composePhotoToVideo(app: Device) {
    await app.pick('Animate a photo', [fixtures.picture()])
    await app.tap(PRESETS.photoToVideo[0]!.label)
    await app.find(GENERATE, 'enabled')
  }

  const copiesOfAPicture = (count: number) => Array<string>(count).fill(fixtures.picture())

  test('check 1: a fresh install with no network shows Home, an empty Library and the offline banner', async () => {
    const app = await launch(await idleServer(), { online: false })
    for (const mode of MODES) await app.find(MODE_DESCRIPTORS[mode].title)
    await app.tap('Library')
    await app.see('Nothing yet — create your first video')
    await app.tap('Home')
    await app.pick('Animate a photo', [fixtures.picture()])
    await app.tap(PRESETS.photoToVideo[0]!.label)
    await app.find('Remove photo')
    await app.see("You're offline")
    await app.find('Generate · 20 credits', 'disabled')
    expect(await app.stored('install.v1')).toBeNull()
  })

  test.each([
    [40, 20],
    [50, 30]
  ])(
    'check 2: with %i credits, 5 s at 1080p shows 20, leaves %i and is queued',
    async (before, after) => {
      const { app, account } = await open(idleServer)
      if (before > 40) await account.grant({ credits: before - 40 })
      await app.find(`${before} credits, open Store`)
      await composePhotoToVideo(app)
      await app.find('1080p', 'checked')
      await app.see('5 s')
      await app.tap('Generate · 20 credits')
      await app.see('Queued')
      await app.find(`${after} credits, open Store`)
      expect(await account.jobs()).toMatchObject([
        { status: 'queued', cost: 20, resolution: '1080p', seconds: 5 }
      ])
      expect((await account.wallet()).credits).toBe(after)
    }
  )

  test('check 3: a job that fails at the provider is refunded, and the balance returns', async () => {
    const { app, account } = await open(failingServer)
    await composePhotoToVideo(app)
    await app.tap('Generate · 20 credits')
    await app.see('Refunded')
    await app.see('20 credits returned')
    await app.find('40 credits, open Store')
    const [failed] = await account.jobs()
    expect(failed!.status).toBe('refunded')
    await app.see(failed!.errorMessage!)

    await app.tap('Retry · 20 credits')
    await eventually(async () =>
      expect(await account.jobs()).toContainEqual(
        expect.objectContaining({ parentId: failed!.id, status: 'refunded' })
      )
    )
    expect((await account.wallet()).credits).toBe(40)
  })

  test('check 4: Transition with only a first frame is disabled, and names the last frame', async () => {
    const { app } = await open(idleServer)
    await app.tap('Transition')
    await app.type('Prompt', 'drift from one into the other')
    await app.pick('Add first frame', [fixtures.picture()])
    await app.see('Add the last frame.')
    await app.find(GENERATE, 'disabled')
    await app.pick('Add last frame', [fixtures.picture()])
    await app.find(GENERATE, 'enabled')
  })

  test('check 5: Fusion rejects the 31st image with "Up to 30 references"', async () => {
    const { app } = await open(idleServer)
    await app.tap('Fusion')
    await app.pick('Add references', copiesOfAPicture(31))
    await app.see('Up to 30 references')
    await app.tap('OK')
    await app.see('30 of 30')
    await app.find('Remove reference 30')
    await app.find('Remove reference 31', 'absent')
  })

  test('check 6: Edit Image hides the add button at 10 references, and shows it again at 9', async () => {
    const { app } = await open(idleServer)
    await app.tap('Edit Image')
    await app.pick('Add references', copiesOfAPicture(10))
    await app.see('10 of 10')
    await app.find('Add references', 'absent')
    await app.tap('Remove reference 3')
    await app.see('9 of 10')
    await app.find('Add references', 'enabled')
  })

  test('check 7: Extend offers 4 to 12 s, and 8 s on a 5 s video gives about 13 s', async () => {
    const { app, account } = await open(realServer)
    await app.tap('Extend')
    await app.pick('Add video', [fixtures.video(5)])
    await app.tap(PRESETS.extend[0]!.label)
    await app.tap('480p')
    expect(await app.rangeOf('Duration')).toEqual({ min: 4, max: 12 })
    await app.find('Shorter', 'disabled')
    for (const seconds of [5, 6, 7, 8]) {
      await app.tap('Longer')
      await app.see(`${seconds} s`)
    }
    await app.tap('Generate · 16 credits')
    await app.find(/^Open result/)
    expect(probe((await account.output()).url).seconds).toBeCloseTo(13, 1)
  })

  test('check 8: Upscale turns 720p at 30 fps into 3840 wide at 60 fps', async () => {
    const { app, account } = await open(realServer)
    await account.grant({ plan: 'weekly' })
    await app.tap('Upscale')
    await app.pick('Add video', [fixtures.video(0.2, '1280x720')])
    await app.tap('4K')
    await app.tap('60 fps')
    await app.tap('Generate · 6 credits')
    await app.find(/^Open result/)
    const output = await account.output()
    expect(output).toMatchObject({ width: 3840, fps: 60 })
    expect(probe(output.url)).toMatchObject({ width: 3840, height: 2160, fps: 60 })
  })

  test('check 9: locked 4K leads to the Store, a test purchase unlocks it, and Restore does after a reinstall', async () => {
    const { app } = await open(idleServer)
    await app.tap('Photo to Video')
    await app.type('Prompt', 'slow push in')
    await app.tap(LOCKED_4K)
    await app.tap('Buy Weekly')
    await app.tap('Confirm')
    await app.see('Purchase complete')
    await app.tap('Back')
    await app.tap('4K')
    await app.find('Generate · 40 credits')
    expect(await app.valueOf('Prompt')).toBe('slow push in')

    await app.reinstall()
    await app.find('40 credits, open Store')
    await app.tap('Photo to Video')
    await app.tap(LOCKED_4K)
    await app.tap('Restore purchases')
    await app.see('Purchases restored')
    await app.tap('OK')
    await app.tap('Back')
    await app.tap('4K')
    await app.find('4K', 'checked')
    await app.find('340 credits, open Store')
  })

  test('check 10: Save as GIF puts an animated GIF in the gallery and writes a LocalSave', async () => {
    const { app, account } = await open(realServer)
    await composePhotoToVideo(app)
    await app.tap('480p')
    for (const seconds of [4, 3, 2, 1]) {
      await app.tap('Shorter')
      await app.see(`${seconds} s`)
    }
    await app.tap(GENERATE)
    await app.tap(/^Open result/)
    await app.tap('Save as GIF')
    await app.see('Saved')

    const gif = await eventually(async () => {
      const files = await app.savedFiles()
      expect(files).toHaveLength(1)
      return files[0]!
    })
    const { codec, frames } = probe(fixtures.file(gif.name, gif.bytes), { countFrames: true })
    expect([gif.name.slice(-4), codec]).toEqual(['.gif', 'gif'])
    expect(frames).toBeGreaterThanOrEqual(10)
    const record = {
      outputId: (await account.output()).id,
      format: 'gif',
      deviceAssetId: expect.any(String)
    }
    await eventually(async () =>
      expect(await app.stored('localSaves')).toMatchObject({ state: { saves: [record] } })
    )
  })

  test('check 11: Enhance makes "cat on beach" longer, and Undo restores it', async () => {
    const { app } = await open(realServer)
    await app.tap('Text to Video')
    await app.type('Prompt', 'cat on beach')
    await app.tap('Enhance')
    await app.find('Undo')
    expect(await app.valueOf('Prompt')).toMatch(/cat on beach.{20,}/is)
    await app.tap('Undo')
    await app.find('Undo', 'absent')
    expect(await app.valueOf('Prompt')).toBe('cat on beach')
  })

  if (!hasPhotoPermission) return

  test('check 12: with photo access denied, adding an image shows instructions and a settings link', async () => {
    const app = await launch(await idleServer(), { photoAccess: false })
    await app.tap('Photo to Video')
    await app.pick('Add photo', [fixtures.picture()])
    await app.see(/Open Settings, allow Photos for this app/)
    await app.tap('Open Settings')
    await app.see('Add the photo.')
    await app.find('Add photo', 'enabled')
  })
}

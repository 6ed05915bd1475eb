import { PRESETS } from '@photovideo/domain'
import { Directory, Paths } from 'expo-file-system'
import { statSync } from 'node:fs'
import { phone } from './fakes/phone'
import { setConnected } from './fakes/radio'
import { interfere, launchPhone } from './launchPhone'
import { accountOf, eventually, type Device } from './support/device'
import { suiteFixtures } from './support/media'
import { suiteServer } from './support/server'

const fixtures = suiteFixtures()
const idleServer = suiteServer({ worker: false })

async function openWithPhoto(photo = fixtures.picture()) {
  const server = await idleServer()
  const app = await launchPhone(server)
  const account = await accountOf(app, server)
  await app.pick('Animate a photo', [photo])
  await app.tap(PRESETS.photoToVideo[0]!.label)
  return { app, account }
}

const keptFiles = () => new Directory(Paths.document, 'inputs').list()
const lost = () => Promise.reject(new TypeError('Network request failed'))

function loseRepliesToOrders(count: number) {
  interfere(async ({ method, url }, send) => {
    if (method !== 'POST' || !url.endsWith('/jobs')) return send()
    if (--count === 0) interfere(undefined)
    await send()
    return lost()
  })
}

/** Cuts the network as the second chunk starts, and records each chunk that arrives. */
function cutUploadAfterOneChunk() {
  const offsets: number[] = []
  let wasCut = false
  interfere(({ method, url }, send) => {
    if (method !== 'PUT') return send()
    if (offsets.length === 1 && !wasCut) {
      wasCut = true
      setConnected(false)
      return lost()
    }
    offsets.push(Number(new URL(url).searchParams.get('offset')))
    return send()
  })
  return offsets
}

test('a draft, with its photo, survives a restart and a cleared cache', async () => {
  const { app } = await openWithPhoto()
  await app.type('Prompt', 'slow orbit left')
  await app.tap('720p')
  await app.find('Generate · 15 credits', 'enabled')
  await app.restart()
  await app.tap('Settings')
  await app.tap(/^Clear cache/)
  await app.tap('Back')
  await app.tap('Photo to Video')
  expect(await app.valueOf('Prompt')).toBe('slow orbit left')
  await app.tap('Generate · 15 credits')
  await app.see('Queued')
  await eventually(() => expect(keptFiles()).toEqual([]))
})

test.each<[string, (app: Device) => Promise<void>]>([
  ['the network returns', async () => setConnected(true)],
  [
    'the app restarts',
    async (app) => {
      await app.restart()
      await app.tap('Activity')
      await app.see('Uploading')
      setConnected(true)
    }
  ]
])('a cut upload carries on from where it stopped when %s', async (_, recover) => {
  const photo = fixtures.noise('1600x1200')
  const { app, account } = await openWithPhoto(photo)
  const offsets = cutUploadAfterOneChunk()
  await app.tap('Generate · 20 credits')
  await app.see('Paused until you are online')
  await recover(app)
  await app.see('Queued')

  expect(offsets.length).toBeGreaterThan(1)
  expect(new Set(offsets).size).toBe(offsets.length)
  const [job] = await account.jobs()
  expect(job!.inputs).toMatchObject([{ complete: true, bytes: statSync(photo).size, width: 1600 }])
})

test('tapping Generate again after lost replies makes one job and one charge', async () => {
  const { app, account } = await openWithPhoto()
  loseRepliesToOrders(2)
  await app.tap('Generate · 20 credits')
  await app.see('No answer from the server')
  await app.tap('OK')
  await app.tap('Generate · 20 credits')
  await app.see('Queued')
  expect(await account.jobs()).toHaveLength(1)
  expect((await account.wallet()).credits).toBe(20)
})

test('a job whose reply was lost still gets its photo', async () => {
  const { app, account } = await openWithPhoto()
  loseRepliesToOrders(2)
  await app.tap('Generate · 20 credits')
  await app.tap('OK')
  await eventually(async () => expect(await account.jobs()).toMatchObject([{ status: 'queued' }]))
})

test('an install made offline registers when it first reaches the server', async () => {
  const app = await launchPhone(await idleServer(), { online: false })
  await app.find('Credits, open Store')
  setConnected(true)
  await app.find('40 credits, open Store')
})

test('an install that the server no longer knows starts afresh', async () => {
  const { app } = await openWithPhoto()
  await app.tap('Generate · 20 credits')
  await app.see('Queued')
  const install = await app.stored<object>('install.v1')
  phone.keychain.set('install.v1', JSON.stringify({ ...install, token: 'forgotten' }))
  await app.restart()
  await app.find('40 credits, open Store')
  await app.tap('Activity')
  await app.see('No jobs yet')
})

test('cancelling a queued job returns its credits', async () => {
  const { app } = await openWithPhoto()
  await app.tap('Generate · 20 credits')
  await app.see('Queued')
  await app.tap('Cancel job')
  await app.see('Cancel this job?')
  await app.tap('Cancel job')
  await app.see('No jobs yet')
  await app.find('40 credits, open Store')
})

test('Delete all my data leaves no prompt or picked file on the device, and keeps the wallet', async () => {
  const { app, account } = await openWithPhoto()
  await app.type('Prompt', 'a secret wish')
  await app.tap('Generate · 20 credits')
  await app.see('Queued')
  await app.tap('Home')
  await app.pick('Animate a photo', [fixtures.picture()])
  await app.type('Prompt', 'another secret')
  await app.find('Remove photo')
  const stored = () => [...phone.storage.values()].join()
  await eventually(() => expect(stored()).toMatch(/secret wish/))

  await app.tap('Back')
  await app.tap('Settings')
  await app.tap(/^Delete all my data/)
  await app.tap('Delete all')
  await eventually(() => expect(stored()).not.toMatch(/secret/))
  expect(new Directory(Paths.document, 'inputs').exists).toBe(false)
  expect(await account.jobs()).toEqual([])
  expect((await account.wallet()).credits).toBe(40)
})

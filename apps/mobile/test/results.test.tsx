import { screen } from '@testing-library/react-native/pure'
import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { phone } from './fakes/phone'
import { launchPhone } from './launchPhone'
import { accountOf, eventually } from './support/device'
import { finishedJob } from './support/finishedJob'
import { probe } from './support/media'
import { suiteServer } from './support/server'

const mockRequestReview = jest.fn(async () => {})
const mockShare = jest.fn(async (_uri: string, _options: unknown) => {})
const mockLivePhotos: Uint8Array[][] = []
const mockRead = (uri: string) => new File(uri).bytes()

jest.mock('expo-store-review', () => ({
  isAvailableAsync: async () => true,
  requestReview: mockRequestReview
}))
jest.mock('expo-sharing', () => ({ shareAsync: mockShare }))
jest.mock('../modules/live-photo', () => ({
  saveLivePhoto: async (...uris: string[]) =>
    `live-${mockLivePhotos.push(await Promise.all(uris.map(mockRead)))}`
}))

const start = suiteServer({ standIn: { stepMs: 10 } })

async function openResult() {
  const server = await start()
  const app = await launchPhone(server)
  const account = await accountOf(app, server)
  await finishedJob(account)
  await app.restart()
  await app.tap('Library')
  await app.tap(/^a secret lighthouse/)
  return { app, account }
}

const storedText = () => [...phone.storage.values()].join()
const hasDownloads = () => new Directory(Paths.cache, 'downloads').exists

test('a result is saved once allowed, asks for one rating, is shared, and is deleted without trace', async () => {
  const { app, account } = await openResult()
  phone.photoAccess = false
  await app.tap('Save video')
  await app.find('Open Settings')
  await app.tap('Not now')
  expect(phone.gallery).toEqual([])

  phone.photoAccess = true
  await app.tap('Save video')
  await app.tap('Saved')
  await eventually(() => expect(phone.gallery).toHaveLength(2))
  const output = await account.output()
  const original = Buffer.from(await (await fetch(output.url)).arrayBuffer())
  expect(original.equals(phone.gallery[0]!.bytes)).toBe(true)
  expect(phone.gallery[0]!.name).toMatch(/^[\w-]+\.mp4$/)

  if (Platform.OS === 'ios') {
    await app.tap('Save as Live Photo')
    await eventually(() => expect(storedText()).toContain('"deviceAssetId":"live-1"'))
    const [still, movie] = mockLivePhotos[0]!
    expect(probe(still!).codec).toBe('mjpeg')
    expect(Buffer.from(movie!).includes('still-image-time')).toBe(true)
  } else {
    await app.find('Save as Live Photo', 'absent')
  }

  await app.tap('Share')
  await eventually(() =>
    expect(mockShare).toHaveBeenCalledWith(expect.stringMatching(/\.mp4$/), {
      mimeType: 'video/mp4'
    })
  )
  expect(mockRequestReview).toHaveBeenCalledTimes(1)
  expect(hasDownloads()).toBe(true)

  await app.tap('Delete')
  await app.see('Delete for good?')
  await app.tap('Delete')
  await app.see('Nothing yet — create your first video')
  expect(await account.jobs()).toEqual([])
  await eventually(() => {
    expect(storedText()).not.toMatch(new RegExp(`lighthouse|${output.id}`))
    expect(hasDownloads()).toBe(false)
  })
})

test('Use as input offers only modes that fit, and Delete all my data keeps only the wallet', async () => {
  const { app, account } = await openResult()
  await app.tap('Use as input')
  await app.see('Nothing is uploaded again.')
  expect(screen.queryByText('Move from one photo to another')).toBeNull()
  await app.tap('Extend')
  await app.find('Remove video')
  await app.type('Prompt', 'past the lighthouse')
  const { credits } = await account.wallet()

  await app.restart()
  await app.tap('Settings')
  await app.tap('Delete all my data')
  await app.tap('Delete all')
  await app.see('Your data is deleted')
  expect(await account.jobs()).toEqual([])
  expect((await account.wallet()).credits).toBe(credits)
  await eventually(() => expect(storedText()).not.toContain('lighthouse'))
})

import { LIMITS, PRESETS, type Model } from '@photovideo/domain'
import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { phone } from './fakes/phone'
import { rendersDuring } from './jest/renders'
import { interfere, launchPhone } from './launchPhone'
import { accountOf, eventually } from './support/device'
import { suiteFixtures } from './support/media'
import { suiteServer } from './support/server'

const fixtures = suiteFixtures()
const standIn = suiteServer({ standIn: { stepMs: 10 } })
const PRESET = PRESETS.photoToVideo[0]!

async function open(card: string) {
  const server = await standIn()
  const app = await launchPhone(server)
  const account = await accountOf(app, server)
  await app.tap(card)
  return { app, account }
}

/** The server's own models, as an operator might have described them. */
function describeModelsAs(change: (models: Model[]) => Model[]) {
  interfere(async ({ url }, send) =>
    url.endsWith('/models') ? Response.json(change(await (await send()).json())) : send()
  )
}

test('a file that cannot be used is refused by name and cause, and the draft keeps its photo', async () => {
  const { app } = await open('Photo to Video')
  await app.pick('Add photo', [fixtures.picture()])
  const refused: [string, RegExp][] = [
    [fixtures.file('notes.jpg', 'not a picture'), /^notes.jpg: It is not a picture/],
    [fixtures.file('empty.png', ''), /^empty.png: The file is empty/],
    [fixtures.file('huge.jpg', new Uint8Array(LIMITS.imageBytes + 1)), /the limit is 30 MB/]
  ]
  for (const [file, cause] of refused) {
    await app.pick('Change photo', [file])
    await app.see(cause)
    await app.tap('OK')
  }
  await app.tap(PRESET.label)
  await app.find('Generate · 20 credits', 'enabled')
})

test('a motion video under 2 s is refused', async () => {
  const { app } = await open('Motion Control')
  await app.pick('Add motion video', [fixtures.video(1)])
  await app.see(/The motion video is 1 s long; it must be at least 2 s/)
})

test('a photo that is cut short is refunded with its cause, and Edit brings the prompt back', async () => {
  const whole = readFileSync(fixtures.picture())
  const { app } = await open('Photo to Video')
  await app.pick('Add photo', [fixtures.file('cut.jpg', whole.subarray(0, whole.length / 2))])
  await app.tap(PRESET.label)
  await app.tap('Generate · 20 credits')
  await app.see(/cut short/)
  await app.find('40 credits, open Store')
  await app.tap('Edit')
  await app.find('Add photo')
  expect(await app.valueOf('Prompt')).toBe(PRESET.prompt)
})

test('a BMP is uploaded as a PNG, and its edited picture is used as an input with no upload', async () => {
  const { app, account } = await open('Edit Image')
  await app.pick('Add base image', [fixtures.picture('drawing.bmp')])
  await app.tap(PRESETS.editImage[0]!.label)
  await app.tap('480p')
  await app.tap(/^Generate/)
  await app.tap(/^Open result/)
  expect((await account.jobs())[0]!.inputs).toMatchObject([{ mime: 'image/png' }])

  const methods: string[] = []
  interfere(({ method }, send) => (methods.push(method), send()))
  await app.tap('Use as input')
  await app.tap('Photo to Video')
  await app.find('Remove photo')
  await app.tap(PRESET.label)
  await app.tap('480p')
  await app.tap(/^Generate/)
  await app.see('Activity')
  await eventually(async () => expect(await account.jobs()).toHaveLength(2))
  expect(methods).not.toContain('PUT')
})

test('references are sent with their tags, in the order chosen', async () => {
  const { app, account } = await open('Fusion')
  await app.pick('Add references', [
    fixtures.picture('a.jpg', '320x240'),
    fixtures.picture('b.jpg', '200x200')
  ])
  await app.tap('Reference 2, Subject')
  await app.tap('Background')
  await app.tap('Move earlier')
  await app.tap('Done')
  await app.tap(PRESETS.fusion[0]!.label)
  await app.tap('480p')
  await app.tap(/^Generate/)
  await eventually(async () =>
    expect((await account.jobs())[0]?.inputs).toMatchObject([
      { index: 0, tag: 'background', width: 200 },
      { index: 1, tag: 'subject', width: 320 }
    ])
  )
})

test('a low balance leads to the Store and back to the untouched draft', async () => {
  const { app, account } = await open('Photo to Video')
  await account.grant({ credits: -30 })
  await app.pick('Animate a photo', [fixtures.picture()])
  await app.type('Prompt', 'slow push in')
  await app.see('This costs 20 credits and you have 10.')
  await app.tap('Generate · 20 credits')
  await app.tap('Open Store')
  await app.tap(/^Buy 100 credits/)
  await app.tap('Confirm')
  await app.see('Purchase complete')
  await app.tap('Back')
  await app.find('110 credits, open Store')
  await app.find('Remove photo')
  expect(await app.valueOf('Prompt')).toBe('slow push in')
  expect(await account.jobs()).toEqual([])
})

test('a prompt is pasted and copied, outlives a preset, and is never cut short', async () => {
  const { app } = await open('Photo to Video')
  phone.clipboard = 'pan left'
  await app.type('Prompt', 'warm light,')
  await app.tap('Paste')
  await eventually(async () => expect(await app.valueOf('Prompt')).toBe('warm light, pan left'))
  await app.tap(PRESET.label)
  await app.tap('Undo')
  await app.tap('Copy prompt')
  await app.find('Copied')
  expect(phone.clipboard).toBe('warm light, pan left')

  await app.type('Prompt', 'a'.repeat(2001))
  await app.see('A prompt can be up to 2,000 characters.')
  await app.find(/^Generate/, 'disabled')
})

test('a smaller model lowers the resolution visibly, and asks once before it sends media elsewhere', async () => {
  describeModelsAs((models) => {
    const model = models.find(({ modes }) => modes.includes('textToVideo'))!
    return [
      { ...model, label: 'Faraway', maxResolution: '480p', limits: {}, sendsMediaElsewhere: true }
    ]
  })
  const { app, account } = await open('Text to Video')
  await app.see('Faraway goes up to 480p, so 1080p was lowered.')
  await app.find('1080p', 'absent')
  await app.type('Prompt', 'a cat on a beach')
  await app.tap(/^Generate/)
  await app.see('Faraway runs on another server')
  await app.tap('Cancel')
  await app.tap(/^Generate/)
  expect(await account.jobs()).toEqual([])
  await app.tap('Send and generate')

  await app.tap('Home')
  await app.tap('Text to Video')
  await app.type('Prompt', 'a dog in a forest')
  await app.tap(/^Generate/)
  await eventually(async () => expect(await account.jobs()).toHaveLength(2))
})

test('typing renders the prompt field and no other part of the Composer', async () => {
  const { app } = await open('Photo to Video')
  await app.pick('Add photo', [fixtures.picture()])
  await app.type('Prompt', 'a dog')
  await app.find('Generate · 20 credits', 'enabled')
  await app.find('40 credits, open Store')

  // Tried again if the models or the photo's preview happen to arrive during the keystroke.
  await eventually(async () => {
    const typed = `${await app.valueOf('Prompt')}g`
    const rendered = await rendersDuring(() => app.type('Prompt', typed))
    expect(rendered).toContain('PromptField')
    const others =
      /^(ComposerScreen|Page|GenerateBar|Presets|PromptTools|SingleInput|ShotPlanner|ModelField|ResolutionField|DurationField|AspectField)$/
    expect(rendered.filter((name) => others.test(name))).toEqual([])
  })
})

test('with 1,000 jobs, a poll renders only the card that changed', async () => {
  const { app, account } = await open('Text to Video')
  await app.type('Prompt', 'a cat on a beach')
  await app.tap(/^Generate/)
  await app.find(/^Open result/)
  const [job] = await account.jobs()
  const ids = Array.from({ length: 1000 }, () => randomUUID())
  const copy = (index: number, prompt: string) => ({
    ...job,
    id: ids[index],
    prompt,
    createdAt: new Date(1e12 - index).toISOString()
  })
  let news = ids.map((_, index) => copy(index, `job ${index}`))
  interfere(async ({ url }, send) =>
    url.includes('since=')
      ? Response.json({ ...(await (await send()).json()), jobs: news })
      : send()
  )
  await app.see('job 1')

  const rendered = await rendersDuring(async () => {
    news = [copy(1, 'changed')]
    await app.see('changed')
  })
  expect(rendered.filter((name) => name === 'JobCard')).toHaveLength(1)
  expect(rendered).not.toContain('ActivityScreen')
})

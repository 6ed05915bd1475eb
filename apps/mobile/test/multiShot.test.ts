// A .ts file, so that it runs once: no Multi-shot code differs between iOS and Android.
import { fireEvent, screen } from '@testing-library/react-native/pure'
import { launchPhone } from './launchPhone'
import { accountOf } from './support/device'
import { suiteFixtures } from './support/media'
import { suiteServer } from './support/server'

const fixtures = suiteFixtures()
const standIn = suiteServer({ standIn: { stepMs: 10 } })

function screenReaderDoes(actionName: string, label: RegExp) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } })
}

test('a text plan is edited with a screen reader and buttons, generated, and retaken', async () => {
  const server = await standIn()
  const app = await launchPhone(server)
  const account = await accountOf(app, server)
  await app.tap('Text to Video')
  await app.type('Prompt', 'a fox for 1s, then its den for 2s, then fade to the forest for 3s')
  await app.tap('480p')
  await app.tap(/^Multi-shot/)
  await app.see('Storyboard')
  await app.see('a fox')
  await app.tap('Make it 6 s')
  await app.find(/^Shot 3, 3 s/)

  screenReaderDoes('longer', /^Shot 1, /)
  await app.find(/^Shot 2, 1.5 s/)
  screenReaderDoes('earlier', /^Shot 3, /)
  await app.find('Shot 2, 3 s, Wide · Pull out · Fade', 'checked')
  await app.tap('Reveal')
  await app.find(/^Shot 1, .*Detail/)
  await app.tap('Undo shot edit')
  await app.tap('Next shot')
  await app.tap('Edit shot')
  await app.tap('Continue')
  await app.tap('Done')

  await app.tap('Generate · 12 credits')
  await app.tap(/^Open result/)
  await app.tap(/^Shot 2, /)
  await app.find('Retake shot 2', 'enabled')
  await app.tap('Retake shot 2')
  await app.see('You pay for 4.5 s: this shot, and shot 3, which continues from it.')
  await app.type('Shot prompt', 'the forest at night')
  await app.tap('Retake · 9 credits')
  await app.find('Retake 1 · shot 2', 'checked')

  const retake = (await account.jobs()).find((job) => job.retakenShot === 1)!
  expect(retake.shotPlan!.map(({ prompt, seconds }) => [prompt, seconds])).toEqual([
    ['a fox', 1.5],
    ['the forest at night', 3],
    ['its den', 1.5]
  ])
  expect((await account.wallet()).credits).toBe(40 - 12 - 9)
})

test('a photo is framed before any charge, and its framings go with the order', async () => {
  const server = await standIn()
  const app = await launchPhone(server)
  const account = await accountOf(app, server)
  await app.tap('Photo to Video')
  await app.pick('Add photo', [fixtures.picture()])
  await app.type('Prompt', 'a garden')
  await app.tap(/^Multi-shot/)
  await app.find('Preview')
  await app.see('Framing and timing only. The model adds the motion.')
  await app.tap('Edit shot')
  await app.tap('Zoom in')
  await app.tap('Done')
  await app.tap('Generate · 20 credits')
  await app.find(/^Open result/)

  const [job] = await account.jobs()
  expect(job!.shotPlan!.map(({ framing }) => framing!.zoom)).toEqual([1.15, 1.5, 1.25])
})

import { setConnected } from './fakes/radio'
import { interfere, launchPhone } from './launchPhone'
import { accountOf, eventually } from './support/device'
import { suiteServer } from './support/server'

const start = suiteServer({ worker: false })

test('a cancelled purchase changes nothing; one made offline or unanswered is granted once, later', async () => {
  const server = await start()
  const app = await launchPhone(server)
  const account = await accountOf(app, server)
  await app.tap('40 credits, open Store')
  await app.see('Test purchases')
  await app.tap(/^Buy 500 credits/)
  await app.tap('Cancel')

  setConnected(false)
  await app.tap(/^Buy 100 credits/)
  await app.tap('Confirm')
  await app.see('Purchase pending')
  expect((await account.wallet()).credits).toBe(40)

  interfere(async ({ url }, send) => {
    const response = await send()
    if (url.endsWith('/purchases')) throw new TypeError('The reply was lost')
    return response
  })
  setConnected(true)
  await app.see('140 credits')
  await app.see('Purchase pending')

  interfere(undefined)
  await app.restart()
  await app.tap('140 credits, open Store')
  await app.see('+100')
  await eventually(async () =>
    expect(await app.stored('testStore.v1')).toMatchObject([
      { productId: 'credits.100', finished: true }
    ])
  )
  expect((await account.wallet()).credits).toBe(140)
})

import { PRODUCTS } from '@photovideo/domain'
import { createLocalBilling } from './localBilling'

function openStore(disk: { text?: string } = {}, confirms = true) {
  let ids = 0
  return createLocalBilling({
    read: async () => disk.text ?? null,
    write: async (text) => void (disk.text = text),
    confirm: async () => confirms,
    newId: () => `sale-${++ids}`
  })
}

afterEach(() => jest.restoreAllMocks())

test('every product has a price', async () => {
  const prices = (await openStore().getProducts()).map(({ price }) => Number(price.slice(1)))
  expect(prices.filter((price) => price > 0)).toHaveLength(PRODUCTS.length)
})

test('a cancelled purchase leaves no receipt', async () => {
  const store = openStore({}, false)
  expect(await store.purchase('plan.weekly')).toBeNull()
  expect(await store.restore()).toEqual([])
})

test('purchases made at once are all kept, and stay unfinished over a restart until answered', async () => {
  const disk = {}
  const store = openStore(disk)
  const [accepted, refused, waiting] = await Promise.all(
    ['credits.100', 'plan.weekly', 'credits.500'].map(store.purchase)
  )
  await Promise.all([store.finish(accepted!, true), store.finish(refused!, false)])

  const restarted = openStore(disk)
  expect(await restarted.getUnfinished()).toEqual([waiting])
  expect(await restarted.restore()).toEqual([accepted, waiting])
  expect((await restarted.getEntitlement()).plan).toBe('none')
})

test('a plan entitles until its period ends, and a pack never does', async () => {
  const store = openStore()
  await store.purchase('credits.2000')
  expect((await store.getEntitlement()).plan).toBe('none')

  jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() - 8 * 24 * 60 * 60_000)
  await store.purchase('plan.weekly')
  expect((await store.getEntitlement()).plan).toBe('none')

  await store.purchase('plan.weekly')
  expect((await store.getEntitlement()).plan).toBe('weekly')
})

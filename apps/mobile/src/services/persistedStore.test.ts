import { z } from 'zod'
import { phone } from '../../test/fakes/phone'
import { createPersistedStore } from './persistedStore'

const options = {
  key: 'note',
  version: 3,
  schema: z.object({ words: z.array(z.string()) }),
  initial: { words: [] }
}

async function reopen(migrations = {}) {
  const store = createPersistedStore({ ...options, migrations })
  await store.loaded
  return store
}

test('what was flushed comes back', async () => {
  const store = await reopen()
  store.set({ words: ['kept'] })
  await store.flush()
  expect((await reopen()).get()).toEqual({ words: ['kept'] })
})

test('what an earlier release stored passes through each migration in turn', async () => {
  phone.storage.set('note', JSON.stringify({ version: 1, state: 'two words' }))
  const store = await reopen({
    1: (text: string) => text.split(' '),
    2: (words: string[]) => ({ words })
  })
  expect(store.get()).toEqual({ words: ['two', 'words'] })
})

test('what is unreadable gives the initial state, with a warning that holds none of it', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
  phone.storage.set('note', '{"version":3,"state":{"words":["priv')
  expect((await reopen()).get()).toEqual({ words: [] })
  expect(warn.mock.calls).toEqual([[expect.not.stringContaining('priv')]])
})

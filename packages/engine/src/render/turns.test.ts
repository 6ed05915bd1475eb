import { availableParallelism } from 'node:os'
import { expect, it } from 'vitest'
import { inTurn } from './turns'

it('makes large clips wait for each other, but not small or aborted ones', async () => {
  const large = { width: 3840, height: 2160 }
  const { signal } = new AbortController()
  const started: string[] = []
  const start = (name: string) => async () => void started.push(name)
  let finish = () => {}
  const busy = new Promise<void>((resolve) => (finish = resolve))
  const first = Array.from({ length: availableParallelism() }, () =>
    inTurn(large, signal, () => busy)
  )
  const stop = new AbortController()
  const aborted = inTurn(large, stop.signal, start('aborted'))
  const waiting = inTurn(large, signal, start('large'))

  await inTurn({ width: 1080, height: 1920 }, signal, start('small'))
  stop.abort(new Error('Deleted'))
  await expect(aborted).rejects.toThrow('Deleted')
  expect(started).toEqual(['small'])

  finish()
  await Promise.all([...first, waiting])
  expect(started).toEqual(['small', 'large'])
})

import { defineTask, registerTaskAsync, unregisterTaskAsync } from '../../test/fakes/backgroundTask'
import { phone, resetPhone } from '../../test/fakes/phone'
import './backgroundPolling'
import { updateSettings } from './settings'

const ORDER = { mode: 'photoToVideo', prompt: 'a secret lighthouse', cost: 20 }
let mockJobs: { status: string }[] = []

jest.mock('./feed', () => {
  let listener: (job: unknown) => void
  return {
    onJobFinished: (next: typeof listener) => ((listener = next), () => {}),
    async syncFeed() {
      mockJobs.filter(({ status }) => status !== 'running').forEach(listener)
      return mockJobs
    }
  }
})

const runTask = defineTask.mock.calls[0][1]

function pollFinds(...statuses: string[]) {
  mockJobs = statuses.map((status) => ({ ...ORDER, id: status, status }))
  return runTask()
}

beforeEach(resetPhone)

test('the task announces what ended, without the prompt, and runs on only while a job is unfinished', async () => {
  await pollFinds('succeeded', 'running')
  expect(registerTaskAsync).toHaveBeenCalledTimes(1)
  expect(unregisterTaskAsync).not.toHaveBeenCalled()

  await pollFinds('refunded')
  expect(unregisterTaskAsync).toHaveBeenCalledTimes(1)
  expect(phone.notifications).toMatchObject([
    { title: 'Your video is ready', data: { resultId: 'succeeded' } },
    { body: expect.stringContaining('20 credits returned') }
  ])
  expect(JSON.stringify(phone.notifications)).not.toContain('lighthouse')
})

test('nothing is announced with notifications off', async () => {
  updateSettings({ notifications: false })
  await pollFinds('succeeded')
  expect(phone.notifications).toEqual([])
})

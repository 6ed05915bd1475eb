import { execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { expect, it, onTestFinished } from 'vitest'
import { FakeOpenAi } from '../providers/testing/fakeOpenAi'
import { KEY_ENV } from '../providers/testing/fixtures'
import { useFixtures } from '../providers/testing/remoteRig'

const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url))
const fixtures = useFixtures()

function listModels(file: string) {
  const args = ['--import', 'tsx', MAIN, 'models', '--models', file]
  return promisify(execFile)(process.execPath, args, { env: { ...process.env, ...KEY_ENV } })
}

it("prints each model's state, with the reason for a disabled one", async () => {
  const server = await new FakeOpenAi('LiteLLM', fixtures.render).listen()
  onTestFinished(() => server.close())
  const changes = { provider: { chatModel: 'chat' }, model: { remoteModel: 'absent' } }
  const { stdout } = await listModels(fixtures.modelsFile(server, changes))
  expect(stdout).toMatch(/^disabled +remote +Remote: .*\n +Its server does not list "absent"/)
  expect(stdout).toMatch(/^ready +pan-zoom +Pan & Zoom: Photo to Video$/m)
  expect(stdout).toMatch(/^ready +chat +Enhance, shot planning$/m)
})

it('names a broken file and exits with status 1', async () => {
  const file = fixtures.write('providers: none')
  const stderr = `${file}:1: providers must be a list.\n`
  await expect(listModels(file)).rejects.toMatchObject({ code: 1, stderr })
})

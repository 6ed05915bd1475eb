import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { openStudio } from '../providers/openStudio'
import { ScriptedModels } from '../testing/ScriptedModels'
import { TestUser, textOrder } from '../testing/TestUser'
import { useDeployment } from '../testing/useDeployment'
import { readEnvironment } from './environment'
import { serve, work, type ServeFlags } from './runBackend'

vi.mock('../providers/openStudio')

describe('photovideo serve', () => {
  it('refuses test receipts, refunds a forced failure, and keeps its folder to itself', async (test) => {
    const deployment = await useDeployment('embedded', test)
    const server = await deployment.serve('--force-failure')
    const rival = deployment.serve()
    expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/)

    const user = await TestUser.register(server.url)
    expect((await user.redeem('credits.100')).body.code).toBe('test_purchases_off')
    const job = await user.finished(await user.order(textOrder({ modelId: 'stand-in' })))
    expect(job.status).toBe('refunded')
    expect(await user.wallet()).toMatchObject({ credits: 40, acceptsTestPurchases: false })

    expect(await (await rival).exited).toBe(1)
    expect((await rival).output.stderr).toMatch(/Another server is using/)
    expect(await server.stop('SIGINT')).toBe(0)
  })
})

describe('settings', () => {
  const dataDir = join(tmpdir(), 'never-made')
  const flags: ServeFlags = { dataDir, host: '127.0.0.1', port: 0, worker: true }

  it.each<[Partial<ServeFlags>, RegExp]>([
    [{ forceFailure: true }, /needs --stand-in/],
    [{ standIn: true, models: 'models.yaml' }, /never mixed/],
    [{ testPurchases: true, host: '0.0.0.0' }, /provider's key/]
  ])('refuse %j before anything starts', async (changes, message) => {
    const studio = { ...new ScriptedModels().studio, holdsProviderKey: true }
    vi.mocked(openStudio).mockResolvedValue(studio)
    await expect(serve({ ...flags, ...changes })).rejects.toThrow(message)
  })

  it('refuse a separate worker on the embedded database', async () => {
    vi.stubEnv('DATABASE_URL', undefined)
    onTestFinished(() => void vi.unstubAllEnvs())
    await expect(work({ dataDir })).rejects.toThrow(/needs DATABASE_URL/)
  })

  it('take limits from the environment, and name a wrong one', () => {
    expect(readEnvironment({ PHOTOVIDEO_UNFINISHED_JOBS: '3' }).limits.unfinishedJobs).toBe(3)
    const wrong = { PHOTOVIDEO_INSTALLS_PER_HOUR: 'many' }
    expect(() => readEnvironment(wrong)).toThrow(/^PHOTOVIDEO_INSTALLS_PER_HOUR/)
  })
})

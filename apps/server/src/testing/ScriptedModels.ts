import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { BUILT_IN_MODELS, enhancePrompt, planShots } from '@photovideo/domain'
import type { Work, WorkHooks } from '../pipeline/work'
import type { Provider } from '../providers/provider'
import type { Studio } from '../providers/studio'
import type { Render } from '../worker/runJob'
import { until } from './TestUser'

export interface Run {
  work: Work
  hooks: WorkHooks
  succeed(): void
  fail(error: unknown): void
}

/**
 * The built-in models' records with no rendering behind them: each job runs until the test says
 * how it ends. Its result is a text file that holds the job's id.
 */
export class ScriptedModels {
  readonly runs = new Map<string, Run>()
  readonly studio: Studio

  constructor(concurrency = 4) {
    const offers = BUILT_IN_MODELS.map((model) => ({ model, clips: 'exact' as const }))
    const unused = () => Promise.reject(new Error('Scripted models make nothing.'))
    const close = async () => {}
    const provider: Provider = {
      id: 'scripted',
      concurrency,
      offers: () => offers,
      generate: unused,
      close
    }
    this.studio = {
      models: () => [...BUILT_IN_MODELS],
      find(id) {
        const offer = offers.find(({ model }) => model.id === id)
        return offer && { offer, provider }
      },
      holdsProviderKey: false,
      enhance: async ({ prompt, mode }) => enhancePrompt(prompt, mode),
      planShots: async (request) => planShots(request),
      analysePhoto: async () => ({ framings: [], depth: null }),
      close
    }
  }

  readonly render: Render = async (work, _studio, hooks) => {
    const jobId = work.folder.split('/').at(-2)!
    await new Promise<void>((succeed, fail) => {
      hooks.signal.throwIfAborted()
      hooks.signal.addEventListener('abort', () => fail(hooks.signal.reason))
      this.runs.set(jobId, { work, hooks, succeed, fail })
    })
    const [path, thumbnailPath] = [join(work.folder, 'result.mp4'), join(work.folder, 'result.jpg')]
    await Promise.all([writeFile(path, jobId), writeFile(thumbnailPath, 'thumbnail')])
    const video = {
      width: 64,
      height: 48,
      durationSec: work.seconds ?? 3,
      fps: 30,
      hasAudio: false
    }
    return { files: [{ kind: 'video', path, thumbnailPath, ...video }], shotPlan: work.shotPlan }
  }

  started({ id }: { id: string }) {
    return until(() => this.runs.get(id))
  }
}

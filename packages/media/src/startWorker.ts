import { Worker, type WorkerOptions } from 'node:worker_threads'

/** Starts a `*.worker.ts` file. A thread inherits no TypeScript loader, so each registers its own. */
export function startWorker(entry: URL, options: WorkerOptions = {}): Worker {
  const boot = `import('tsx/esm/api').then((tsx) => {
    tsx.register()
    return import(${JSON.stringify(entry.href)})
  })`
  return new Worker(boot, { ...options, eval: true, execArgv: [] })
}

import { createRequire } from 'node:module'
import { pathToFileURL } from 'node:url'
import { Worker, type WorkerOptions } from 'node:worker_threads'

/** Starts a `*.worker.ts` file, or what the server's bundle made of it. */
export function startWorker(entry: URL, options: WorkerOptions = {}): Worker {
  if (!entry.pathname.endsWith('.ts')) return new Worker(entry, options)
  // A thread inherits no TypeScript loader, so it registers its own.
  const loader = pathToFileURL(createRequire(import.meta.url).resolve('tsx/esm'))
  const boot = `import(${JSON.stringify(new URL('api/index.mjs', loader).href)}).then((tsx) => {
    tsx.register()
    return import(${JSON.stringify(entry.href)})
  })`
  return new Worker(boot, { ...options, eval: true, execArgv: [] })
}

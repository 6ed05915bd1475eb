import { readFile, rm } from 'node:fs/promises'
import { basename, join, relative } from 'node:path'
import type { Plugin } from 'esbuild'
import { buildIfStale, sourceFiles } from './buildIfStale'
import { ROOT } from './commands'

export const SERVER_BUNDLE = 'dist/photovideo.js'

/** Inlines our workspaces and leaves every library to be imported from `node_modules`. */
const workspacesOnly: Plugin = {
  name: 'workspaces-only',
  setup(build) {
    build.onResolve({ filter: /^[^./]/ }, ({ path }) =>
      path.startsWith('@photovideo/') ? undefined : { external: true }
    )
  }
}

/** Source finds workers and data beside itself; the bundle must find the same ones. */
const keepLocations: Plugin = {
  name: 'keep-locations',
  setup(build) {
    build.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const source = JSON.stringify(`../${relative(ROOT, path)}`)
      const contents = (await readFile(path, 'utf8')).replace(
        /(?:'[./\w]*?(\w+\.worker)\.ts',\s*)?import\.meta\.url/g,
        (_, worker?: string) =>
          worker ? `'./${worker}.js', import.meta.url` : `new URL(${source}, import.meta.url).href`
      )
      return { contents, loader: 'ts' }
    })
  }
}

/** The bundle starts in a fraction of the time that compiling on the fly takes, threads too. */
export function buildServer(): Promise<void> {
  const sources = sourceFiles(['apps/server/src', 'packages'])
  const workers = sources.filter((file) => file.endsWith('.worker.ts'))
  return buildIfStale({
    name: 'server',
    sources: [...sources, 'scripts/setup/buildServer.ts'],
    product: SERVER_BUNDLE,
    async run() {
      const { build } = await import('esbuild')
      await rm(join(ROOT, 'dist'), { recursive: true, force: true })
      await build({
        absWorkingDir: ROOT,
        entryPoints: [
          { in: './apps/server/src/main.ts', out: 'photovideo' },
          ...workers.map((file) => ({ in: `./${file}`, out: basename(file, '.ts') }))
        ],
        outdir: 'dist',
        bundle: true,
        splitting: true,
        format: 'esm',
        platform: 'node',
        target: 'node20',
        plugins: [workspacesOnly, keepLocations]
      })
    }
  })
}

import { buildIfStale, sourceFiles } from './buildIfStale'
import { BUILD_ENV, MOBILE, runStep } from './commands'

/** Minifying takes over a third of the build and gains nothing on loopback, so only a package has it. */
export function buildWeb({ minify = false } = {}): Promise<void> {
  return buildIfStale({
    name: 'web',
    sources: sourceFiles(['apps/mobile', 'packages/domain', 'packages/client']),
    product: 'apps/mobile/dist/index.html',
    force: minify,
    run() {
      console.error("Building the app's web version…")
      // This build is served by the API itself, whatever address a phone build is given.
      const env = { ...BUILD_ENV, EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: '1' }
      const flags = minify ? [] : ['--no-minify']
      return runStep(['npm', 'run', '-s', 'export:web', '--', ...flags], { cwd: MOBILE, env })
    }
  })
}

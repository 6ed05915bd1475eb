import { buildIfStale, sourceFiles } from './buildIfStale'
import { BUILD_ENV, MOBILE, runStep } from './commands'

export function buildWeb(): Promise<void> {
  return buildIfStale({
    name: 'web',
    sources: sourceFiles(['apps/mobile', 'packages/domain', 'packages/client']),
    product: 'apps/mobile/dist/index.html',
    run() {
      console.error("Building the app's web version…")
      // This build is served by the API itself, whatever address a phone build is given.
      const env = { ...BUILD_ENV, EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: '1' }
      return runStep(['npm', 'run', '-s', 'export:web'], { cwd: MOBILE, env })
    }
  })
}

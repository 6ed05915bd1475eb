import { defineConfig } from 'vitest/config'

const PACKAGES = ['packages/*/src/**/*.test.ts', 'scripts/*.test.ts']
const SERVER = ['apps/server/src/**/*.test.ts']

/** These replace a module, change the environment, or share fixtures through a module. */
const ISOLATED = [
  'apps/server/src/pipeline/**/*.test.ts',
  'apps/server/src/commands/{make,serve}.test.ts',
  'apps/server/src/{jobs/jobs,providers/openStudio,providers/remoteJobs}.test.ts',
  'packages/{engine/src/depth/weights,media/src/ffmpeg/startTool}.test.ts'
]

const patience = { testTimeout: 180_000, hookTimeout: 180_000 }
/** One process serves many files, so the networks or the database load once. */
const shared = { ...patience, exclude: ISOLATED, isolate: false }

export default defineConfig({
  test: {
    projects: [
      { test: { ...shared, name: 'packages', include: PACKAGES } },
      { test: { ...shared, name: 'server', include: SERVER } },
      { test: { ...patience, name: 'isolated', include: ISOLATED } }
    ]
  }
})

import { defineConfig } from 'vitest/config'

const ALL = ['{packages/*,apps/server}/src/**/*.test.ts', 'scripts/*.test.ts']

/** These replace a module, change the environment, or share fixtures through a module. */
const ISOLATED = [
  'apps/server/src/pipeline/**/*.test.ts',
  'apps/server/src/commands/{make,serve}.test.ts',
  'apps/server/src/{jobs/jobs,providers/openStudio,providers/remoteJobs}.test.ts',
  'packages/{engine/src/depth/weights,media/src/ffmpeg/startTool}.test.ts'
]

const patience = { testTimeout: 180_000, hookTimeout: 180_000 }

export default defineConfig({
  test: {
    projects: [
      // One process serves many files, so the networks and the database load once.
      { test: { ...patience, name: 'shared', include: ALL, exclude: ISOLATED, isolate: false } },
      { test: { ...patience, name: 'isolated', include: ISOLATED } }
    ]
  }
})

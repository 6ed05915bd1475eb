import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.test.ts'],
    // The acceptance checks also run under jest, so they use the globals that both provide.
    globals: true,
    fileParallelism: false,
    testTimeout: 300_000,
    hookTimeout: 120_000
  }
})

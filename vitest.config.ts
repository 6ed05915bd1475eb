import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server}/src/**/*.test.ts', 'scripts/*.test.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000
  }
})

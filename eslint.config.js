import expo from 'eslint-config-expo/flat.js'
import prettier from 'eslint-config-prettier'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescript from 'typescript-eslint'

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'apps/mobile/test/**', 'e2e/**']

/** Imports point one way: apps to packages, packages to `domain`. */
function mayImport(folder, allowed, { node }) {
  const patterns = [
    { group: ['@photovideo/*', ...allowed.map((name) => `!@photovideo/${name}`)] },
    { group: ['**/apps/**', '**/packages/**'], message: 'Import a workspace by its name.' },
    ...(node ? [] : [{ group: ['node:*'], message: 'This code also runs on phones.' }])
  ]
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] }
  }
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', '.data', 'apps/mobile/{ios,android}']),
  { files: ['apps/mobile/**/*.{js,ts,tsx}'], extends: [expo] },
  { ignores: ['apps/mobile/**'], extends: [typescript.configs.recommended] },
  {
    // tsc checks imports already, and these rules take minutes to do it again.
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates'
      ].map((rule) => [`import/${rule}`, 'off'])
    )
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }]
    }
  },
  mayImport('packages/domain/src', [], { node: false }),
  mayImport('packages/client/src', ['domain'], { node: false }),
  mayImport('packages/media/src', ['domain'], { node: true }),
  mayImport('packages/engine/src', ['domain', 'media'], { node: true }),
  mayImport('apps/server/src', ['domain', 'media', 'engine'], { node: true }),
  mayImport('apps/mobile/{app,src}', ['domain', 'client'], { node: false }),
  prettier
)

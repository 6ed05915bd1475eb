import { readFileSync } from 'node:fs'
import { expect, it } from 'vitest'

const dependenciesOf = (folder) =>
  Object.entries(JSON.parse(readFileSync(`${folder}/package.json`, 'utf8')).dependencies)

// An installed tarball has no workspaces, so the root must name every library that they use.
it("the root depends on exactly the libraries of the server's workspaces", () => {
  const used = ['apps/server', 'packages/domain', 'packages/media', 'packages/engine']
    .flatMap(dependenciesOf)
    .filter(([name]) => !name.startsWith('@photovideo/'))
    .map((entry) => entry.join('@'))
    // The package carries the runtime itself: see carryOnnxRuntime.ts.
    .map((entry) => entry.replace('onnxruntime-node', 'onnxruntime-common'))
  expect(new Set(dependenciesOf('.').map((entry) => entry.join('@')))).toEqual(new Set(used))
})

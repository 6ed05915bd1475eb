import { cp } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { ROOT } from './commands'

const LEFT_OUT = ['win32', 'script', 'lib']

/**
 * Puts onnxruntime-node's CPU build inside the package. As a dependency, its install script would
 * fetch CUDA libraries that we never load, and fail the whole install where it cannot reach them.
 */
export function carryOnnxRuntime(): Promise<void> {
  const from = join(ROOT, 'node_modules/onnxruntime-node')
  return cp(from, join(ROOT, 'dist/node_modules/onnxruntime-node'), {
    recursive: true,
    filter: (path) => !LEFT_OUT.includes(basename(path))
  })
}

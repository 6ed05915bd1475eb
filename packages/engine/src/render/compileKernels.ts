import { execFile } from 'node:child_process'
import { createHash, randomUUID } from 'node:crypto'
import { mkdir, mkdtemp, readFile, readdir, rename, rm, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import envPaths from 'env-paths'

const SOURCE = dirname(fileURLToPath(new URL('../../assembly/index.ts', import.meta.url)))

async function cachePath(): Promise<string> {
  const hash = createHash('sha256')
  for (const name of (await readdir(SOURCE)).sort()) hash.update(await readFile(join(SOURCE, name)))
  const name = `kernels-${hash.digest('hex').slice(0, 16)}.wasm`
  return join(envPaths('photovideo', { suffix: '' }).cache, name)
}

async function compile(): Promise<Uint8Array> {
  const compiler = createRequire(import.meta.url).resolve('assemblyscript/bin/asc.js')
  const folder = await mkdtemp(join(tmpdir(), 'photovideo-'))
  const output = join(folder, 'kernels.wasm')
  try {
    await promisify(execFile)(process.execPath, [compiler, '--outFile', output], { cwd: SOURCE })
    return await readFile(output)
  } finally {
    await rm(folder, { recursive: true, force: true })
  }
}

async function keep(binary: Uint8Array, path: string): Promise<void> {
  const partial = `${path}.${randomUUID()}.part`
  await mkdir(dirname(path), { recursive: true })
  await writeFile(partial, binary)
  await rename(partial, path)
}

async function loadOrCompile(): Promise<WebAssembly.Module> {
  const path = await cachePath()
  const cached = await readFile(path)
    .then((binary) => WebAssembly.compile(binary))
    .catch(() => null)
  if (cached) return cached
  const binary = await compile()
  // A cache that cannot be written only costs the next process a few seconds.
  await keep(binary, path).catch(() => {})
  return WebAssembly.compile(binary)
}

let compiled: Promise<WebAssembly.Module> | undefined

/** Builds the kernels from their source, once for each version of it on each machine. */
export function compileKernels(): Promise<WebAssembly.Module> {
  return (compiled ??= loadOrCompile().catch((error: unknown) => {
    compiled = undefined
    throw error
  }))
}

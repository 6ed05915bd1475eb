import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import { compileFunction } from 'node:vm'
import { keepOutputs } from './keepOutputs'

/** Takes a square of RGB values and gives each output by its length, which tells them apart. */
export type SquareModel = (input: Float32Array<ArrayBuffer>) => Promise<Map<number, Float32Array>>

type LiteRt = typeof import('@litertjs/core')

const requireHere = createRequire(import.meta.url)
let runtime: Promise<LiteRt> | undefined

/** LiteRT.js expects a browser's worker, and this thread is made to look like one. */
async function startRuntime(): Promise<LiteRt> {
  const silent = (): void => {}
  function importScripts(path: string): void {
    const module = { exports: {} }
    const names = ['module', 'exports', 'require', '__dirname', '__filename']
    const loader = compileFunction(readFileSync(path, 'utf8'), names)
    loader(module, module.exports, requireHere, dirname(path), path)
    const Module = { print: silent, printErr: silent }
    Object.assign(globalThis, { ModuleFactory: module.exports, Module })
  }
  Object.assign(globalThis, { self: globalThis, importScripts })
  const liteRt = await import('@litertjs/core')
  // It looks for a GPU whatever it is asked to run on, and warns that there is none.
  const { warn } = console
  console.warn = silent
  await liteRt
    .loadLiteRt(join(dirname(requireHere.resolve('@litertjs/core')), '../wasm/'))
    .finally(() => (console.warn = warn))
  return liteRt
}

function readModel(file: string, outputLengths: readonly number[]): Uint8Array {
  const model = readFileSync(requireHere.resolve(`@mediapipe/pose/${file}`))
  keepOutputs(model, outputLengths)
  return new Uint8Array(model)
}

/** One of @mediapipe/pose's models, loaded at its first use. Only for worker threads. */
export function poseModel(
  file: string,
  side: number,
  outputLengths: readonly number[]
): SquareModel {
  let compiled: ReturnType<LiteRt['loadAndCompile']> | undefined
  return async (input) => {
    const { loadAndCompile, Tensor } = await (runtime ??= startRuntime())
    compiled ??= loadAndCompile(readModel(file, outputLengths), { accelerator: 'wasm' })
    const tensor = new Tensor(input, [1, side, side, 3])
    const outputs = await (await compiled).run([tensor])
    const values = outputs.map((output) => output.toTypedArray() as Float32Array)
    for (const used of [tensor, ...outputs]) used.delete()
    return new Map(values.map((value) => [value.length, value]))
  }
}

export function sigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit))
}

import { fileURLToPath } from 'node:url'
import type { Mode } from '@photovideo/domain'
import { openFrame, probeVideo } from '@photovideo/media'
import sharp from 'sharp'
import { describe, expect, it, onTestFinished } from 'vitest'
import { openConfiguredProviders } from '../openConfiguredProviders'
import { HANDOVER } from '../provider'
import { Endpoint } from '../remote/endpoint'
import { eventually, useFixtures } from '../testing/remoteRig'
import { shippedModels } from '../testing/shippedModels'
import { choicesOf } from './checkWorkflows'
import { ComfyApi, type NodeInfo } from './comfyApi'
import { linkedNode, slotsIn, type Graph } from './workflow'

// These need a ComfyUI of your own and no weights: COMFYUI_URL=http://127.0.0.1:8188
const url = process.env.COMFYUI_URL
const fixtures = useFixtures()

/** Newer than ComfyUI 0.3.64, the oldest release that this suite supports. */
const RECENT_NODES = [
  ...['BerniniConditioning', 'WanAnimate2ToVideo', 'ManualSigmas', 'LTXAVTextEncoderLoader'],
  ...['LTXVAudioVAELoader', 'LTXVAudioVAEDecode', 'LTXVEmptyLatentAudio'],
  ...['LTXVConcatAVLatent', 'LTXVSeparateAVLatent']
]

function node(class_type: string, inputs: object) {
  return { class_type, inputs }
}

const WORDS = { words: node('PrimitiveString', { value: '{{prompt}}' }) }
const SIZE = { width: '{{width}}', height: '{{height}}' }
const fit = (image: unknown) =>
  node('ImageScale', { image, ...SIZE, upscale_method: 'area', crop: 'center' })

function saveVideo(images: unknown) {
  return {
    video: node('CreateVideo', { images, fps: '{{fps}}' }),
    save: node('SaveVideo', {
      video: ['video', 0],
      filename_prefix: '',
      format: 'auto',
      codec: 'auto'
    })
  }
}

/** Takes a few seconds, in steps between which ComfyUI can be interrupted. */
const SLOW = {
  ...WORDS,
  first: node('LoadImage', { image: '{{image}}' }),
  fitted: fit(['first', 0]),
  frames: node('RepeatImageBatch', { image: ['fitted', 0], amount: '{{frames}}' }),
  ...Object.fromEntries(
    Array.from({ length: 30 }, (_, step) => [
      `blur${step + 1}`,
      node('ImageBlur', { image: [step ? `blur${step}` : 'frames', 0], blur_radius: 5, sigma: 1 })
    ])
  ),
  ...saveVideo(['blur30', 0])
}

const EXPORTED = {
  file: fileURLToPath(new URL('../../../../../examples/own-workflow.json', import.meta.url)),
  bind: {
    image: '1.image',
    width: '2.width',
    height: '2.height',
    frames: '3.amount',
    prompt: '6.value'
  }
}

async function open(...models: object[]) {
  const providers = [{ id: 'real', protocol: 'comfyui', url, models }]
  const configured = await openConfiguredProviders(fixtures.write(JSON.stringify({ providers })))
  const provider = configured.providers[0]!
  onTestFinished(() => provider.close())
  return provider
}

function modelOf(mode: Mode, workflow: object) {
  const clip = { fps: 16, minFrames: 17, maxFrames: 81 }
  const prices = { costPerSecond: 1, imageCost: 1 }
  return { id: 'remote', label: 'Real', modes: [mode], ...prices, clip, workflows: [workflow] }
}

function faultsOf(graph: Graph, infos: Map<string, NodeInfo | undefined>) {
  return Object.values(graph).flatMap(({ class_type, inputs }) => {
    const info = infos.get(class_type)
    if (!info) return RECENT_NODES.includes(class_type) ? [] : [`${class_type} is missing`]
    const specs = { ...info.input.required, ...info.input.optional }
    const unset = Object.keys(info.input.required).filter((name) => !(name in inputs))
    const wrong = Object.entries(inputs).filter(([name, value]) => {
      const spec = specs[name.split('.')[0]!]
      if (!spec) return true
      if (String(spec[0]).startsWith('COMFY_')) return false
      const source = linkedNode(value)
      if (source) {
        const outputs = infos.get(graph[source]!.class_type)?.output
        return outputs && outputs[(value as [string, number])[1]] !== spec[0]
      }
      if (slotsIn(value).length > 0 || /\.(safetensors|pth)$/.test(String(value))) return false
      const { min = -Infinity, max = Infinity } = (spec[1] ?? {}) as Record<string, number>
      return (
        choicesOf(spec)?.includes(value) === false || Number(value) < min || Number(value) > max
      )
    })
    return [...unset, ...wrong.map(([name]) => name)].map((name) => `${class_type}.${name}`)
  })
}

describe.runIf(url)('a real ComfyUI', () => {
  const api = new ComfyApi(new Endpoint(url!, undefined), new AbortController().signal)

  async function storedBytes(id: string | null, type: string, filename: string) {
    const query = new URLSearchParams({ type, filename, subfolder: `photovideo/${id}` })
    const response = await fetch(`${url}/view?${query}`)
    return response.ok ? (await response.arrayBuffer()).byteLength : undefined
  }

  async function startSlowClip() {
    const provider = await open(modelOf('photoToVideo', { graph: SLOW }))
    const [request, context] = [await fixtures.request({ frames: 81 }), fixtures.context()]
    const outcome = provider.generate(request, context).catch((error: unknown) => error)
    const id = await eventually(async () => (await context.memo.read()) ?? expect.fail('No id'))
    await eventually(async () => expect((await api.stateOf(id)).is).toBe('running'))
    return { provider, request, context, outcome, id }
  }

  it('turns a photo into a video with an exported workflow, and keeps nothing', async () => {
    const provider = await open(modelOf('photoToVideo', EXPORTED))
    expect(provider.offers()[0]!.model.disabledReason).toBeUndefined()
    const [request, context] = [await fixtures.request(), fixtures.context()]
    await provider.generate(request, context)

    expect(await probeVideo(request.outputPath)).toMatchObject({
      ...request.size,
      frames: 17,
      fps: 16
    })
    const frame = await openFrame(request.outputPath, { size: request.size })
    const { channels } = await sharp(await frame.png().toBuffer()).stats()
    expect(Math.abs(channels[1]!.mean - 200)).toBeLessThan(4)

    await provider.close()
    const id = await context.memo.read()
    expect(await api.stateOf(id!)).toEqual({ is: 'unknown' })
    expect(await storedBytes(id, 'input', 'image.png')).toBe(0)
    expect(await storedBytes(id, 'output', 'result_00001_.mp4')).toBe(0)
  })

  it('takes a video in', async () => {
    const graph = {
      file: node('LoadVideo', { file: '{{video}}' }),
      frames: node('GetVideoComponents', { video: ['file', 0] }),
      fitted: fit(['frames', 0]),
      ...saveVideo(['fitted', 0])
    }
    const path = fixtures.write(
      await fixtures.render({ width: 64, height: 48, frames: 17, fps: 16 }),
      '.mp4'
    )
    const inputs = [{ ...(await fixtures.picture('sourceVideo')), kind: 'video' as const, path }]
    const request = await fixtures.request({ mode: 'upscale', inputs })
    await (await open(modelOf('upscale', { graph }))).generate(request, fixtures.context())
    expect(await probeVideo(request.outputPath)).toMatchObject({ ...request.size, frames: 17 })
  })

  it('reports progress, and stops a running prompt when the job is deleted', async () => {
    const { context, outcome, id } = await startSlowClip()
    await eventually(() => expect(context.progress.length).toBeGreaterThan(4))
    const deleted = new Error('Deleted')
    context.abort(deleted)
    expect(await outcome).toBe(deleted)
    await eventually(async () => expect(await storedBytes(id, 'input', 'image.png')).toBe(0))
    expect(await api.stateOf(id)).toEqual({ is: 'unknown' })
    expect(await storedBytes(id, 'output', 'result_00001_.mp4')).toBeUndefined()
  })

  it('hands a running prompt to the next worker, and runs it once', async () => {
    const { provider, request, context, outcome, id } = await startSlowClip()
    context.abort(HANDOVER)
    expect(await outcome).toBe(HANDOVER)
    await provider.generate(request, fixtures.context(context.memo))
    expect((await probeVideo(request.outputPath)).frames).toBe(81)
    await provider.close()
    expect(await api.stateOf(id)).toEqual({ is: 'unknown' })
    expect(await storedBytes(id, 'output', 'result_00002_.mp4')).toBeUndefined()
  })

  it('names the node that failed', async () => {
    const provider = await open(modelOf('photoToVideo', EXPORTED))
    const inputs = [{ ...(await fixtures.picture('image')), path: fixtures.write('text', '.png') }]
    const making = provider.generate(await fixtures.request({ inputs }), fixtures.context())
    await expect(making).rejects.toThrow('failed in LoadImage')
  })

  it('disables a model whose weights are missing, and names them', async () => {
    const weights = { 'RealESRGAN_x2plus.pth': 'absent.pth' }
    const { model } = (await open({ use: 'real-esrgan', weights })).offers()[0]!
    expect(model).toMatchObject({
      enabled: false,
      disabledReason: expect.stringContaining('absent.pth')
    })
  })

  it.each(shippedModels())(
    'knows the nodes, inputs and links of $offer.model.id',
    async ({ workflows }) => {
      const types = workflows.flatMap((graph) =>
        Object.values(graph).map((each) => each.class_type)
      )
      const infos = new Map<string, NodeInfo | undefined>()
      for (const type of new Set(types)) infos.set(type, await api.nodeInfo(type))
      expect(workflows.flatMap((graph) => faultsOf(graph, infos))).toEqual([])
    }
  )
})

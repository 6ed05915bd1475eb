import { copyFileSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { MODES, modelSchema } from '@photovideo/domain'
import { describe, expect, it } from 'vitest'
import { parse } from 'yaml'
import { useFixtures } from '../testing/remoteRig'
import { readModelsFile } from './readModelsFile'

const fixtures = useFixtures()

function example(name: string) {
  return fileURLToPath(new URL(`../../../../../examples/${name}`, import.meta.url))
}

function modelsIn(path: string) {
  return readModelsFile(path).flatMap((provider) => provider.models)
}

function faultOf(contents: string | Buffer) {
  const path = fixtures.write(contents)
  try {
    readModelsFile(path)
  } catch (error) {
    return (error as Error).message.replaceAll(path, 'FILE')
  }
  throw new Error('The file was accepted.')
}

const COMFY =
  'providers:\n  - id: gpu\n    protocol: comfyui\n    url: http://127.0.0.1:1\n    models:\n'
const OWN = readFileSync(example('own-workflow.yaml'), 'utf8')
const OPENAI = readFileSync(example('openai-style.yaml'), 'utf8')
copyFileSync(example('own-workflow.json'), join(fixtures.folder, 'own-workflow.json'))

describe('the examples', () => {
  it('offer all ten modes on ComfyUI, and leave the restricted model out', () => {
    const models = modelsIn(example('comfyui.yaml')).map(({ offer }) =>
      modelSchema.parse(offer.model)
    )
    expect(new Set(models.flatMap((model) => model.modes))).toEqual(new Set(MODES))
    expect(models.some((model) => model.nativeAudio)).toBe(false)
    expect(models.every((model) => model.sendsMediaElsewhere)).toBe(true)
  })

  it('offer a fast model with sound to those who opt in', () => {
    expect(modelsIn(fixtures.write(`${COMFY}      - use: ltx-2`))[0]!.offer.model).toMatchObject({
      modes: ['photoToVideo', 'textToVideo', 'transition'],
      nativeAudio: true,
      nativeResolution: '720p'
    })
  })

  it('bind an exported workflow without editing it', () => {
    const [graph] = modelsIn(example('own-workflow.yaml'))[0]!.workflows
    expect(graph!['1']!.inputs.image).toBe('{{image}}')
    expect(graph!['3']!.inputs).toEqual({ image: ['2', 0], amount: '{{frames}}' })
  })

  it('give a model with fixed sizes its largest as the limit', () => {
    const { clips } = modelsIn(example('openai-style.yaml'))[2]!.offer
    expect(clips).toMatchObject({ maxPixels: 1536 * 1024, maxReferences: 10 })
  })
})

describe('a model', () => {
  it('is offered only as long as it can really be made', () => {
    const { model } = modelsIn(fixtures.write(`${COMFY}      - use: bernini-r`))[0]!.offer
    // Fusion cannot start from a frame, so it cannot be chained; an edit is made in stretches.
    expect(model.limits).toEqual({
      fusion: { maxSeconds: 5, unchained: true, directReferences: 8 }
    })
    expect(model.maxSeconds).toBe(60)
  })

  it("keeps the shipped settings that the operator's entry does not replace", () => {
    const entry = `      - use: wan-2.2-5b
        costPerSecond: 9
        clip: { maxSize: 832 x 480 }
        weights: { wan2.2_ti2v_5B_fp16.safetensors: mine.safetensors }`
    const { offer, workflows } = modelsIn(fixtures.write(COMFY + entry))[0]!
    expect(offer.model).toMatchObject({
      id: 'wan-2.2-5b',
      costPerSecond: 9,
      nativeResolution: '480p'
    })
    expect(offer.clips).toMatchObject({ fps: 24, maxFrames: 121, maxPixels: 832 * 480 })
    expect(workflows[0]!.model!.inputs.unet_name).toBe('mine.safetensors')
  })
})

describe('the same file, saved another way', () => {
  it.each([
    ['with a byte-order mark and CRLF', `\ufeff${OPENAI.replaceAll('\n', '\r\n')}`],
    ['with no-break spaces', OPENAI.replaceAll(': ', ':\u00a0')],
    ['as JSON with tabs', JSON.stringify(parse(OPENAI), null, '\t')],
    ['with /v1/ on each address', OPENAI.replace(/(url: \S+)/g, '$1/v1/')]
  ])('reads the same %s', (_, contents) => {
    expect(readModelsFile(fixtures.write(contents))).toEqual(
      readModelsFile(example('openai-style.yaml'))
    )
  })
})

describe('a mistake names its place and the fix', () => {
  const model = 'providers[0].models[0]'
  it.each([
    ['', 'FILE:1: providers is missing. Give a list.'],
    ['providers:\n\t- id: gpu', 'FILE:2: this is not valid YAML or JSON. Tabs are not allowed'],
    [Buffer.from('\ufeffproviders: []', 'utf16le'), 'Save it again as UTF-8.'],
    ['version: 2\nproviders: []', 'FILE:1: version must be 1'],
    [COMFY.replace('comfyui', 'comfy'), 'FILE:3: providers[0].protocol must be comfyui or openai.'],
    [OWN.replace('http://', ''), 'FILE:7: providers[0].url must be an address such as http://'],
    [`${COMFY}      - use: wan`, `FILE:6: ${model}.use must be one of: ace-step, bernini-r,`],
    [`${COMFY}      - use: wan-2.2\n        cost: 2`, `FILE:7: ${model}.cost is not a setting.`],
    [`${COMFY}      - use: wan-2.2\n        costPerSecond: 1.5`, 'must be a whole number.'],
    [`${COMFY}      - use: wan-2.2\n        id: depth-camera`, '"depth-camera", which is taken.'],
    [
      `${COMFY}      - use: wan-2.2\n        weights: { a.pth: b.pth }`,
      'is in none of the workflows'
    ],
    [
      `${COMFY}      - use: wan-2.2\n        clip: { maxFrames: 80 }`,
      'a multiple of frameStep (4)'
    ],
    [
      OWN.replace('[photoToVideo]', '[photo]'),
      `FILE:12: ${model}.modes[0] must be one of: photoTo`
    ],
    [OWN.replace('[photoToVideo]', '[transition]'), 'so a workflow must bind lastFrame as well.'],
    [OWN.replace('[photoToVideo]', '[photoToVideo, audio]'), 'Give it a model of its own.'],
    [OWN.replace('costPerSecond: 0', ''), `${model}.costPerSecond is missing. Give the credits`],
    [OWN.replace('prompt: 6.value', ''), 'so a workflow must bind prompt as well.'],
    [OWN.replace('1.image', '9.image'), "names the node 9. The workflow's nodes are: 1, 2, 3"],
    [OWN.replace('3.amount', '3.length'), 'names the input length. RepeatImageBatch has: image,'],
    [OWN.replace('1.image', '2.image'), 'Bind a file to the node that loads it.'],
    [OWN.replace('fps: 4.fps', 'rate: 4.fps'), 'bind.rate is not something that we fill in.'],
    [OWN.replace('own-workflow.json', 'gone.json'), 'gone.json: there is no such file.'],
    [
      OWN.replace('own-workflow.json', fixtures.write('{"nodes": [], "links": []}')),
      'Export (API)'
    ],
    [OPENAI.replace('[editImage]', '[audio]'), 'may hold only these with the standard dialect']
  ])('mistake %#', (contents, expected) => expect(faultOf(contents)).toContain(expected))

  it.each([
    ['keyVariable: GATEWAY_KEY', 'keyVariable: sk-pasted-secret'],
    ['keyVariable: GATEWAY_KEY', 'apiKey: sk-pasted-secret'],
    ['keyVariable: GATEWAY_KEY', 'keyVariable: "sk-pasted-secret'],
    ['http://127.0.0.1:4000', 'http://me:sk-pasted-secret@127.0.0.1:4000']
  ])('and never repeats a key pasted in place of %s', (line, mistake) => {
    expect(faultOf(OPENAI.replace(line, mistake))).not.toContain('pasted-secret')
  })
})

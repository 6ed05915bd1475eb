import { describe, expect, it } from 'vitest'
import { shippedModels } from '../testing/shippedModels'
import { SLOTS_NEEDED } from '../remote/slots'
import {
  chooseWorkflow,
  fillWorkflow,
  linkedNode,
  slotsOf,
  VALUE_SLOTS,
  type Graph
} from './workflow'

const GRAPH: Graph = {
  load: { class_type: 'LoadImage', inputs: { image: '{{image}}' } },
  fit: { class_type: 'ImageScale', inputs: { image: ['load', 0], width: '{{width}}' } },
  text: { class_type: 'CLIPTextEncode', inputs: { text: 'A film of {{prompt}}' } },
  draw: { class_type: 'Draw', inputs: { start: ['fit', 0], text: ['text', 0] } },
  save: { class_type: 'SaveVideo', inputs: { video: ['draw', 0], filename_prefix: 'mine' } }
}

describe('filling a workflow', () => {
  it('keeps a prompt as text, whatever it holds', () => {
    const prompt = '"}, {{image}} $& \\ ["load", 0]'
    const graph = fillWorkflow(GRAPH, { prompt, image: 'a.png', width: 64 }, 'job/result')
    expect(graph.text!.inputs.text).toBe(`A film of ${prompt}`)
    expect(graph.fit!.inputs.width).toBe(64)
    expect(graph.save!.inputs.filename_prefix).toBe('job/result')
  })

  it('leaves out the loader of an absent file, and the nodes that only it feeds', () => {
    const graph = fillWorkflow(GRAPH, { prompt: 'a cat', width: 64 }, 'result')
    expect(Object.keys(graph)).toEqual(['text', 'draw', 'save'])
    expect(graph.draw!.inputs).toEqual({ text: ['text', 0] })
  })
})

describe('a shipped workflow', () => {
  const cases = shippedModels().flatMap(({ offer: { model }, workflows }) =>
    model.modes.map((mode) => ({ id: model.id, mode, workflows }))
  )

  it.each(cases)('$id, $mode: leads every node to the saved result', ({ mode, workflows }) => {
    const slots = [...VALUE_SLOTS, ...SLOTS_NEEDED[mode]]
    const values = Object.fromEntries(slots.map((slot) => [slot, slot]))
    const graph = fillWorkflow(chooseWorkflow(workflows, SLOTS_NEEDED[mode])!, values, 'result')
    const reached = new Set(['save'])
    for (const id of reached) {
      for (const value of Object.values(graph[id]!.inputs)) reached.add(linkedNode(value) ?? id)
    }
    expect([...reached].sort()).toEqual(Object.keys(graph).sort())
    expect(slotsOf(graph)).toEqual([])
    const used = Object.values(graph).flatMap(({ inputs }) => Object.values(inputs))
    expect(used).toEqual(expect.arrayContaining(SLOTS_NEEDED[mode]))
  })
})

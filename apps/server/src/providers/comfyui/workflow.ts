import { z } from 'zod'
import { isFileSlot, type FileSlot } from '../remote/slots'

/** ComfyUI's API format. An input is a value, or a link: a node's id and one of its outputs. */
export const graphSchema = z.record(
  z.string(),
  z.object({ class_type: z.string(), inputs: z.record(z.string(), z.unknown()) })
)
export type Graph = z.infer<typeof graphSchema>

export const VALUE_SLOTS = ['prompt', 'seed', 'width', 'height', 'frames', 'fps', 'seconds']

const PLACEHOLDER = /\{\{(\w+)\}\}/g

export function slotsIn(value: unknown): string[] {
  return typeof value === 'string' ? [...value.matchAll(PLACEHOLDER)].map(([, name]) => name!) : []
}

export function linkedNode(value: unknown): string | undefined {
  return Array.isArray(value) && typeof value[0] === 'string' ? value[0] : undefined
}

export function slotsOf(graph: Graph): string[] {
  const values = Object.values(graph).flatMap((node) => Object.values(node.inputs))
  return [...new Set(values.flatMap(slotsIn))]
}

/** Of the workflows that take all these files, the one that leaves the fewest slots empty. */
export function chooseWorkflow(graphs: Graph[], files: FileSlot[]): Graph | undefined {
  return graphs
    .map((graph) => ({ graph, slots: slotsOf(graph).filter(isFileSlot) }))
    .filter(({ slots }) => files.every((file) => slots.includes(file)))
    .sort((a, b) => a.slots.length - b.slots.length)[0]?.graph
}

/** Removes a node and its links, and with it each node that has no other source. */
function removeNode(graph: Graph, id: string): void {
  delete graph[id]
  for (const [otherId, { inputs }] of Object.entries(graph)) {
    const lost = Object.keys(inputs).filter((name) => linkedNode(inputs[name]) === id)
    for (const name of lost) delete inputs[name]
    if (lost.length > 0 && !Object.values(inputs).some(linkedNode)) removeNode(graph, otherId)
  }
}

/**
 * Values replace placeholders in one pass over the parsed graph, so a prompt stays text whatever it
 * holds. A loader whose file this order lacks is left out.
 */
export function fillWorkflow(
  template: Graph,
  values: Record<string, string | number>,
  outputPrefix: string
): Graph {
  const graph = structuredClone(template)
  for (const [id, { inputs }] of Object.entries(graph)) {
    const slots = Object.values(inputs).flatMap(slotsIn)
    if (slots.some((slot) => !(slot in values))) removeNode(graph, id)
  }
  for (const { inputs } of Object.values(graph)) {
    for (const [name, value] of Object.entries(inputs)) {
      const [slot] = slotsIn(value)
      if (!slot) continue
      inputs[name] =
        value === `{{${slot}}}`
          ? values[slot]
          : (value as string).replace(PLACEHOLDER, (_, each: string) => String(values[each]))
    }
    if ('filename_prefix' in inputs) inputs.filename_prefix = outputPrefix
  }
  return graph
}

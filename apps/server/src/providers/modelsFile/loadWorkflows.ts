import { resolve } from 'node:path'
import { graphSchema, linkedNode, slotsOf, VALUE_SLOTS, type Graph } from '../comfyui/workflow'
import { isFileSlot } from '../remote/slots'
import { readDocument, type Place } from './document'
import type { ComfySettings, WorkflowSettings } from './schema'

export type Report = (place: Place, message: string) => void

const SLOT_NAMES = [...VALUE_SLOTS, 'image', 'lastFrame', 'character', 'video', 'reference1'].join(
  ', '
)

function readGraph(path: string, report: Report): Graph | undefined {
  try {
    const graph = graphSchema.safeParse(readDocument(path).value).data
    if (graph) return graph
    report(['file'], 'is not in the API format. In ComfyUI, save it with File > Export (API).')
  } catch (error) {
    report(['file'], `cannot be used. ${(error as Error).message}`)
  }
  return undefined
}

/** Writes a placeholder into each bound input, so that an exported file needs no editing. */
function bindInputs(graph: Graph, bind: WorkflowSettings['bind'], report: Report): void {
  for (const [slot, targets] of Object.entries(bind)) {
    for (const target of targets) {
      const nodeId = target.slice(0, target.indexOf('.'))
      const input = target.slice(nodeId.length + 1)
      const node = Object.hasOwn(graph, nodeId) ? graph[nodeId] : undefined
      if (!node) {
        const ids = Object.keys(graph).join(', ')
        report(['bind', slot], `names the node ${nodeId}. The workflow's nodes are: ${ids}.`)
      } else if (!Object.hasOwn(node.inputs, input)) {
        const names = Object.keys(node.inputs).join(', ')
        report(['bind', slot], `names the input ${input}. ${node.class_type} has: ${names}.`)
      } else if (isFileSlot(slot) && linkedNode(node.inputs[input])) {
        report(['bind', slot], 'names a link. Bind a file to the node that loads it.')
      } else node.inputs[input] = `{{${slot}}}`
    }
  }
}

function checkGraph(graph: Graph, report: Report): void {
  for (const slot of slotsOf(graph)) {
    if (VALUE_SLOTS.includes(slot) || isFileSlot(slot)) continue
    report(['bind', slot], `is not something that we fill in. Use: ${SLOT_NAMES}, and so on.`)
  }
  if (!Object.values(graph).some(({ inputs }) => 'filename_prefix' in inputs)) {
    report([], 'saves nothing. End it with SaveVideo, SaveImage or SaveAudio.')
  }
}

function swapWeights(graphs: Graph[], weights: Record<string, string>, report: Report): void {
  const allInputs = graphs.flatMap((graph) => Object.values(graph).map((node) => node.inputs))
  for (const [name, replacement] of Object.entries(weights)) {
    const uses = allInputs.flatMap((inputs) =>
      Object.keys(inputs).flatMap((key) => (inputs[key] === name ? { inputs, key } : []))
    )
    if (uses.length === 0) report(['weights', name], 'is in none of the workflows. Check the name.')
    for (const { inputs, key } of uses) inputs[key] = replacement
  }
}

/** A model's graphs, ready to fill in. Files are found from the models file's `folder`. */
export function loadWorkflows(
  model: ComfySettings['models'][number],
  folder: string,
  report: Report
): Graph[] {
  const graphs = model.workflows.flatMap(({ file, graph: inline, bind }, index) => {
    const reportHere: Report = (place, message) => report(['workflows', index, ...place], message)
    const graph = inline ?? readGraph(resolve(folder, file!), reportHere)
    if (!graph) return []
    bindInputs(graph, bind, reportHere)
    checkGraph(graph, reportHere)
    return [graph]
  })
  swapWeights(graphs, model.weights, report)
  return graphs
}

import { z } from 'zod'
import type { NodeInfo } from './comfyApi'
import { linkedNode, slotsIn, type Graph } from './workflow'

const choices = z.array(z.unknown())
const settings = z.record(z.string(), z.unknown())

/** The values that a list input takes, in the older notation or the newer; else undefined. */
export function choicesOf([type, rest]: unknown[]): unknown[] | undefined {
  const options = settings.safeParse(rest).data ?? {}
  // A loader of uploads lists only the top folder, but takes any path.
  if (Object.keys(options).some((name) => name.endsWith('_upload'))) return undefined
  return choices.safeParse(type === 'COMBO' ? options.options : type).data
}

function list(names: Set<string>): string {
  return [...names].join(', ')
}

/** Why this ComfyUI cannot run these workflows, and the fix; or undefined. */
export function checkWorkflows(
  graphs: Graph[],
  nodeInfo: Map<string, NodeInfo | undefined>
): string | undefined {
  const missingNodes = new Set<string>()
  const missingFiles = new Set<string>()
  const unsetInputs = new Set<string>()
  for (const { class_type, inputs } of graphs.flatMap((graph) => Object.values(graph))) {
    const info = nodeInfo.get(class_type)
    if (!info) {
      missingNodes.add(class_type)
      continue
    }
    const { required, optional } = info.input
    for (const [name, spec] of Object.entries({ ...required, ...optional })) {
      const value = inputs[name]
      if (value === undefined) {
        // Inputs of the COMFY_ types stand for groups, which a graph sets by other names.
        const isGroup = String(spec[0]).startsWith('COMFY_')
        if (name in required && !isGroup) unsetInputs.add(`${class_type}.${name}`)
      } else if (!linkedNode(value) && slotsIn(value).length === 0) {
        if (choicesOf(spec)?.includes(value) === false) missingFiles.add(String(value))
      }
    }
  }
  if (missingNodes.size > 0) {
    return `Its ComfyUI lacks the nodes ${list(missingNodes)}. Update ComfyUI or install them.`
  }
  if (missingFiles.size > 0) {
    return `Its ComfyUI lacks ${list(missingFiles)}. Add the weights to ComfyUI's models folder.`
  }
  if (unsetInputs.size > 0) {
    return `Its workflow does not set ${list(unsetInputs)}. Export it again from this ComfyUI.`
  }
  return undefined
}

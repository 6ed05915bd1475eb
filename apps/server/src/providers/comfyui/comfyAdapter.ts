import type { Adapter } from '../remote/adapter'
import type { Endpoint } from '../remote/endpoint'
import { cannotContinue } from '../remote/failures'
import { filesBySlot } from '../remote/slots'
import { checkWorkflows } from './checkWorkflows'
import { ComfyApi } from './comfyApi'
import { runPrompt } from './runPrompt'
import { chooseWorkflow, type Graph } from './workflow'

export function comfyAdapter(
  endpoint: Endpoint,
  models: { id: string; workflows: Graph[] }[]
): Adapter {
  const nodes = models.flatMap((model) => model.workflows.flatMap((graph) => Object.values(graph)))
  const classTypes = [...new Set(nodes.map((node) => node.class_type))]

  return {
    async findFaults(signal) {
      const api = new ComfyApi(endpoint, signal)
      const answers = classTypes.map(async (type) => [type, await api.nodeInfo(type)] as const)
      const nodeInfo = new Map(await Promise.all(answers))
      return new Map(models.map(({ id, workflows }) => [id, checkWorkflows(workflows, nodeInfo)]))
    },

    async generate(request, context) {
      const workflows = models.find((model) => model.id === request.modelId)?.workflows ?? []
      const workflow = chooseWorkflow(workflows, [...filesBySlot(request).keys()])
      if (!workflow) throw cannotContinue()
      await runPrompt(endpoint, workflow, request, context)
    }
  }
}

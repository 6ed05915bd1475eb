import { dirname } from 'node:path'
import { BUILT_IN_MODELS } from '@photovideo/domain'
import { chooseWorkflow, type Graph } from '../comfyui/workflow'
import { DIALECT_MODES, takesStartPicture } from '../openai/dialects'
import type { Offer } from '../provider'
import { SLOTS_NEEDED, type FileSlot } from '../remote/slots'
import { checkCoverage, checkModel } from './checkModel'
import { describeIssue } from './describeIssue'
import { readDocument, type Mistake, type Place } from './document'
import { loadWorkflows, type Report } from './loadWorkflows'
import { modelsFileSchema, type OpenAiSettings, type ProviderSettings } from './schema'
import { expandShippedModels } from './shippedModels'
import { toOffer, type Abilities } from './toOffer'

export interface ConfiguredModel {
  offer: Offer
  /** Empty but for ComfyUI. */
  workflows: Graph[]
}

export interface ConfiguredProvider {
  settings: ProviderSettings
  models: ConfiguredModel[]
}

function within(report: Report, ...outer: Place): Report {
  return (place, message) => report([...outer, ...place], message)
}

function workflowAbilities(graphs: Graph[]): Abilities {
  const references: FileSlot[] = []
  while (chooseWorkflow(graphs, [...references, `reference${references.length + 1}`])) {
    references.push(`reference${references.length + 1}`)
  }
  return {
    maxReferences: references.length,
    continues: (mode) => Boolean(chooseWorkflow(graphs, [...SLOTS_NEEDED[mode], 'image']))
  }
}

function openAiModels({ models, dialect }: OpenAiSettings, report: Report): ConfiguredModel[] {
  const carried = DIALECT_MODES[dialect]
  return models.map((model, index) => {
    if (!model.modes.every((mode) => carried.includes(mode))) {
      const rule = `may hold only these with the ${dialect} dialect: ${carried.join(', ')}.`
      report(['models', index, 'modes'], rule)
    }
    const abilities: Abilities = {
      maxReferences: model.maxReferences,
      // Among Fusion's references, a start picture would be read as one more of them.
      continues: (mode) => mode !== 'fusion' && takesStartPicture(model.modes)
    }
    return { offer: toOffer(model, abilities), workflows: [] }
  })
}

function configureModels(
  settings: ProviderSettings,
  folder: string,
  report: Report
): ConfiguredModel[] {
  settings.models.forEach((model, index) => checkModel(model, within(report, 'models', index)))
  if (settings.protocol === 'openai') return openAiModels(settings, report)
  return settings.models.map((model, index) => {
    let isSound = true
    const reportHere = within(report, 'models', index)
    const workflows = loadWorkflows(model, folder, (place, message) => {
      isSound = false
      reportHere(place, message)
    })
    if (isSound) checkCoverage(model.modes, workflows, reportHere)
    return { offer: toOffer(model, workflowAbilities(workflows)), workflows }
  })
}

function checkAcrossProviders(providers: ProviderSettings[], report: Report): void {
  const modelIds = new Set(BUILT_IN_MODELS.map(({ id }) => id))
  const providerIds = new Set<string>()
  let hasChat = false
  function claim(taken: Set<string>, id: string, ...place: Place): void {
    if (taken.has(id)) report([...place, 'id'], `is "${id}", which is taken. Choose another.`)
    taken.add(id)
  }
  for (const [at, provider] of providers.entries()) {
    claim(providerIds, provider.id, at)
    provider.models.forEach(({ id }, index) => claim(modelIds, id, at, 'models', index))
    if (provider.protocol !== 'openai') continue
    if (provider.chatModel && hasChat) report([at, 'chatModel'], 'is the second one. Keep one.')
    if (!provider.chatModel && provider.models.length === 0) {
      report([at], 'offers nothing. Give it models or a chatModel.')
    }
    hasChat ||= Boolean(provider.chatModel)
  }
}

/** Throws a `UserFacingError` with a line for each mistake: its file, line, setting and fix. */
export function readModelsFile(path: string): ConfiguredProvider[] {
  const document = readDocument(path)
  const mistakes: Mistake[] = []
  const report: Report = (place, message) => mistakes.push({ place, message })
  function refuseMistakes(): void {
    if (mistakes.length > 0) throw document.refuse(mistakes)
  }

  const contents = expandShippedModels(document.value ?? {}, report)
  refuseMistakes()
  const parsed = modelsFileSchema.safeParse(contents, { error: describeIssue })
  for (const issue of parsed.error?.issues ?? []) {
    if (issue.code !== 'unrecognized_keys') report(issue.path, issue.message)
    else for (const key of issue.keys) report([...issue.path, key], issue.message)
  }
  const providers = parsed.data?.providers ?? []
  checkAcrossProviders(providers, within(report, 'providers'))
  const configured = providers.map((settings, index) => ({
    settings,
    models: configureModels(settings, dirname(path), within(report, 'providers', index))
  }))
  refuseMistakes()
  return configured
}

import { comfyAdapter } from './comfyui/comfyAdapter'
import { readModelsFile, type ConfiguredProvider } from './modelsFile/readModelsFile'
import { chatWriter, type Writer } from './openai/chatWriter'
import { CHAT_MODEL, openAiAdapter } from './openai/openAiAdapter'
import type { Provider } from './provider'
import { Endpoint } from './remote/endpoint'
import { watchHealth, type Health } from './remote/health'
import { openRemoteProvider } from './remote/openRemoteProvider'

export interface ChatWriter extends Writer {
  model: string
  /** Why the built-in writer is answering instead, and the fix. */
  fault(): string | undefined
}

export interface ConfiguredProviders {
  providers: Provider[]
  holdsKey: boolean
  writer?: ChatWriter
}

interface Options {
  env?: NodeJS.ProcessEnv
  healthIntervalMs?: number
}

/** A provider that needs a key is never called without it. */
function lacksKey(keyVariable: string): Health {
  const reason = `Its key is not set. Set ${keyVariable} and start the server again.`
  return { faultOf: () => reason, stop: () => undefined }
}

async function openProvider(
  { settings, models }: ConfiguredProvider,
  { env = process.env, healthIntervalMs = 15_000 }: Options
): Promise<{ provider: Provider; holdsKey: boolean; writer?: ChatWriter }> {
  const { id, url, keyVariable, concurrency, timeoutSeconds } = settings
  const key = keyVariable && env[keyVariable]?.trim()
  const endpoint = new Endpoint(url, key)
  const graphs = models.map(({ offer, workflows }) => ({ id: offer.model.id, workflows }))
  const isOpenAi = settings.protocol === 'openai'
  const adapter = isOpenAi ? openAiAdapter(endpoint, settings) : comfyAdapter(endpoint, graphs)
  const health =
    keyVariable && !key
      ? lacksKey(keyVariable)
      : await watchHealth(settings, adapter, healthIntervalMs)

  const offers = models.map(({ offer }) => offer)
  const provider = openRemoteProvider({ id, concurrency, timeoutSeconds, offers, adapter, health })
  const model = isOpenAi ? settings.chatModel : undefined
  const fault = (): string | undefined => health.faultOf(CHAT_MODEL)
  const writer = model
    ? { model, fault, ...chatWriter(endpoint, model, () => !fault()) }
    : undefined
  return { provider, holdsKey: Boolean(key), writer }
}

/** Reads the models file and resolves once each provider has been checked. */
export async function openConfiguredProviders(
  modelsFile: string,
  options: Options = {}
): Promise<ConfiguredProviders> {
  const opened = await Promise.all(
    readModelsFile(modelsFile).map((configured) => openProvider(configured, options))
  )
  return {
    providers: opened.map(({ provider }) => provider),
    holdsKey: opened.some(({ holdsKey }) => holdsKey),
    writer: opened.find(({ writer }) => writer)?.writer
  }
}

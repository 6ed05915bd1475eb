import { UserFacingError } from '@photovideo/domain'
import { assembleStudio, type StudioParts } from './assembleStudio'
import type { Studio, StudioOptions } from './studio'

type Configured = Omit<StudioParts, 'analysePhoto'>

async function openConfigured({ modelsFile }: StudioOptions): Promise<Configured> {
  if (!modelsFile) return { providers: [] }
  const { openConfiguredProviders } = await import('./openConfiguredProviders')
  return openConfiguredProviders(modelsFile)
}

/** Each kind of provider is loaded only when it is used, which keeps every start short. */
export async function openStudio(options: StudioOptions): Promise<Studio> {
  if (options.standIn) {
    if (options.modelsFile) {
      const message = 'The stand-in is never mixed with real models: drop --stand-in or --models.'
      throw new UserFacingError('invalid_option', message)
    }
    const { openStandIn } = await import('./standin/openStandIn')
    return assembleStudio(openStandIn(options.standIn))
  }
  const configured = await openConfigured(options)
  const { openBuiltIn } = await import('./builtin/openBuiltIn')
  const builtIn = await openBuiltIn()
  // An operator who adds models means them to be used, so they come first.
  const providers = [...configured.providers, ...builtIn.providers]
  return assembleStudio({ ...builtIn, ...configured, providers })
}

import { MODE_DESCRIPTORS, type Model } from '@photovideo/domain'
import { Command } from 'commander'

function describeState(name: string, fault: string | undefined, detail: string): string {
  const line = `${(fault ? 'disabled' : 'ready').padEnd(10)}${name.padEnd(18)} ${detail}`
  return fault ? `${line}\n${''.padEnd(10)}${fault}` : line
}

function describeModel({ id, label, modes, enabled, disabledReason }: Model): string {
  const titles = modes.map((mode) => MODE_DESCRIPTORS[mode].title).join(', ')
  const fault = enabled ? undefined : (disabledReason ?? 'It cannot run here.')
  return describeState(id, fault, `${label}: ${titles}`)
}

async function printModels({ models: modelsFile }: { models?: string }): Promise<void> {
  const { openStudio } = await import('../providers/openStudio')
  const studio = await openStudio({ modelsFile })
  try {
    for (const model of studio.models()) console.log(describeModel(model))
    const { writer } = studio
    if (writer) console.log(describeState(writer.model, writer.fault(), 'Enhance, shot planning'))
  } finally {
    await studio.close()
  }
}

export const modelsCommand = new Command('models')
  .description("print each model's state, and what a disabled one lacks")
  .option('--models <file>', 'a YAML or JSON file that adds providers and models')
  .action(printModels)

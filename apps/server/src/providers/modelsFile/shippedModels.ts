import { readdirSync } from 'node:fs'
import { basename, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { z } from 'zod'
import { readDocument } from './document'
import type { Report } from './loadWorkflows'

const FOLDER = fileURLToPath(new URL('../../../workflows', import.meta.url))

const group = z.record(z.string(), z.unknown())
const outlineSchema = z.looseObject({ providers: z.array(z.unknown()) })
const comfyOutline = z.looseObject({ protocol: z.literal('comfyui'), models: z.array(z.unknown()) })

export function shippedModelNames(): string[] {
  return readdirSync(FOLDER).map((file) => basename(file, '.yaml'))
}

function expandModel(entry: unknown, report: (message: string) => void): unknown {
  const own = group.safeParse(entry).data
  if (own?.use === undefined) return entry
  const name = shippedModelNames().find((shipped) => shipped === own.use)
  if (!name) {
    report(`must be one of: ${shippedModelNames().join(', ')}.`)
    return entry
  }
  const shipped = group.parse(readDocument(join(FOLDER, `${name}.yaml`)).value)
  const ownClip = group.safeParse(own.clip).data
  const clip = ownClip && { clip: { ...group.parse(shipped.clip), ...ownClip } }
  return { id: name, ...shipped, ...own, ...clip }
}

/** Replaces each `use: NAME` with that shipped model, under the entry's own settings. */
export function expandShippedModels(contents: unknown, report: Report): unknown {
  const file = outlineSchema.safeParse(contents).data
  if (!file) return contents
  const providers = file.providers.map((entry, at) => {
    const provider = comfyOutline.safeParse(entry).data
    if (!provider) return entry
    const models = provider.models.map((model, index) =>
      expandModel(model, (message) => report(['providers', at, 'models', index, 'use'], message))
    )
    return { ...provider, models }
  })
  return { ...file, providers }
}

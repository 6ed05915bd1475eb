import { randomUUID } from 'node:crypto'
import { stat } from 'node:fs/promises'
import { join } from 'node:path'
import {
  MODE_DESCRIPTORS,
  tooManyMessage,
  UserFacingError,
  type InputSlot,
  type Mode,
  type NewInput,
  type Role
} from '@photovideo/domain'
import { and, eq } from 'drizzle-orm'
import { inputs, jobs, type InputRecord } from '../db/schema'
import { notFound } from '../errors'
import { mimeOf } from '../outputs/locateFile'
import { readOwnOutput } from '../outputs/outputs'
import type { Services } from '../services'
import { requireFiles } from './storedJob'

export interface PlannedInput extends Omit<InputRecord, 'jobId'> {
  /** Stored files to share, in place of an upload. */
  source?: { path: string; previewPath: string }
}

type Content = Omit<PlannedInput, 'id' | 'position' | 'role' | 'index' | 'tag'>

export function slotOf(mode: Mode, role: Role): InputSlot | undefined {
  return MODE_DESCRIPTORS[mode].inputs.find((slot) => slot.role === role)
}

export function reuseInput({ files }: Services, input: InputRecord): PlannedInput {
  const { jobId, id } = input
  const source = { path: files.input(jobId, id), previewPath: files.preview(jobId, id) }
  return { ...input, id: randomUUID(), source }
}

async function fromInput(services: Services, installId: string, id: string): Promise<Content> {
  const [found] = await services.db
    .select()
    .from(inputs)
    .innerJoin(jobs, eq(jobs.id, inputs.jobId))
    .where(and(eq(inputs.id, id), eq(jobs.installId, installId), eq(inputs.complete, true)))
  if (!found) throw notFound('input')
  requireFiles(found.jobs)
  return reuseInput(services, found.inputs)
}

async function fromOutput(services: Services, installId: string, id: string): Promise<Content> {
  const output = await readOwnOutput(services.db, installId, id)
  const { kind, width, height, durationSec } = output
  const folder = services.files.folder(output.jobId)
  const path = join(folder, output.storagePath)
  const { size } = await stat(path).catch(() => Promise.reject(notFound('result')))
  return {
    ...{ kind, width, height, durationSec, mime: mimeOf(path) },
    ...{ bytes: size, received: size, complete: true },
    source: { path, previewPath: join(folder, output.thumbnailPath) }
  }
}

async function readContent(
  services: Services,
  installId: string,
  input: NewInput,
  { kind }: InputSlot
): Promise<Content> {
  if ('outputId' in input) return fromOutput(services, installId, input.outputId)
  if ('inputId' in input) return fromInput(services, installId, input.inputId)
  const durationSec = (kind === 'video' && input.durationSec) || null
  const unmeasured = { mime: null, width: null, height: null }
  return { kind, bytes: input.bytes, received: 0, complete: false, durationSec, ...unmeasured }
}

/** Looks up the earlier results and inputs that an order names. */
export async function resolveInputs(
  services: Services,
  installId: string,
  mode: Mode,
  given: NewInput[]
): Promise<PlannedInput[]> {
  const planned: PlannedInput[] = []
  for (const [position, input] of given.entries()) {
    const { role, tag = null } = input
    const slot = slotOf(mode, role)
    const index = planned.filter((earlier) => earlier.role === role).length
    if (!slot || index >= slot.max) {
      const stray = `${MODE_DESCRIPTORS[mode].title} takes no "${role}" input.`
      throw new UserFacingError('invalid_input', slot ? tooManyMessage(slot) : stray)
    }
    const content = await readContent(services, installId, input, slot)
    if (content.kind !== slot.kind) {
      const wanted = slot.kind === 'image' ? 'a picture, not a video' : 'a video, not a picture'
      throw new UserFacingError('invalid_input', `Choose ${wanted}, as the ${slot.noun}.`)
    }
    planned.push({ ...content, id: randomUUID(), position, role, index, tag })
  }
  return planned
}

import { constants } from 'node:fs'
import { open } from 'node:fs/promises'
import { join } from 'node:path'
import type { Readable } from 'node:stream'
import {
  formatMegabytes,
  LIMITS,
  UserFacingError,
  type Role,
  type UploadState
} from '@photovideo/domain'
import { pictureFormat } from '@photovideo/media'
import { eq, sql } from 'drizzle-orm'
import { inputs, type InputRecord } from '../db/schema'
import { asDiskFull, notFound, Refusal } from '../errors'
import { readOwnJob, type StoredJob } from '../jobs/storedJob'
import {
  changeUnfinishedJob,
  failJob,
  updateJob,
  UPLOAD_PAUSE_MS,
  type JobKey
} from '../jobs/transitions'
import type { Services } from '../services'
import { tidyJobFolder } from '../storage/cleanups'
import { makeParent, removePath } from '../storage/jobFiles'
import { after } from '../time'
import { completeInput, isComplete } from './completeInput'

export interface ChunkPlace extends JobKey {
  role: Role
  index: number
  offset: number
}

const SIGNATURE_BYTES = 16

type Chunk = Readable & { truncated: boolean }

async function findInput(
  { db }: Services,
  { id, installId, role, index }: ChunkPlace
): Promise<{ job: StoredJob; input: InputRecord }> {
  const job = await readOwnJob(db, installId, id)
  const input = job.inputs.find((one) => one.role === role && one.index === index)
  if (!input) throw notFound('input')
  if (!input.complete && job.status !== 'uploading') {
    throw new Refusal(409, 'job_ended', job.errorMessage ?? 'This job has ended.')
  }
  return { job, input }
}

/** Writes in place, so that a chunk sent twice, even at once, leaves the same file. */
async function writeChunk(
  path: string,
  chunk: Chunk,
  offset: number
): Promise<{ end: number; cutOff: boolean }> {
  const file = await open(await makeParent(path), constants.O_WRONLY | constants.O_CREAT)
  let end = offset
  try {
    for await (const bytes of chunk as AsyncIterable<Buffer>) {
      // A disk that fills up takes part of a write, and refuses only the next one.
      for (const start = end; end < start + bytes.length;) {
        end += (await file.write(bytes, end - start, null, end)).bytesWritten
      }
    }
    return { end, cutOff: false }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall === 'write') throw error
    return { end, cutOff: true }
  } finally {
    await file.close()
  }
}

/** Only a PNG may be over the limit, and its first bytes tell: no need to wait for the rest. */
async function refuseOversizedEarly(
  { kind, bytes }: InputRecord,
  path: string,
  end: number
): Promise<void> {
  if (kind !== 'image' || bytes <= LIMITS.imageBytes || end < SIGNATURE_BYTES) return
  if ((await pictureFormat(path)) === 'png') return
  const [size, limit] = [bytes, LIMITS.imageBytes].map(formatMegabytes)
  throw new UserFacingError('invalid_input', `The picture is ${size}; the limit is ${limit}.`)
}

async function recordReceived(
  services: Services,
  job: JobKey,
  input: InputRecord,
  end: number
): Promise<void> {
  await changeUnfinishedJob(services, job, async (change, { status }) => {
    if (status !== 'uploading') return
    await change.tx
      .update(inputs)
      .set({ received: sql`greatest(${inputs.received}, ${end})` })
      .where(eq(inputs.id, input.id))
    await updateJob(change, job.id, { deadline: after(UPLOAD_PAUSE_MS) })
  })
}

/** An unusable file, or no room for it, ends the job, unless another request got it in first. */
async function refundUnusable(
  services: Services,
  job: JobKey,
  input: InputRecord,
  error: unknown
): Promise<void> {
  const failure = asDiskFull(error) ?? error
  if (!(failure instanceof UserFacingError)) return
  // On a full disk the refund itself needs the room.
  if (failure !== error) await removePath(join(services.files.parts(job.id), input.id))
  await failJob(services, job, failure, async (_, { tx }) => !(await isComplete(tx, input.id)))
}

export async function receiveChunk(
  services: Services,
  place: ChunkPlace,
  openChunk: (maxBytes: number) => Promise<Chunk>
): Promise<UploadState> {
  const { job, input } = await findInput(services, place)
  const { bytes, received, complete } = input
  if (place.offset !== received) {
    const message = `The server has ${received} bytes of this file; carry on from there.`
    throw new Refusal(409, 'wrong_offset', message, { received })
  }
  if (complete) return { received, complete }

  const chunk = await openChunk(bytes - received)
  const partPath = join(services.files.parts(job.id), input.id)
  let refusal: UserFacingError | null = null
  try {
    const { end, cutOff } = await writeChunk(partPath, chunk, received)
    if (chunk.truncated) {
      refusal = new Refusal(
        413,
        'too_large',
        `The file is longer than the ${bytes} bytes announced.`
      )
    } else if (end === bytes && !cutOff) {
      refusal = await completeInput(services, job, input, partPath)
    } else {
      await refuseOversizedEarly(input, partPath, end)
      // All but the last byte at most: a client that resumes must have something left to send.
      await recordReceived(services, job, input, Math.min(end, bytes - 1))
      if (cutOff) refusal = new UserFacingError('upload_cut', 'The upload was cut off; resume it.')
    }
  } catch (error) {
    // The part vanishes when the job is deleted or ends, and then that is the answer.
    await findInput(services, place)
    await refundUnusable(services, job, input, error)
    if (!(await isComplete(services.db, input.id))) throw error
  } finally {
    await tidyJobFolder(services, job.id)
  }
  if (refusal) throw refusal
  return (await findInput(services, place)).input
}

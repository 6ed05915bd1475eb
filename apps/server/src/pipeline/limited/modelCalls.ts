import { createHash } from 'node:crypto'
import { join } from 'node:path'
import { UserFacingError } from '@photovideo/domain'
import { explainFullDisk } from '@photovideo/media'
import { callModel, type Call } from '../callModel'
import { callsFolder, makeOnce } from '../keptFiles'
import { badResult, type Production } from '../production'

/** Models round a length to their own frames or seconds; a shortfall this small is held over. */
const SHORTFALL_SEC = 0.15

/** Each call and each retake must come out differently, and a restarted one the same. */
function seedFor({ work }: Production, name: string): number {
  const digest = createHash('sha256')
    .update(`${work.seed} ${work.take ?? 0} ${name}`)
    .digest()
  return digest.readUInt32BE() >>> 2
}

/** The model's own file, kept so that a restarted job does not pay for it again. */
export function callOnce(
  production: Production,
  call: Omit<Call, 'outputPath'>,
  extension: string
): Promise<string> {
  const { work } = production
  return makeOnce(work, join(callsFolder(work), call.name + extension), (outputPath) =>
    callModel(production, { ...call, seed: seedFor(production, call.name), outputPath })
  )
}

/** A failure to read a model's file is the model's fault, not the user's. */
export async function readResult<Result>(
  { signal }: Production,
  read: () => Promise<Result>
): Promise<Result> {
  try {
    return await read()
  } catch (error) {
    signal.throwIfAborted()
    const cause = explainFullDisk(error)
    const isNotTheFile = cause instanceof UserFacingError && cause.code !== 'invalid_input'
    throw isNotTheFile ? cause : badResult('a damaged file', error)
  }
}

export function checkLength(madeSec: number, wantedSec: number): void {
  if (madeSec >= wantedSec - SHORTFALL_SEC) return
  const [made, wanted] = [madeSec, wantedSec].map((seconds) => Number(seconds.toFixed(1)))
  throw badResult(`only ${made} s of the ${wanted} s that it was asked for`)
}

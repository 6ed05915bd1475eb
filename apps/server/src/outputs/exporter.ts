import { existsSync } from 'node:fs'
import { rename } from 'node:fs/promises'
import { extname, join } from 'node:path'
import { UserFacingError, type ExportedFiles, type ExportFormat } from '@photovideo/domain'
import { makeGif, makeLivePhoto } from '@photovideo/media'
import type { OutputRecord } from '../db/schema'
import { hasErrorCode, notFound } from '../errors'
import type { Services } from '../services'
import { tidyJobFolder } from '../storage/cleanups'
import { makeParent } from '../storage/jobFiles'
import { MINUTE } from '../time'
import { EXPORT_PATHS, mimeOf } from './locateFile'
import { findOutput, savedName } from './outputs'

const EXPORT_LIMIT_MS = 5 * MINUTE
const PARTS = { gif: ['gif'], livePhoto: ['still', 'movie'] } as const

async function make(services: Services, output: OutputRecord, format: ExportFormat): Promise<void> {
  const { files, scratch } = services
  const place = join(files.exports(output.jobId, output.id), format)
  if (existsSync(place)) return
  const videoPath = join(files.folder(output.jobId), output.storagePath)
  await scratch.use(async (folder) => {
    const signal = AbortSignal.timeout(EXPORT_LIMIT_MS)
    const pathOf = (part: keyof typeof EXPORT_PATHS): Promise<string> =>
      makeParent(join(folder, EXPORT_PATHS[part]))
    if (format === 'gif') await makeGif({ videoPath, outputPath: await pathOf('gif'), signal })
    else {
      const [stillPath, moviePath] = [await pathOf('still'), await pathOf('movie')]
      await makeLivePhoto({ videoPath, stillPath, moviePath, signal })
    }
    // A whole folder at once, so that two processes cannot mix the halves of two Live Photos.
    await rename(join(folder, format), await makeParent(place)).catch((error) => {
      if (!hasErrorCode(error, 'ENOTEMPTY', 'EEXIST')) throw error
    })
  })
  await tidyJobFolder(services, output.jobId)
}

type Exporter = (output: OutputRecord, format: ExportFormat) => Promise<ExportedFiles>

/** Makes each export once and keeps it with its job. */
export function createExporter(services: Services): Exporter {
  const underWay = new Map<string, Promise<void>>()
  return async (output, format) => {
    if (output.kind !== 'video') {
      throw new UserFacingError('invalid_export', 'Only a video can become a GIF or a Live Photo.')
    }
    const key = `${output.id}/${format}`
    const making = underWay.get(key) ?? make(services, output, format)
    underWay.set(key, making)
    await making
      .finally(() => underWay.delete(key))
      .catch(async (error) => {
        throw (await findOutput(services.db, output.id)) ? error : notFound('result')
      })
    return {
      files: PARTS[format].map((kind) => {
        const name = savedName(output, extname(EXPORT_PATHS[kind]))
        return { name, mime: mimeOf(name), url: services.links.sign({ kind, id: output.id, name }) }
      })
    }
  }
}

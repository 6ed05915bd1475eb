import type { MultipartFile } from '@fastify/multipart'
import { UserFacingError } from '@photovideo/domain'
import type { FastifyRequest } from 'fastify'

/** The part is cut at `maxBytes` without an error: check `file.truncated` after reading it. */
export async function filePart(request: FastifyRequest, maxBytes: number): Promise<MultipartFile> {
  const limits = { fileSize: maxBytes, files: 1, fields: 8, fieldSize: 1024 }
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(() => undefined)
  if (part?.fieldname === 'file') return part
  throw new UserFacingError('invalid_request', 'Send the bytes as a multipart part named "file".')
}

import { openAsBlob } from 'node:fs'
import { extname } from 'node:path'
import type { ClipRequest, SourceFile } from '@photovideo/domain'
import { openPicture } from '@photovideo/media'
import { filesBySlot, seedOf } from '../remote/slots'
import type { Dialect } from './dialects'

const FIELD_BYTES = 1024 * 1024
const FIT_INSIDE = { fit: 'inside', withoutEnlargement: true } as const

type Fields = Record<string, string | number | boolean>

export interface RemoteModel {
  /** The server's own name for it. */
  remoteModel: string
  nativeAudio: boolean
  extraFields: Fields
}

function commonFields(model: RemoteModel, dialect: Dialect, request: ClipRequest): Fields {
  return {
    ...model.extraFields,
    model: model.remoteModel,
    prompt: request.prompt,
    size: `${request.size.width}x${request.size.height}`,
    ...(dialect !== 'standard' && { seed: seedOf(request) })
  }
}

async function toForm(fields: Fields, fileField: string, files: SourceFile[]): Promise<FormData> {
  const form = new FormData()
  for (const [name, value] of Object.entries(fields)) form.set(name, String(value))
  for (const [index, { path, kind }] of files.entries()) {
    const extension = extname(path)
    const pictureType = extension === '.png' ? 'image/png' : 'image/jpeg'
    const contents = await openAsBlob(path, { type: kind === 'video' ? 'video/mp4' : pictureType })
    form.append(fileField, contents, `input${index + 1}${extension}`)
  }
  return form
}

/** Several pictures travel in order in one text field, of which the server reads only 1 MiB. */
async function pictureList(files: SourceFile[]): Promise<string> {
  async function toItem({ path }: SourceFile, side: number): Promise<object> {
    const fitted = (await openPicture(path)).resize(side, side, FIT_INSIDE)
    const jpeg = await fitted.jpeg({ quality: 90 }).toBuffer()
    return { image_url: `data:image/jpeg;base64,${jpeg.toString('base64')}` }
  }
  for (let side = 1920; ; side = Math.round(side * 0.8)) {
    const list = JSON.stringify(await Promise.all(files.map((file) => toItem(file, side))))
    if (list.length < FIELD_BYTES) return list
  }
}

export async function videoBody(
  model: RemoteModel,
  dialect: Dialect,
  request: ClipRequest
): Promise<object> {
  const { frames, fps, withAudio } = request
  const files = [...filesBySlot(request).values()]
  const fields = {
    ...commonFields(model, dialect, request),
    seconds: String(Math.ceil(frames / fps)),
    ...(dialect !== 'standard' && { num_frames: frames, fps }),
    ...(dialect === 'vllm-omni' && model.nativeAudio && { generate_sound: withAudio })
  }
  // Some SGLang releases refuse a form that holds no picture.
  if (dialect === 'sglang' && files.length === 0) return fields
  if (files.length < 2) return toForm(fields, 'input_reference', files)
  return toForm({ ...fields, image_reference: await pictureList(files) }, 'input_reference', [])
}

export function imageEditBody(
  model: RemoteModel,
  dialect: Dialect,
  request: ClipRequest
): Promise<FormData> {
  const fields = {
    ...commonFields(model, dialect, request),
    n: 1,
    // Vendors behind a gateway answer in base64 anyway, and some refuse this field.
    ...(dialect !== 'standard' && { response_format: 'b64_json' })
  }
  return toForm(fields, 'image', [...filesBySlot(request).values()])
}

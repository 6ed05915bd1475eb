import { writeFile } from 'node:fs/promises'
import { z } from 'zod'
import type { RemoteContext } from '../remote/adapter'
import { TRANSFER_TIMEOUT_MS, type Endpoint } from '../remote/endpoint'
import { providerFailed } from '../remote/failures'
import { estimateProgress } from './estimateProgress'
import { sendOnce } from './sendOnce'

const PROGRESS_MS = 500

const picturesSchema = z.object({ data: z.array(z.object({ b64_json: z.string().nullish() })) })

/** One call that answers with the picture, so there is no job to poll, reattach to or erase. */
export async function editImage(
  endpoint: Endpoint,
  body: FormData,
  outputPath: string,
  context: RemoteContext
): Promise<void> {
  const estimate = estimateProgress(context.expectedSeconds)
  const ticker = setInterval(() => context.onProgress(estimate()), PROGRESS_MS)
  const call = { body, signal: context.signal, timeoutMs: TRANSFER_TIMEOUT_MS }
  const { data } = await sendOnce(
    () => endpoint.json('/v1/images/edits', picturesSchema, call),
    context
  ).finally(() => clearInterval(ticker))
  const picture = data[0]?.b64_json
  if (!picture) throw providerFailed('answered without a picture')
  await writeFile(outputPath, picture, 'base64')
}

import { NetworkError } from '@photovideo/client'
import { UserFacingError, newJobSchema, type Job, type NewJob } from '@photovideo/domain'
import { replaceEqualDeep } from '@tanstack/react-query'
import { EMPTY_DRAFT, type DraftInput } from '@/lib/draft'
import { isRefusal } from '@/lib/errors'
import { newId } from '@/lib/ids'
import { api } from './api'
import { changeDraft } from './drafts'
import { addJob } from './feed'
import { keptFileUri } from './keptFiles'
import { submissions, type Submission } from './submissions'
import { forgetSubmissions } from './uploads'

function filesToUpload(inputs: DraftInput[]): Submission['files'] {
  return inputs.flatMap((input) => {
    const { role, source } = input
    if (source.kind !== 'file') return []
    const index = inputs.filter((other) => other.role === role).indexOf(input)
    return [{ role, index, fileId: source.fileId }]
  })
}

/** An order that got no reply keeps its key, so that sending it again cannot charge twice. */
function openSubmission(order: NewJob, files: Submission['files']): Submission {
  const content = { order: newJobSchema.parse(JSON.parse(JSON.stringify(order))), files }
  const unanswered = submissions.get().find((earlier) => {
    const sent = { order: earlier.order, files: earlier.files }
    return earlier.jobId === null && replaceEqualDeep(sent, content) === sent
  })
  if (unanswered) return unanswered
  const submission = { ...content, idempotencyKey: newId(), jobId: null, sentAt: Date.now() }
  submissions.set((all) => [...all, submission])
  return submission
}

/** A lost reply is usually a blip, and the key makes a second try free of risk. */
function createJob({ order, idempotencyKey }: Submission): Promise<Job> {
  return api.jobs.create(order, idempotencyKey).catch((error: unknown) => {
    if (error instanceof NetworkError) return api.jobs.create(order, idempotencyKey)
    throw error
  })
}

/** Creates the job and empties its draft. Its files then upload in the background. */
export async function submitOrder(order: NewJob, inputs: DraftInput[]): Promise<Job> {
  const files = filesToUpload(inputs)
  if ((await Promise.all(files.map(({ fileId }) => keptFileUri(fileId)))).includes(null)) {
    throw new UserFacingError('file_gone', 'A file is no longer on this device. Pick it again.')
  }
  const submission = openSubmission(order, files)
  await submissions.flush()
  try {
    const job = await createJob(submission)
    submissions.set((all) =>
      all.map((each) => (each === submission ? { ...each, jobId: job.id } : each))
    )
    changeDraft(order.mode, EMPTY_DRAFT)
    addJob(job)
    return job
  } catch (error) {
    if (isRefusal(error)) await forgetSubmissions((each) => each === submission)
    throw error
  }
}

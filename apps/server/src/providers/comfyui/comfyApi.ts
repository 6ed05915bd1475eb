import { z } from 'zod'
import { TRANSFER_TIMEOUT_MS, type Endpoint } from '../remote/endpoint'
import { retrying } from '../remote/retrying'
import type { Graph } from './workflow'

const storedFileSchema = z.object({ filename: z.string(), subfolder: z.string(), type: z.string() })
export type StoredFile = z.infer<typeof storedFileSchema>

const queueItems = z.array(z.tuple([z.unknown(), z.string()], z.unknown()))
const queueSchema = z.object({ queue_running: queueItems, queue_pending: queueItems })

const historySchema = z.record(
  z.string(),
  z.object({
    outputs: z.record(z.string(), z.record(z.string(), z.unknown())),
    status: z.object({
      status_str: z.string(),
      messages: z.array(z.tuple([z.string(), z.record(z.string(), z.unknown())]))
    })
  })
)

const inputSpecs = z.record(z.string(), z.array(z.unknown())).default({})
export const nodeInfoSchema = z.object({
  input: z.object({ required: inputSpecs, optional: inputSpecs }),
  output: z.array(z.unknown())
})
export type NodeInfo = z.infer<typeof nodeInfoSchema>

export type PromptState =
  | { is: 'unknown' | 'waiting' | 'running' }
  | { is: 'finished'; succeeded: boolean; error?: Record<string, unknown>; files: StoredFile[] }

/** ComfyUI's routes. Calls that are safe to repeat back off and retry. */
export class ComfyApi {
  constructor(
    private readonly endpoint: Endpoint,
    private readonly signal: AbortSignal
  ) {}

  /** Undefined for a node that this ComfyUI lacks. */
  async nodeInfo(classType: string): Promise<NodeInfo | undefined> {
    const path = `/object_info/${encodeURIComponent(classType)}`
    const schema = z.record(z.string(), nodeInfoSchema)
    return (await this.endpoint.json(path, schema, { signal: this.signal }))[classType]
  }

  async write({ filename, subfolder, type }: StoredFile, contents: Blob): Promise<void> {
    const body = new FormData()
    body.set('image', contents, filename)
    body.set('subfolder', subfolder)
    body.set('type', type)
    // Without this, a second try would be stored under another name.
    body.set('overwrite', 'true')
    await this.#post('/upload/image', body, TRANSFER_TIMEOUT_MS)
  }

  /** Sent once: ComfyUI would run the same id twice. */
  submit(id: string, graph: Graph): Promise<void> {
    const body = { prompt: graph, prompt_id: id, client_id: id }
    return this.endpoint.send('/prompt', { body, signal: this.signal })
  }

  /** The queue is read first: a prompt that finishes between the reads is then in the history. */
  async stateOf(id: string): Promise<PromptState> {
    const queue = await this.#read('/queue', queueSchema)
    if (queue.queue_running.some((item) => item[1] === id)) return { is: 'running' }
    if (queue.queue_pending.some((item) => item[1] === id)) return { is: 'waiting' }
    const record = (await this.#read(`/history/${id}`, historySchema))[id]
    if (!record) return { is: 'unknown' }
    const listed = Object.values(record.outputs).flatMap((lists) => Object.values(lists).flat())
    return {
      is: 'finished',
      succeeded: record.status.status_str === 'success',
      error: record.status.messages.find(([type]) => type === 'execution_error')?.[1],
      files: listed.flatMap((item) => storedFileSchema.safeParse(item).data ?? [])
    }
  }

  download(file: StoredFile, destination: string): Promise<void> {
    const path = `/view?${new URLSearchParams(file)}`
    return retrying(() => this.endpoint.download(path, destination, this.signal), this.signal)
  }

  dequeue(id: string): Promise<void> {
    return this.#post('/queue', { delete: [id] })
  }

  /** Without the id, ComfyUI stops whichever prompt is running. */
  interrupt(id: string): Promise<void> {
    return this.#post('/interrupt', { prompt_id: id })
  }

  forget(id: string): Promise<void> {
    return this.#post('/history', { delete: [id] })
  }

  #read<Schema extends z.ZodType>(path: string, schema: Schema): Promise<z.output<Schema>> {
    return retrying(() => this.endpoint.json(path, schema, { signal: this.signal }), this.signal)
  }

  #post(path: string, body: object, timeoutMs?: number): Promise<void> {
    const call = { body, timeoutMs, signal: this.signal }
    return retrying(() => this.endpoint.send(path, call), this.signal)
  }
}

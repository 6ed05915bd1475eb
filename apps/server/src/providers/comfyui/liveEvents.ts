import { EventEmitter, once } from 'node:events'
import { WebSocket } from 'ws'
import { z } from 'zod'
import type { Endpoint } from '../remote/endpoint'
import type { Graph } from './workflow'

const HANDSHAKE_MS = 2000
/** The rest is decoding, saving and downloading. */
const SAMPLING_SHARE = 0.95

const eventSchema = z.object({ type: z.string(), data: z.record(z.string(), z.unknown()) })
const stepSchema = z.object({
  node: z.string(),
  value: z.number().default(0),
  max: z.number().positive().default(1)
})

/**
 * One prompt's socket. It only makes news come sooner: the queue and the history decide, so a
 * socket that a proxy refuses or drops costs live progress and nothing else.
 */
export class LiveEvents {
  readonly #changes = new EventEmitter()
  readonly #counted: string[]
  readonly #done = new Map<string, number>()
  #socket: WebSocket | undefined
  #hasNews = false

  constructor(
    private readonly endpoint: Endpoint,
    private readonly promptId: string,
    graph: Graph,
    private readonly onProgress: (fraction: number) => void
  ) {
    // Sampling takes nearly all of the time. A workflow that has none is counted node by node.
    const samplers = Object.keys(graph).filter((id) => 'latent_image' in graph[id]!.inputs)
    this.#counted = samplers.length > 0 ? samplers : Object.keys(graph)
  }

  /** Opens the socket unless it is open, and never rejects. */
  async connect(): Promise<void> {
    if (this.#socket) return
    // The prompt's id is the client id too: a shared one would replace another clip's socket.
    const url = `${this.endpoint.url.replace(/^http/, 'ws')}/ws?clientId=${this.promptId}`
    const options = { headers: this.endpoint.headers(), handshakeTimeout: HANDSHAKE_MS }
    const socket = (this.#socket = new WebSocket(url, options))
    socket.on('error', () => socket.terminate())
    socket.on('close', () => (this.#socket = undefined))
    // Binary messages are preview pictures.
    socket.on('message', (data, isBinary) => isBinary || this.#receive(String(data)))
    await once(socket, 'open').catch(() => undefined)
  }

  /** Resolves when the queue has changed since the last call, or after `atMostMs`. */
  async nextChange(atMostMs: number, signal: AbortSignal): Promise<void> {
    if (!this.#hasNews) {
      const timer = setTimeout(() => this.#changes.emit('change'), atMostMs)
      await once(this.#changes, 'change', { signal }).finally(() => clearTimeout(timer))
    }
    this.#hasNews = false
  }

  close(): void {
    this.#socket?.terminate()
  }

  #receive(text: string): void {
    let event: z.infer<typeof eventSchema>
    try {
      event = eventSchema.parse(JSON.parse(text))
    } catch {
      return
    }
    // `status` follows the history's update; `execution_success` comes before it.
    if (event.type === 'status') {
      this.#hasNews = true
      this.#changes.emit('change')
    }
    const step = stepSchema.safeParse(event.data).data
    const isStep = event.type === 'progress' || event.type === 'executing'
    if (step && isStep && event.data.prompt_id === this.promptId) this.#advance(step)
  }

  /** Each node counts from zero, so a two-stage workflow's samplers share the bar. */
  #advance({ node, value, max }: z.infer<typeof stepSchema>): void {
    for (const earlier of this.#done.keys()) this.#done.set(earlier, 1)
    this.#done.set(node, value / max)
    const total = this.#counted.reduce((sum, id) => sum + (this.#done.get(id) ?? 0), 0)
    this.onProgress((SAMPLING_SHARE * total) / this.#counted.length)
  }
}

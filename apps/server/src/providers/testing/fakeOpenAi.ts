import { FakeServer, reply, type FakeJob } from './fakeServer'

const DIALECT = { 'vLLM-Omni': 'vllm-omni', SGLang: 'sglang', LiteLLM: 'standard' }
export type Flavour = keyof typeof DIALECT

const REMOTE_MODEL = 'org/tiny'
const FIELD_BYTES = 1024 * 1024

async function readBody(request: Request) {
  const isForm = request.headers.get('content-type')!.startsWith('multipart')
  if (!isForm)
    return { isForm, fields: (await request.json()) as Record<string, string>, files: [] }
  const fields: Record<string, string> = {}
  const files: Buffer[] = []
  for (const [name, value] of await request.formData()) {
    fields[name] = typeof value === 'string' ? value : value.type
    if (typeof value !== 'string') files.push(Buffer.from(await value.arrayBuffer()))
  }
  return { isForm, fields, files }
}

/** The three servers that keep the OpenAI-style convention, each in its own way. */
export class FakeOpenAi extends FakeServer {
  /** What the chat model says next. */
  chatAnswer = ''
  readonly chats: unknown[] = []
  readonly #erased = new Set<string>()
  readonly #asked = new Set<string>()

  constructor(
    readonly flavour: Flavour,
    render: (job: FakeJob) => Promise<Buffer>
  ) {
    super(render)
  }

  settings() {
    const model = { remoteModel: REMOTE_MODEL }
    return { protocol: 'openai', dialect: DIALECT[this.flavour], model }
  }

  holdsUserData() {
    return this.jobs.some(({ id }) => !this.#erased.has(id))
  }

  forgetJobs() {
    for (const { id } of this.jobs) this.#erased.add(id)
  }

  protected kindOf(method: string, path: string) {
    if (method === 'POST') return 'create'
    return method === 'GET' && path.startsWith('/v1/videos/') ? 'read' : 'other'
  }

  protected async route(request: Request, { pathname }: URL) {
    const [, , route, id, content] = pathname.split('/')
    if (route === 'models') {
      return reply({ data: this.hasModel ? [{ id: REMOTE_MODEL }, { id: 'chat' }] : [] })
    }
    if (route === 'chat') {
      this.chats.push(await request.json())
      return reply({ choices: [{ message: { role: 'assistant', content: this.chatAnswer } }] })
    }
    if (request.method === 'POST') return this.#create(request, route === 'images')
    const job = this.jobs.find((each) => encodeURIComponent(each.id) === id)
    if (!job || this.#erased.has(job.id)) return reply({ detail: 'Video not found' }, 404)
    if (request.method === 'DELETE') return this.#delete(job)
    if (!content) return reply(this.#describe(job), this.#statusOf(job))
    const isEarly = this.flavour === 'SGLang' && this.#isFirst(`content ${job.id}`)
    return job.result && !isEarly ? new Response(job.result) : reply({ detail: 'In progress' }, 404)
  }

  async #create(request: Request, isPicture: boolean) {
    const { isForm, fields, files } = await readBody(request)
    const isMalformed =
      (this.flavour === 'SGLang' ? isForm && files.length === 0 : !isForm) ||
      (!isPicture && !/^[1-9]\d*$/.test(fields.seconds ?? '')) ||
      (fields.image_reference?.length ?? 0) > FIELD_BYTES ||
      (this.flavour === 'LiteLLM' && ('seed' in fields || 'num_frames' in fields))
    if (isMalformed) return reply({ detail: 'Invalid request' }, 400)
    const [width, height] = fields.size!.split('x').map(Number) as [number, number]
    const fps = Number(fields.fps ?? 16)
    const frames = isPicture ? 1 : Number(fields.num_frames ?? Number(fields.seconds) * fps)
    // A gateway's ids are base64, with its slashes and padding.
    const id = `video_${this.jobs.length}${this.flavour === 'LiteLLM' ? '/a+b==' : ''}`
    const asked = { id, prompt: fields.prompt!, width, height, frames, fps, files, sent: fields }
    if (this.flavour === 'LiteLLM' && this.decide({ ...asked, state: 'running' }) === 'refuse') {
      const message = `litellm.ContentPolicyViolationError: ${fields.prompt}`
      return reply({ error: { message, code: '400' } }, 400)
    }
    const job = this.start(asked)
    if (!isPicture) return reply({ id, status: 'queued', progress: 0 })
    await this.end(job)
    return reply({ data: [{ b64_json: job.result!.toString('base64') }] })
  }

  #delete(job: FakeJob) {
    if (this.flavour === 'LiteLLM') return reply({ detail: 'Method Not Allowed' }, 405)
    const isStopping = this.flavour === 'vLLM-Omni' && job.state === 'running'
    if (isStopping && this.#isFirst(`delete ${job.id}`)) return reply({ detail: 'Stopping' }, 409)
    if (isStopping) job.state = 'cancelled'
    this.#erased.add(job.id)
    return reply({ id: job.id, deleted: true })
  }

  #statusOf({ state, result, outcome }: FakeJob) {
    if (this.flavour !== 'vLLM-Omni' || state !== 'ended' || result) return 200
    return outcome === 'refuse' ? 400 : 500
  }

  #describe({ id, prompt, state, result, outcome }: FakeJob) {
    if (state === 'running') {
      const running = {
        'vLLM-Omni': { status: 'in_progress', progress: 40 },
        SGLang: { status: 'queued', progress: 0 },
        LiteLLM: { status: 'processing', progress: null }
      }
      return { id, prompt, error: null, ...running[this.flavour] }
    }
    if (result) return { id, prompt, status: 'completed', progress: 100 }
    const isRefused = outcome === 'refuse'
    const error =
      this.flavour === 'SGLang'
        ? { message: isRefused ? 'Blocked by the safety checker' : `Out of memory: ${prompt}` }
        : { code: isRefused ? 'moderation_blocked' : 500, message: `Could not make ${prompt}` }
    return { id, prompt, status: 'failed', error }
  }

  #isFirst(call: string) {
    return !this.#asked.has(call) && Boolean(this.#asked.add(call))
  }
}

import { WebSocketServer, type WebSocket } from 'ws'
import type { Graph } from '../comfyui/workflow'
import { FakeServer, reply, type FakeJob } from './fakeServer'

const WEIGHTS = 'tiny.safetensors'

const GRAPH = {
  weights: { class_type: 'UNETLoader', inputs: { unet_name: WEIGHTS } },
  first: { class_type: 'LoadImage', inputs: { image: '{{image}}' } },
  draw: {
    class_type: 'Draw',
    inputs: {
      model: ['weights', 0],
      start_image: ['first', 0],
      latent_image: ['weights', 1],
      ...{ text: '{{prompt}}', seed: '{{seed}}', width: '{{width}}', height: '{{height}}' },
      ...{ length: '{{frames}}', fps: '{{fps}}' }
    }
  },
  save: { class_type: 'SaveVideo', inputs: { video: ['draw', 0], filename_prefix: 'result' } }
}

/** ComfyUI's routes with their quirks, as in its server.py and execution.py. */
export class FakeComfy extends FakeServer {
  readonly files = new Map<string, Buffer>()
  readonly history = new Map<string, object>()
  /** Prompts that wait behind someone else's. */
  isBusy = false
  refusesSockets = false
  rejectsGraphs = false
  readonly #sockets = new Map<string, WebSocket>()
  readonly #socketServer = new WebSocketServer({
    server: this.http,
    verifyClient: () => !this.refusesSockets
  }).on('connection', (socket, { url }) => {
    // A reused client id replaces the earlier socket.
    this.#sockets.set(new URL(url!, this.url).searchParams.get('clientId')!, socket)
    socket.send(JSON.stringify({ type: 'status', data: {} }))
  })

  settings() {
    return { protocol: 'comfyui', model: { workflows: [{ graph: GRAPH }] } }
  }

  holdsUserData() {
    return this.history.size > 0 || [...this.files.values()].some((file) => file.length > 0)
  }

  override close() {
    for (const socket of this.#socketServer.clients) socket.terminate()
    return super.close()
  }

  /** The queue and the history are in memory only. */
  restart() {
    this.history.clear()
    for (const job of this.#queued()) job.state = 'cancelled'
    for (const socket of this.#socketServer.clients) socket.terminate()
  }

  reportProgress({ id }: FakeJob, value: number, max: number, node = 'draw') {
    const socket = this.#sockets.get(id)
    socket?.send(Buffer.from([0, 0, 0, 1, 0xff, 0xd8]))
    socket?.send(JSON.stringify({ type: 'progress', data: { prompt_id: id, node, value, max } }))
  }

  protected kindOf(method: string, path: string) {
    if (method === 'POST') return path === '/prompt' ? 'create' : 'other'
    return /^\/(history|view|queue)/.test(path) && this.jobs.length > 0 ? 'read' : 'other'
  }

  protected override ended(job: FakeJob) {
    super.ended(job)
    const subfolder = `photovideo/${job.id}`
    const video = { filename: 'result_00001_.mp4', subfolder, type: 'output' }
    if (job.result) this.files.set(`output/${subfolder}/${video.filename}`, job.result)
    const error = {
      node_type: 'Draw',
      exception_type: 'RuntimeError',
      exception_message: `${job.outcome === 'refuse' ? 'Content policy' : 'Failed'}: ${job.prompt}`,
      current_inputs: { text: [job.prompt] }
    }
    const outputs = job.result ? { save: { images: [video], animated: [true] } } : {}
    this.#record(job, outputs, job.result ? ['execution_success', {}] : ['execution_error', error])
  }

  protected async route(request: Request, { pathname, searchParams }: URL) {
    const [, route, id] = pathname.split('/')
    if (request.method === 'POST') return this.#post(route!, request)
    if (route === 'object_info') return reply({ [id!]: this.#nodeInfo(id!) })
    if (route === 'history')
      return reply(this.history.has(id!) ? { [id!]: this.history.get(id!) } : {})
    if (route === 'queue') {
      const items = this.#queued().map((job, number) => [number, job.id, job.sent, {}, ['save']])
      const others = [[0, 'someone-else', {}, {}, []]]
      const [running, pending] = this.isBusy ? [others, items] : [items, []]
      return reply({ queue_running: running, queue_pending: pending })
    }
    const path = ['type', 'subfolder', 'filename'].map((name) => searchParams.get(name)).join('/')
    return new Response(this.files.get(path), { status: this.files.has(path) ? 200 : 404 })
  }

  async #post(route: string, request: Request) {
    if (route === 'upload') return this.#upload(await request.formData())
    const body = (await request.json()) as { prompt: Graph; prompt_id?: string; delete: string[] }
    if (route === 'prompt') return this.#submit(body.prompt_id!, body.prompt)
    if (route === 'history') for (const id of body.delete) this.history.delete(id)
    for (const job of this.#queued()) {
      if (route === 'queue' && this.isBusy && body.delete.includes(job.id)) job.state = 'cancelled'
      if (route === 'interrupt' && !this.isBusy && (body.prompt_id ?? job.id) === job.id) {
        job.state = 'cancelled'
        this.#record(job, {}, ['execution_interrupted', {}])
      }
    }
    return new Response()
  }

  async #upload(form: FormData) {
    const file = form.get('image') as File
    const folder = `${form.get('type')}/${form.get('subfolder')}`
    const clashes = this.files.has(`${folder}/${file.name}`) && form.get('overwrite') !== 'true'
    const name = clashes ? file.name.replace('.', ' (1).') : file.name
    this.files.set(`${folder}/${name}`, Buffer.from(await file.arrayBuffer()))
    return reply({ name, subfolder: form.get('subfolder'), type: form.get('type') })
  }

  /** The same id twice makes two jobs. */
  #submit(id: string, graph: Graph) {
    const { text, width, height, length, fps } = graph.draw!.inputs as Record<string, never>
    const files = graph.first ? [this.files.get(`input/${graph.first.inputs.image}`)!] : []
    if (this.rejectsGraphs || !files.every((file) => file?.length)) {
      const node_errors = { draw: { class_type: 'Draw', errors: [{ details: text }] } }
      return reply({ error: { type: 'prompt_outputs_failed_validation' }, node_errors }, 400)
    }
    this.start({
      id,
      prompt: text!,
      width: width!,
      height: height!,
      frames: length!,
      fps: fps!,
      files,
      sent: graph
    })
    return reply({ prompt_id: id, number: this.jobs.length, node_errors: {} })
  }

  #record({ id, sent }: FakeJob, outputs: object, last: [string, object]) {
    const status_str = last[0] === 'execution_success' ? 'success' : 'error'
    const messages = [['execution_start', {}], last]
    this.history.set(id, { prompt: [0, id, sent], outputs, status: { status_str, messages } })
    for (const socket of this.#socketServer.clients) {
      socket.send(JSON.stringify({ type: 'status', data: {} }))
    }
  }

  #nodeInfo(classType: string) {
    const weights = { unet_name: [this.hasModel ? [WEIGHTS] : []] }
    return { input: { required: classType === 'UNETLoader' ? weights : {} }, output: [] }
  }

  #queued() {
    return this.jobs.filter((job) => job.state === 'running')
  }
}

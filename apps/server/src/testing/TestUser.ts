import { randomUUID } from 'node:crypto'
import { request } from 'node:http'
import { setTimeout as pause } from 'node:timers/promises'
import {
  BUILT_IN,
  isUnfinished,
  type ErrorBody,
  type Feed,
  type Install,
  type Job,
  type NewJob,
  type Output,
  type UploadState,
  type WalletDetails
} from '@photovideo/domain'

export interface Answer<Body> {
  status: number
  body: Body & Partial<ErrorBody>
}

export async function until<Value>(
  read: () => Value | Promise<Value>,
  longestPauseMs = 250
): Promise<NonNullable<Value>> {
  const giveUpAt = Date.now() + 120_000
  // A long wait slows down, to leave the CPU to whatever it waits for.
  for (let pauseMs = 20; Date.now() < giveUpAt; pauseMs = Math.min(longestPauseMs, pauseMs * 1.3)) {
    const value = await read()
    if (value) return value
    await pause(pauseMs)
  }
  throw new Error(`Gave up waiting for ${read}`)
}

/** 5 s at 1080p on a model that costs 2 a second: 20 credits. */
export function photoOrder(bytes: number, changes: Partial<NewJob> = {}): NewJob {
  return {
    mode: 'photoToVideo',
    modelId: BUILT_IN.depthCamera,
    prompt: 'slow push in',
    resolution: '1080p',
    seconds: 5,
    inputs: [{ role: 'image', bytes }],
    ...changes
  }
}

/** Needs no upload, and costs 1 credit a second. */
export function textOrder(changes: Partial<NewJob> = {}): NewJob {
  const text = { mode: 'textToVideo', modelId: BUILT_IN.paperScene, resolution: '480p' } as const
  return photoOrder(0, { ...text, prompt: 'a beach at sunset', inputs: [], ...changes })
}

/** One install, speaking plain HTTP, so that tests see statuses as any client would. */
export class TestUser {
  constructor(
    public url: string,
    readonly id: string,
    readonly token: string
  ) {}

  static async register(url: string) {
    const stranger = new TestUser(url, '', '')
    const { body } = await stranger.call<Install>('POST', '/installs', { platform: 'web' })
    return new TestUser(url, body.installId, body.token)
  }

  async call<Body = object>(method: string, path: string, body?: object, key?: string) {
    const isForm = body instanceof FormData
    const response = await fetch(this.url + path, {
      method,
      body: isForm ? body : JSON.stringify(body),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(!isForm && { 'content-type': 'application/json' }),
        ...(key && { 'idempotency-key': key })
      }
    })
    const text = await response.text()
    return { status: response.status, body: text ? JSON.parse(text) : {} } as Answer<Body>
  }

  private async expect<Body>(status: number, pending: Promise<Answer<Body>>): Promise<Body> {
    const answer = await pending
    if (answer.status !== status) throw new Error(`Unexpected ${JSON.stringify(answer)}`)
    return answer.body
  }

  tryOrder(order: object, key: string = randomUUID()) {
    return this.call<Job>('POST', '/jobs', order, key)
  }

  order(order: NewJob, key?: string) {
    return this.expect(201, this.tryOrder(order, key))
  }

  upload(jobId: string, bytes: Uint8Array, { role = 'image', index = 0, offset = 0 } = {}) {
    const path = `/jobs/${jobId}/inputs/${role}?index=${index}&offset=${offset}`
    return this.call<UploadState>('PUT', path, formWith(bytes))
  }

  /** Sends the start of a photo and leaves the request open. The result drops the connection. */
  async beginUpload(jobId: string, bytes: Uint8Array, offset = 0) {
    const headers = {
      authorization: `Bearer ${this.token}`,
      'content-type': 'multipart/form-data; boundary=edge'
    }
    const url = `${this.url}/jobs/${jobId}/inputs/image?offset=${offset}`
    const put = request(url, { method: 'PUT', headers }).on('error', () => {})
    put.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n')
    await new Promise((resolve) => put.write(bytes, resolve))
    return () => put.destroy()
  }

  async orderWithPhoto(photo: Uint8Array, changes: Partial<NewJob> = {}) {
    const { id } = await this.order(photoOrder(photo.length, changes))
    await this.expect(200, this.upload(id, photo))
    return this.job(id)
  }

  job(id: string) {
    return this.expect(200, this.call<Job>('GET', `/jobs/${id}`))
  }

  waitFor(id: string, isThere: (job: Job) => boolean) {
    return until(() => this.job(id).then((job) => (isThere(job) ? job : null)))
  }

  finished({ id }: { id: string }) {
    return this.waitFor(id, ({ status }) => !isUnfinished(status))
  }

  outputs(jobId: string) {
    return this.expect(200, this.call<Output[]>('GET', `/jobs/${jobId}/outputs`))
  }

  wallet() {
    return this.expect(200, this.call<WalletDetails>('GET', '/wallet'))
  }

  async credits() {
    return (await this.wallet()).credits
  }

  feed(since?: string) {
    return this.expect(200, this.call<Feed>('GET', since ? `/jobs?since=${since}` : '/jobs'))
  }

  redeem(productId: string, transactionId: string = randomUUID(), store = 'test', receipt = 'x') {
    const purchase = { store, productId, transactionId, receipt }
    return this.call<{ wallet: WalletDetails }>('POST', '/purchases', purchase)
  }

  async download(link: string) {
    return Buffer.from(await (await fetch(this.url + link)).arrayBuffer())
  }
}

export function formWith(bytes: Uint8Array) {
  const form = new FormData()
  form.set('file', new Blob([bytes]), 'any name')
  return form
}

/** A client's copy of its jobs, kept by polling. */
export class Mirror {
  readonly jobs = new Map<string, Job>()
  private cursor: string | undefined

  constructor(private readonly user: TestUser) {}

  async poll(): Promise<Map<string, Job>> {
    const page = await this.user.feed(this.cursor)
    for (const job of page.jobs) this.jobs.set(job.id, job)
    for (const id of page.deletedIds) this.jobs.delete(id)
    this.cursor = page.cursor
    return page.hasMore ? this.poll() : this.jobs
  }
}

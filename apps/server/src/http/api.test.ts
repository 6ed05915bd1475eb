import { randomUUID } from 'node:crypto'
import { mkdtemp, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { Job, Shot } from '@photovideo/domain'
import { sql } from 'drizzle-orm'
import { afterAll, describe, expect, it } from 'vitest'
import { installs } from '../db/schema'
import { describeError, openLog } from '../log'
import { removePath } from '../storage/jobFiles'
import { makePhoto } from '../testing/fixtures'
import { formWith, photoOrder, TestUser, textOrder } from '../testing/TestUser'
import { useScriptedServer } from '../testing/useScriptedServer'

const photo = await makePhoto()
const webBuild = await mkdtemp(join(tmpdir(), 'photovideo-web-'))
await writeFile(join(webBuild, 'index.html'), '<title>The app</title>')
afterAll(() => removePath(webBuild))

const logged: string[] = []
const suite = useScriptedServer(
  {
    webBuild,
    log: openLog('info', { write: (line) => void logged.push(line) }),
    limits: { unfinishedJobs: 6, promptsPerMinute: 4, installsPerHour: 40 }
  },
  1
)
const { newUser, models } = suite
const get = (path: string, headers = {}) => fetch(suite.server.url + path, { headers })

async function describedRoutes() {
  const { paths } = (await (await get('/openapi.json')).json()) as {
    paths: Record<string, Record<string, { security?: unknown[] }>>
  }
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => {
      return { method: method.toUpperCase(), path, open: security?.length === 0 }
    })
  )
}

describe('access', () => {
  it('asks for a token on every route but four', async () => {
    const routes = await describedRoutes()
    expect(routes.filter(({ open }) => open).map(({ path }) => path)).toEqual([
      '/health',
      '/installs',
      '/models',
      '/files/{kind}/{id}/{name}'
    ])
    const { id } = await newUser()
    const guarded = routes.filter(({ open }) => !open)
    expect(guarded).toHaveLength(15)
    for (const token of ['', 'wrong', id]) {
      for (const { method, path } of guarded) {
        const stranger = new TestUser(suite.server.url, id, token)
        const { status } = await stranger.call(method, path.replace(/\{\w+\}/g, id))
        expect(`${method} ${path} ${status}`).toBe(`${method} ${path} 401`)
      }
    }
  })

  it("answers 404 for another install's ids on every route that takes one", async () => {
    const [owner, other] = [await newUser(), await newUser()]
    const job = await suite.succeed(owner, await owner.orderWithPhoto(photo, { shots: 2 }))
    const [output] = await owner.outputs(job.id)
    const ids = { installs: owner.id, jobs: job.id, outputs: output!.id }
    const routes = (await describedRoutes()).filter((one) => !one.open && one.path.includes('{id}'))
    expect(routes).toHaveLength(8)
    for (const { method, path } of routes) {
      const id = ids[path.split('/')[1] as keyof typeof ids]
      const body = { POST: { format: 'gif' }, PUT: formWith(photo) }[method]
      for (const tried of [id, randomUUID(), 'no-id']) {
        const url = path.replace('{id}', tried).replace('{role}', 'image').replace('{index}', '0')
        const { status } = await other.call(method, url, body)
        expect(`${method} ${url} ${status}`).toBe(`${method} ${url} 404`)
      }
    }
    for (const source of [{ outputId: output!.id }, { inputId: job.inputs[0]!.id }]) {
      const order = photoOrder(0, { inputs: [{ role: 'image', ...source }] })
      expect((await other.tryOrder(order)).status).toBe(404)
    }
    expect((await other.feed()).jobs).toEqual([])
    expect(await owner.job(job.id)).toEqual(job)
  })

  it('stores no token', async () => {
    const { token } = await newUser()
    const rows = await suite.server.services.db.select().from(installs)
    expect(JSON.stringify(rows)).not.toContain(token)
  })
})

describe('signed links', () => {
  it('serve ranges under a clean name, with no token, and stay the same', async () => {
    const user = await newUser()
    const job = await suite.finishedVideo(user)
    const [output] = await user.outputs(job.id)
    const part = await get(output!.url, { range: 'bytes=0-1' })
    expect([part.status, await part.text()]).toEqual([206, job.id.slice(0, 2)])
    expect(Object.fromEntries(part.headers)).toMatchObject({
      'content-range': 'bytes 0-1/36',
      'content-type': 'video/mp4',
      'content-disposition': expect.stringMatching(/^inline; filename="photovideo-\w{8}\.mp4"$/)
    })
    const beyond = await get(output!.url, { range: 'bytes=99-' })
    expect([beyond.status, await beyond.json()]).toMatchObject([416, { code: 'invalid_range' }])
    expect((await user.feed()).jobs[0]!.thumbnailUrl).toBe(job.thumbnailUrl)
    expect(output).not.toHaveProperty('storagePath')
  })

  it('are refused when altered, expired or deleted', async () => {
    const user = await newUser()
    const [job, second] = [await suite.finishedVideo(user), await suite.finishedVideo(user)]
    const [{ id, url }, other] = [
      (await user.outputs(job.id))[0]!,
      (await user.outputs(second.id))[0]!
    ]
    const altered = [
      url.slice(0, -1),
      `${url.slice(0, -2)}é`,
      url.split('?')[0]!,
      url.replace('expires=', 'expires=9'),
      url.replace('/output/', '/thumbnail/'),
      url.replace('.mp4', '.html'),
      url.replace(id, other.id)
    ]
    for (const link of altered) expect([link, (await get(link)).status]).toEqual([link, 404])
    const file = { kind: 'output', id, name: 'a.mp4' } as const
    expect((await get(suite.server.services.links.sign(file, new Date(1000)))).status).toBe(410)
    await user.call('DELETE', `/jobs/${job.id}`)
    expect((await get(url)).status).toBe(404)
  })
})

describe('prompts', () => {
  it('enhances a prompt and plans shots, for free', async () => {
    const user = await newUser()
    const request = { prompt: 'cat on beach', mode: 'photoToVideo', seconds: 6, shots: 3 }
    const enhanced = await user.call<{ enhancedPrompt: string }>('POST', '/prompt/enhance', request)
    expect(enhanced.body.enhancedPrompt).toMatch(/cat on beach.+/i)
    const planned = await user.call<{ shotPlan: Shot[] }>('POST', '/prompt/shots', request)
    expect(planned.body.shotPlan).toHaveLength(3)
    for (const changes of [{ shots: 7 }, { seconds: 1e9 }, { mode: 'audio' }]) {
      expect((await user.call('POST', '/prompt/shots', { ...request, ...changes })).status).toBe(
        422
      )
    }
    expect(await user.credits()).toBe(40)
  })
})

describe('the web', () => {
  it("opens the app on its own routes, and never on the API's", async () => {
    const page = { accept: 'text/html' }
    for (const path of ['/', '/result/1', '/compose/photoToVideo']) {
      expect(await (await get(path, page)).text()).toContain('The app')
    }
    expect(await (await get('/jobs/1/nothing', page)).json()).toMatchObject({ code: 'not_found' })
    expect((await get('/missing.js')).status).toBe(404)
    expect((await fetch(`${suite.server.url}/health`, { method: 'HEAD' })).status).toBe(204)
  })

  it('keeps jobs out of caches, and has them emptied on deletion', async () => {
    const user = await newUser()
    const { id, thumbnailUrl } = await suite.finishedVideo(user)
    const headers = { authorization: `Bearer ${user.token}` }
    expect((await get('/jobs', headers)).headers.get('cache-control')).toBe('no-store')
    expect((await get(thumbnailUrl!)).headers.get('cache-control')).toMatch(/^private, max-age/)
    const deleted = await fetch(`${user.url}/jobs/${id}`, { method: 'DELETE', headers })
    expect(deleted.headers.get('clear-site-data')).toBe('"cache"')
  })

  it('lets a local dev server call, and no other site', async () => {
    const allowed = async (origin: string) => {
      const headers = { origin, 'access-control-request-method': 'PUT' }
      const answer = await fetch(`${suite.server.url}/jobs`, { method: 'OPTIONS', headers })
      return answer.headers.get('access-control-allow-origin')
    }
    expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081')
    expect(await allowed('http://localhost.example')).toBeNull()
  })
})

describe('the log', () => {
  it('holds no prompt or token', async () => {
    const user = await newUser()
    const prompt = 'a beach by my secret garden'
    const job = await user.order(textOrder({ prompt }))
    const failed = await suite.fail(user, job, new Error(`Cannot draw "${prompt}"`))
    expect(failed).toMatchObject({ status: 'refunded', errorCode: 'render_failed' })
    const query = suite.server.services.db.execute(sql`select 1 / 0, ${prompt}::text`)
    const everything = [...logged, describeError(await query.catch((error) => error))].join()
    expect(everything).toMatch(/Cannot draw.*division by zero/s)
    expect(everything).not.toContain(prompt)
    expect(everything).not.toContain(user.token)
  })
})

describe('limits', () => {
  it("runs a newcomer's job before another install's backlog", async () => {
    const [busy, newcomer] = [await newUser(), await newUser()]
    const backlog: Job[] = []
    for (let count = 0; count < 6; count++) backlog.push(await busy.order(textOrder()))
    expect((await busy.tryOrder(textOrder())).body.code).toBe('too_many_jobs')
    expect(await busy.credits()).toBe(10)

    const late = await newcomer.order(textOrder())
    await suite.succeed(busy, backlog[0]!)
    await suite.succeed(newcomer, late)
    await models.started(backlog[1]!)
    expect([...models.runs.keys()]).toEqual([backlog[0]!.id, late.id, backlog[1]!.id])
  })

  it('refuses bodies that are too large or malformed', async () => {
    const user = await newUser()
    expect((await user.tryOrder({ prompt: 'x'.repeat(300_000) })).status).toBe(413)
    const large = formWith(Buffer.alloc(31 * 2 ** 20))
    expect((await user.call('POST', '/photos/analysis', large)).status).toBe(413)
    const headers = { 'content-type': 'application/json' }
    for (const body of ['{', '', '{"platform":"ios","pushToken":"\\u0000"}']) {
      const answer = await fetch(`${user.url}/installs`, { method: 'POST', headers, body })
      expect([answer.status, await answer.json()]).toMatchObject([422, { code: 'invalid_request' }])
    }
  })

  it('limits rates by install, and new installs by address', async () => {
    const [eager, calm] = [await newUser(), await newUser()]
    const enhance = async (user: TestUser) =>
      (await user.call('POST', '/prompt/enhance', { prompt: 'cat', mode: 'photoToVideo' })).status
    const statuses = await Promise.all([eager, eager, eager, eager, eager].map(enhance))
    expect([...statuses.sort(), await enhance(calm)]).toEqual([200, 200, 200, 200, 429, 200])

    const register = () => calm.call('POST', '/installs', { platform: 'ios' })
    await Promise.all(Array.from({ length: 40 }, register))
    expect(await register()).toMatchObject({ status: 429, body: { code: 'rate_limited' } })
  })
})

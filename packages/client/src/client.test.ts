import { describe, expect, it } from 'vitest'
import { ApiError, connectApi, isTransient, NetworkError, uploadInput } from './index'

const connect = (fetch) =>
  connectApi({ baseUrl: 'http://server.test/', readToken: () => 'secret', fetch })

describe('connectApi', () => {
  it("throws the server's code and message", async () => {
    const body = { code: 'insufficient_credits', message: 'You need 20 credits.' }
    const error = await connect(async () => Response.json(body, { status: 402 }))
      .wallet.get()
      .catch((thrown) => thrown)
    expect(error).toBeInstanceOf(ApiError)
    expect(error).toMatchObject({ status: 402, ...body })
    expect(isTransient(error)).toBe(false)
  })

  it.each([
    ['a lost connection', () => Promise.reject(new TypeError('failed'))],
    ['a Wi-Fi sign-in page', async () => new Response('<html>')],
    ["a proxy's error page", async () => new Response('<html>', { status: 502 })]
  ])('treats %s as worth another try', async (_, fetch) => {
    expect(await connect(fetch).wallet.get().catch(isTransient)).toBe(true)
  })

  it('sends the token only where it is needed, and resolves links', async () => {
    const seen = []
    const api = connect(async (url, init) => {
      seen.push([url, init.headers.Authorization])
      const files = [{ url: '/files/a', name: 'a.gif', mime: 'image/gif' }]
      return Response.json(url.endsWith('/models') ? [] : { files })
    })
    await api.models.list()
    const [file] = await api.outputs.export('1', 'gif')
    expect(file.url).toBe('http://server.test/files/a')
    expect(seen).toEqual([
      ['http://server.test/models', undefined],
      ['http://server.test/outputs/1/exports', 'Bearer secret']
    ])
  })
})

describe('uploadInput', () => {
  const file = Uint8Array.from({ length: 100 }, (_, index) => (index * 37) % 256)
  const upload = {
    jobId: 'job',
    role: 'image',
    index: 0,
    bytes: file.length,
    chunkBytes: 19,
    readChunk: (offset, length) => file.subarray(offset, offset + length)
  }

  it("resumes from the server's offset after a reply is lost at 95%", async () => {
    const stored = []
    const api = connect(async (url, init) => {
      if (Number(new URL(url).searchParams.get('offset')) !== stored.length) {
        const body = { code: 'wrong_offset', message: 'Resume.', received: stored.length }
        return Response.json(body, { status: 409 })
      }
      const form = await new Response(init.body, { headers: init.headers }).formData()
      stored.push(...new Uint8Array(await form.get('file').arrayBuffer()))
      if (stored.length === 95) throw new TypeError('connection reset')
      return Response.json({ received: stored.length, complete: stored.length === file.length })
    })
    await expect(uploadInput(api.jobs, upload)).rejects.toBeInstanceOf(NetworkError)
    await uploadInput(api.jobs, upload)
    expect(stored).toEqual([...file])
  })

  it('stops when the file has shrunk', async () => {
    const shrunk = { ...upload, readChunk: () => new Uint8Array(3) }
    await expect(uploadInput(connect(fetch).jobs, shrunk)).rejects.toThrow('The file changed')
  })
})

import { existsSync } from 'node:fs'
import { join, sep } from 'node:path'
import fastifyStatic from '@fastify/static'
import { notFound } from '../errors'
import type { Api } from './api'

const API_PATH = /^\/(health|installs|models|wallet|jobs|outputs|prompt|photos|purchases|files)\b/

/** The bundler puts a hash in these names. */
const UNCHANGING = `${sep}_expo${sep}static${sep}`

/** Serves the app's web build where there is one; its own routes all open `index.html`. */
export async function serveWebBuild(api: Api, folder: string | undefined): Promise<void> {
  const root = folder && existsSync(join(folder, 'index.html')) ? folder : undefined
  if (root) {
    await api.register(async (web) => {
      await web.register(fastifyStatic, {
        root,
        decorateReply: false,
        cacheControl: false,
        setHeaders(reply, path) {
          const lasting = path.includes(UNCHANGING)
          reply.header('cache-control', lasting ? 'max-age=31536000, immutable' : 'no-cache')
        }
      })
    })
  }

  api.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html')
    if (!root || !wantsPage || API_PATH.test(request.url)) throw notFound('address')
    return reply.sendFile('index.html', root)
  })
}

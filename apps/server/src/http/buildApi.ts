import cors from '@fastify/cors'
import multipart from '@fastify/multipart'
import fastifyStatic from '@fastify/static'
import swagger from '@fastify/swagger'
import { errorBodySchema } from '@photovideo/domain'
import Fastify from 'fastify'
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider
} from 'fastify-type-provider-zod'
import { installRoutes } from '../installs/routes'
import { jobRoutes } from '../jobs/routes'
import { modelRoutes } from '../models/routes'
import { outputRoutes } from '../outputs/routes'
import { promptRoutes } from '../prompts/routes'
import type { Verifiers } from '../purchases/verifier'
import type { Services } from '../services'
import { MINUTE } from '../time'
import { uploadRoutes } from '../uploads/routes'
import { walletRoutes } from '../wallet/routes'
import { errorAnswerer } from './answerError'
import { NO_CONTENT, OPEN, type Api } from './api'
import { guardRoutes } from './guard'
import { serveWebBuild } from './webBuild'

export interface ApiOptions {
  verifiers: Verifiers
  webBuild?: string
  /** Addresses of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[]
  corsOrigins?: string[]
}

const JSON_BODY_BYTES = 256 * 1024
const DEV_SERVER = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/

function describeApi(api: Api): PromiseLike<unknown> {
  return api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ai Photo Video Generator', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }]
    },
    transform(route) {
      const response = { ...(route.schema?.response as object), '4xx': errorBodySchema }
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } })
    }
  })
}

/** Many clients name JSON on every call, with or without a body. */
function allowEmptyJson(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error')
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parse(request, body, done))
  )
}

export async function buildApi(services: Services, options: ApiOptions): Promise<Api> {
  const answerError = errorAnswerer(services.log)
  const api = Fastify({
    bodyLimit: JSON_BODY_BYTES,
    connectionTimeout: 10 * MINUTE,
    forceCloseConnections: true,
    trustProxy: options.trustedProxies ?? false,
    frameworkErrors: answerError
  }).withTypeProvider<ZodTypeProvider>()
  api.setValidatorCompiler(validatorCompiler)
  api.setSerializerCompiler(serializerCompiler)
  api.setErrorHandler(answerError)
  allowEmptyJson(api)

  await api.register(cors, {
    origin: [DEV_SERVER, ...(options.corsOrigins ?? [])],
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['content-disposition', 'content-range', 'retry-after'],
    maxAge: 7200
  })
  await api.register(multipart)
  await api.register(fastifyStatic, { serve: false })
  await describeApi(api)
  await serveWebBuild(api, options.webBuild)

  api.get('/health', { schema: { ...OPEN, summary: 'Is it up?', ...NO_CONTENT } }, (_, reply) => {
    reply.code(204).send(null)
  })
  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger())

  await api.register(async (guarded: Api) => {
    await guardRoutes(guarded, services)
    installRoutes(guarded, services)
    modelRoutes(guarded, services)
    walletRoutes(guarded, services, options.verifiers)
    jobRoutes(guarded, services)
    uploadRoutes(guarded, services)
    outputRoutes(guarded, services)
    promptRoutes(guarded, services)
  })
  return api
}

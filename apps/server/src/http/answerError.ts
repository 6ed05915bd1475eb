import { UserFacingError } from '@photovideo/domain'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { asDiskFull, hasErrorCode, notFound, Refusal } from '../errors'
import type { Log } from '../log'

const NUL_IN_TEXT = '22021'

function describeInvalid({ validation, validationContext }: FastifyError): Refusal {
  if (validationContext === 'params') return notFound('address')
  const { instancePath, message = 'Invalid' } = validation![0]!
  const path = instancePath.split('/').filter(Boolean)
  if (path[0] === 'shotPlan' && path[1]) {
    const shot = [`Shot ${Number(path[1]) + 1}`, ...path.slice(2)].join(', ')
    return new Refusal(422, 'invalid_shot_plan', `${shot}: ${message}`)
  }
  // Our own messages are whole sentences, and name their subject.
  const place = message.endsWith('.') ? '' : `${path.join('.') || validationContext}: `
  return new Refusal(422, 'invalid_request', place + message)
}

function toRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error
  if (error instanceof UserFacingError) return new Refusal(422, error.code, error.message)
  if (error.validation) return describeInvalid(error)
  if (hasErrorCode(error, NUL_IN_TEXT)) {
    return new Refusal(422, 'invalid_request', 'Text cannot hold a NUL character.')
  }
  const { statusCode = 500, message } = error
  if (statusCode === 413) return new Refusal(413, 'too_large', 'The request is too large.')
  if (statusCode === 416) return new Refusal(416, 'invalid_range', 'The file is shorter than that.')
  return statusCode < 500 ? new Refusal(422, 'invalid_request', message) : null
}

type Answerer = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void

export function errorAnswerer(log: Log): Answerer {
  return (error, request, reply) => {
    const { status, code, message, extra } =
      asDiskFull(error) ??
      toRefusal(error) ??
      new Refusal(500, 'server_error', 'The server failed. Try again.')
    // The route's pattern, never the URL, which may be a signed one.
    if (status >= 500) log.error({ err: error, route: request.routeOptions.url }, 'Request failed.')
    reply.code(status).send({ code, message, ...extra })
  }
}

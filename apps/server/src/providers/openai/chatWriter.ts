import {
  checkShotPlan,
  JOINS,
  LIMITS,
  MODE_DESCRIPTORS,
  MOVES,
  shotSchema,
  type EnhanceRequest,
  type Shot,
  type ShotsRequest
} from '@photovideo/domain'
import { z } from 'zod'
import type { Endpoint } from '../remote/endpoint'
import { providerFailed } from '../remote/failures'

/** Someone is waiting, and the built-in writer answers at once instead. */
const CHAT_TIMEOUT_MS = 10_000

/** Each call rejects on any failure, so that the caller can answer in the built-in way. */
export interface Writer {
  enhance(request: EnhanceRequest): Promise<string>
  planShots(request: ShotsRequest): Promise<Shot[]>
}

const choiceSchema = z.object({ message: z.object({ content: z.string() }) })
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) })
const planSchema = z.object({ shots: z.array(shotSchema.omit({ framing: true })) })

function enhanceInstructions({ mode }: EnhanceRequest): string {
  const { title, summary } = MODE_DESCRIPTORS[mode]
  return `The user's message is a prompt for a "${title}" model (${summary.toLowerCase()}). \
Answer with one or two sentences to put after it, in its language, that add fitting detail, light \
and mood. Do not repeat it, contradict it or answer it. Write nothing else.`
}

function planInstructions({ seconds, shots }: ShotsRequest): string {
  const count = shots ?? `${LIMITS.minShots} to ${LIMITS.maxShots}`
  return `Split the user's message into ${count} shots of one video, keeping all its ideas and its \
language. Answer with JSON only: {"shots": [{"prompt", "seconds", "move", "join"}]}. Each shot \
lasts ${LIMITS.minShotSeconds} s or more, in steps of ${LIMITS.shotSecondsStep}, and they add up \
to exactly ${seconds}. move is one of: ${MOVES.join(', ')}. join is one of: ${JOINS.join(', ')}.`
}

function readPlan(answer: string): Shot[] | undefined {
  try {
    // Models wrap JSON in prose and code fences, whatever they are told.
    const json = answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1)
    return planSchema.parse(JSON.parse(json)).shots
  } catch {
    return undefined
  }
}

export function chatWriter(endpoint: Endpoint, model: string, isWell: () => boolean): Writer {
  async function ask(instructions: string, prompt: string): Promise<string> {
    if (!isWell()) throw providerFailed('is not ready')
    const messages = [
      { role: 'system', content: instructions },
      { role: 'user', content: prompt }
    ]
    const call = { body: { model, messages }, signal: AbortSignal.timeout(CHAT_TIMEOUT_MS) }
    const { choices } = await endpoint.json('/v1/chat/completions', completionSchema, call)
    return choices[0].message.content.replace(/^.*<\/think>/s, '').trim()
  }

  return {
    async enhance(request) {
      const words = request.prompt.trim()
      const addition = await ask(enhanceInstructions(request), words)
      const joint = /\p{P}$/u.test(words) ? ' ' : '. '
      const enhanced = addition.startsWith(words) ? addition : words + joint + addition
      const isLonger = addition !== '' && enhanced !== words
      if (!isLonger || enhanced.length > LIMITS.promptCharacters || enhanced.includes('\0')) {
        throw providerFailed('wrote no usable prompt')
      }
      return enhanced
    },

    async planShots(request) {
      const plan = readPlan(await ask(planInstructions(request), request.prompt))
      const hasCount = plan?.length === (request.shots ?? plan?.length)
      if (!plan || !hasCount || checkShotPlan(plan, request.seconds)) {
        throw providerFailed('wrote no usable shot plan')
      }
      return plan
    }
  }
}

import { answerCalls } from '../threads/workerCalls'
import { openTracker } from './tracker'

const calls = { follow: openTracker() }
export type TrackerCalls = typeof calls

answerCalls(calls)

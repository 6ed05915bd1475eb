import type { Ambience } from '@photovideo/domain'
import { answerCalls } from '../threads/answerCalls'
import { compose, type Brief } from './compose'
import { mix } from './mix'

const calls = {
  perform: (brief: Brief, ambience?: Ambience): Float32Array =>
    mix(compose(brief), brief.seconds, ambience)
}
export type MusicCalls = typeof calls

answerCalls(calls)

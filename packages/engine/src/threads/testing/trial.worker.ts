import { UserFacingError } from '@photovideo/domain'
import { answerCalls } from '../answerCalls'

const calls = {
  double: (value: number) => 2 * value,
  refuse() {
    throw new UserFacingError('no', 'No.')
  },
  die: () => process.exit(),
  spin() {
    for (;;);
  }
}
export type TrialCalls = typeof calls

answerCalls(calls)

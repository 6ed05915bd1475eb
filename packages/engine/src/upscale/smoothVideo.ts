import { encodeSteps, type StepEncoding } from '../rework/encodeSteps'
import { smoothSteps, type SmoothOptions } from './smoothSteps'

/** Like `transcodeVideo`, but it makes in-between frames from the motion instead of repeating any. */
export function smoothVideo(path: string, options: SmoothOptions & StepEncoding): Promise<void> {
  return encodeSteps(options, (bench) => smoothSteps(bench, path, options))
}

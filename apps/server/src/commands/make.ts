import { RESOLUTIONS, UserFacingError } from '@photovideo/domain'
import { Command, InvalidOptionArgumentError, Option } from 'commander'
import type { MakeOptions } from '../pipeline/makeVideo'
import { progressBar } from '../progressBar'

const INTERRUPTED_STATUS = 130

function wholeNumber(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidOptionArgumentError('It must be a whole number.')
  return Number(text)
}

async function make(photo: string, options: MakeOptions): Promise<void> {
  const interruption = new AbortController()
  for (const name of ['SIGINT', 'SIGTERM']) process.once(name, () => interruption.abort())
  const { signal } = interruption
  const { makeVideo } = await import('../pipeline/makeVideo')
  try {
    console.log(await makeVideo(photo, options, { signal, onProgress: progressBar() }))
  } catch (error) {
    if (!signal.aborted && !(error instanceof UserFacingError)) throw error
    console.error(signal.aborted ? '\nStopped.' : (error as Error).message)
    process.exitCode = signal.aborted ? INTERRUPTED_STATUS : 1
  }
}

export const makeCommand = new Command('make')
  .description('Make one video from a photo, with no server and no wallet')
  .arguments('<photo>')
  .requiredOption('--prompt <text>', 'what the video should do')
  .requiredOption('--out <file>', 'where to write the MP4')
  .option('--seconds <n>', 'its length', wholeNumber, 5)
  .addOption(new Option('--resolution <r>', 'its size').choices([...RESOLUTIONS]).default('1080p'))
  .option('--shots <n>', 'plan 2 to 6 shots from the prompt', wholeNumber)
  .option('--model <id>', 'a model from "photovideo models" (default: the first that can)')
  .option('--models <file>', 'a YAML or JSON file of more providers and models')
  .action(make)

import { UserFacingError } from '@photovideo/domain'
import { Command } from 'commander'
import { makeCommand } from './commands/make'
import { modelsCommand } from './commands/models'
import { serveCommand, workerCommand } from './commands/serve'

const program = new Command('photovideo').description('Turns a photo into a video.')
for (const command of [serveCommand, workerCommand, modelsCommand, makeCommand]) {
  program.addCommand(command)
}

try {
  await program.parseAsync()
} catch (error) {
  console.error(error instanceof UserFacingError ? error.message : error)
  process.exitCode = 1
}

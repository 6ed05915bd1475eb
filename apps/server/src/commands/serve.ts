import { homedir } from 'node:os'
import { join } from 'node:path'
import { Command, InvalidOptionArgumentError } from 'commander'
import type { BackendFlags, ServeFlags } from './runBackend'

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65535) return Number(text)
  throw new InvalidOptionArgumentError('A port is a number from 0 to 65535.')
}

function backendCommand(name: string, description: string): InstanceType<typeof Command> {
  return new Command(name)
    .description(description)
    .option('--data-dir <folder>', 'where jobs are kept', join(homedir(), '.photovideo'))
    .option('--models <file>', 'a YAML or JSON file of more providers and models')
    .option('--stand-in', 'for tests: simulated models in place of real ones')
    .option('--force-failure', 'with --stand-in: fail every job')
}

// The backend is imported late, so that the other commands start without it.

export const serveCommand = backendCommand('serve', "run the API, a worker and the app's web build")
  .option('--port <number>', 'the port to listen on; 0 takes a free one', parsePort, 8787)
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .option('--test-purchases', 'accept test receipts, which cost nothing')
  .option('--no-worker', 'leave the jobs to `photovideo worker`')
  .action(async (flags: ServeFlags) => (await import('./runBackend')).serve(flags))

export const workerCommand = backendCommand(
  'worker',
  'run one more worker; needs DATABASE_URL'
).action(async (flags: BackendFlags) => (await import('./runBackend')).work(flags))

import { spawn, spawnSync, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import { delimiter, join } from 'node:path'

export const ROOT = join(import.meta.dirname, '../..')
export const MOBILE = join(ROOT, 'apps/mobile')

/** Our tools come first on the path, and Expo's call nobody. */
export const TOOL_ENV: NodeJS.ProcessEnv = {
  ...process.env,
  PATH: join(ROOT, 'node_modules/.bin') + delimiter + process.env.PATH,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  npm_config_global: 'false'
}

/** Compilers make much short-lived garbage, and collect it less often with room for it. */
export const BUILD_ENV: NodeJS.ProcessEnv = {
  ...TOOL_ENV,
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`
}

export function isOnPath(program: string): boolean {
  return spawnSync('sh', ['-c', 'command -v "$0"', program]).status === 0
}

/** Runs a command on this terminal, passing on a request to stop, and gives its exit status. */
export async function runCommand(command: string[], options: SpawnOptions = {}): Promise<number> {
  const [program, ...args] = command
  const child = spawn(program!, args, { cwd: ROOT, env: TOOL_ENV, stdio: 'inherit', ...options })
  // The terminal sends Ctrl-C to the child by itself; we only wait for it to finish.
  const wait = (): void => {}
  const stop = (): void => void child.kill()
  process.on('SIGINT', wait).on('SIGTERM', stop)
  const [status] = (await once(child, 'exit')) as [number | null]
  process.off('SIGINT', wait).off('SIGTERM', stop)
  return status ?? 1
}

export function fail(message: string): never {
  console.error(message)
  process.exit(1)
}

/** Standard output is left to the command that the user asked for. */
export async function runStep(command: string[], options: SpawnOptions = {}): Promise<void> {
  const status = await runCommand(command, { stdio: ['ignore', 2, 2], ...options })
  if (status !== 0) fail(`\`${command.join(' ')}\` failed.`)
}

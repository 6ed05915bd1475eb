import { join } from 'node:path'
import { buildServer, SERVER_BUNDLE } from './buildServer'
import { ROOT, runCommand } from './commands'

/** Runs the command from where the user stands, so that their relative paths hold. */
export async function runPhotovideo(args: string[]): Promise<void> {
  await buildServer()
  const cwd = process.env.INIT_CWD ?? process.cwd()
  process.exitCode = await runCommand([process.execPath, join(ROOT, SERVER_BUNDLE), ...args], {
    cwd
  })
}

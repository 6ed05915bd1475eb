import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { buildServer } from '../../../../scripts/setup/buildServer'

const COMMAND = fileURLToPath(new URL('../../../../bin/photovideo.js', import.meta.url))

let built: Promise<unknown> | undefined

/** The command as it is installed, in a process of its own, once it says that it is ready, or has exited. */
export async function runPhotovideo(args: string[], env: NodeJS.ProcessEnv = {}) {
  await (built ??= buildServer())
  const child = spawn(process.execPath, [COMMAND, ...args], {
    env: { ...process.env, DATABASE_URL: undefined, ...env },
    stdio: ['ignore', 'pipe', 'pipe']
  })
  const exited = once(child, 'close').then(([status]) => status as number | null)
  const output = { stdout: '', stderr: '' }
  child.stderr.on('data', (text) => (output.stderr += text))
  const ready = new Promise<void>((resolve) => {
    child.stdout.on('data', (text) => {
      output.stdout += text
      if (/^(Listening on|Waiting for jobs).*\n/m.test(output.stdout)) resolve()
    })
  })
  await Promise.race([ready, exited])
  return {
    pid: child.pid!,
    url: output.stdout.match(/^Listening on (\S+)/m)?.[1] ?? '',
    output,
    exited,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal)
      return exited
    }
  }
}

export type Photovideo = Awaited<ReturnType<typeof runPhotovideo>>

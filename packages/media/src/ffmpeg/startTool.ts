import { spawn } from 'node:child_process'
import type { Readable, Writable } from 'node:stream'
import { UserFacingError } from '@photovideo/domain'
import { explainFullDisk } from '../faults'

export interface ToolOptions {
  signal?: AbortSignal
  /** For work on a file that nobody has checked yet. A job's own deadline comes as `signal`. */
  timeLimitMs?: number
}

export interface RunningTool {
  stdin: Writable
  stdout: Readable
  /** Resolves with the end of the tool's log once it has exited well and `stdout` is drained. */
  done: Promise<string>
  stop(): void
}

/**
 * Runs its arguments, and kills them when descriptor 3 closes. The system closes it however this
 * process ends, so not even `kill -9` leaves an ffmpeg behind. Ctrl-C is left to this process.
 */
const LEASH = `trap '' INT
exec 4<&0
"$@" <&4 3<&- 4<&- & tool=$!
{ read -r _ <&3; kill -9 $tool; } >/dev/null 2>&1 4<&- & guard=$!
wait $tool; status=$?
kill -9 $guard 2>/dev/null; wait $guard 2>/dev/null
exit $status`

/** Frames are megabytes each. On Linux, this spares a page fault for every 4 kB of them. */
const HUGE_PAGES = { GLIBC_TUNABLES: 'glibc.malloc.hugetlb=1' }

const COMMAND_NOT_FOUND = 127
const LOG_CHARACTERS = 4000

function failureOf(tool: string, status: number | null, log: string): unknown {
  if (status === COMMAND_NOT_FOUND) {
    return new UserFacingError('ffmpeg_missing', `${tool} is not installed on the server.`)
  }
  return explainFullDisk(new Error(`${tool} ended with status ${status}: ${log.trim()}`))
}

export function startTool(
  tool: 'ffmpeg' | 'ffprobe',
  args: readonly string[],
  { signal, timeLimitMs }: ToolOptions = {}
): RunningTool {
  signal?.throwIfAborted()
  const child = spawn(
    '/bin/sh',
    ['-c', LEASH, 'sh', tool, '-hide_banner', '-v', 'error', ...args],
    { stdio: ['pipe', 'pipe', 'pipe', 'pipe'], env: { ...HUGE_PAGES, ...process.env } }
  )
  const stop = (): void => void child.stdio[3]?.destroy()
  let timedOut = false
  const timer =
    timeLimitMs &&
    setTimeout(() => {
      timedOut = true
      stop()
    }, timeLimitMs)
  signal?.addEventListener('abort', stop)

  let log = ''
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    log = (log + text).slice(-LOG_CHARACTERS)
  })
  // A broken pipe only echoes the tool's own failure, which `done` reports.
  child.stdin.on('error', () => {})

  const done = new Promise<number | null>((resolve, reject) => {
    child.once('error', reject).once('close', resolve)
  })
    .then((status) => {
      signal?.throwIfAborted()
      if (timedOut) throw new UserFacingError('too_slow', 'The file took too long to read.')
      // Some versions exit well after failing to write a file's last bytes.
      if (status !== 0 || log.includes('No space left')) throw failureOf(tool, status, log)
      return log
    })
    .finally(() => {
      clearTimeout(timer)
      signal?.removeEventListener('abort', stop)
    })
  // Callers that stream await this later; until then a failure is not an unhandled one.
  done.catch(() => {})
  return { stdin: child.stdin, stdout: child.stdout, done, stop }
}

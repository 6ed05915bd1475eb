import { execFileSync, spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { afterEach, expect, it, vi } from 'vitest'
import { checkFfmpeg } from './checkFfmpeg'
import { runFfmpeg } from './runFfmpeg'

/** A minute's work at almost no cost, which can be found among the system's processes. */
function slowRun(marker: string) {
  return [
    '-re',
    '-f',
    'lavfi',
    '-i',
    'anullsrc=d=60',
    '-metadata',
    `a=${marker}`,
    '-f',
    'null',
    '-'
  ]
}

function processesOf(marker: string) {
  const lines = execFileSync('ps', ['-axww', '-o', 'args=']).toString().split('\n')
  return lines.filter((line) => line.includes(`a=${marker} `))
}

const PATIENCE = { timeout: 30_000, interval: 100 }

afterEach(() => vi.unstubAllEnvs())

it('leaves no ffmpeg behind when its parent is killed', async () => {
  const marker = randomUUID()
  const module = JSON.stringify(new URL('./runFfmpeg.ts', import.meta.url).href)
  const script = `import(${module}).then((m) => m.runFfmpeg(${JSON.stringify(slowRun(marker))}))`
  const parent = spawn(process.execPath, ['--import', 'tsx', '-e', script], { stdio: 'ignore' })
  try {
    await expect
      .poll(() => processesOf(marker).some((line) => line.startsWith('ffmpeg')), PATIENCE)
      .toBe(true)
  } finally {
    parent.kill('SIGKILL')
  }
  await expect.poll(() => processesOf(marker), PATIENCE).toEqual([])
})

it("stops when aborted, with the signal's reason", async () => {
  const [marker, stopping, reason] = [randomUUID(), new AbortController(), new Error('Deleted.')]
  const options = { signal: stopping.signal, onProgress: () => stopping.abort(reason) }
  await expect(runFfmpeg(slowRun(marker), options)).rejects.toBe(reason)
  expect(processesOf(marker)).toEqual([])
})

it('stops at its time limit', async () => {
  const running = runFfmpeg(slowRun(randomUUID()), { timeLimitMs: 50 })
  await expect(running).rejects.toMatchObject({ code: 'too_slow' })
})

it('says how to get ffmpeg when there is none', async () => {
  await checkFfmpeg()
  vi.stubEnv('PATH', '/nowhere')
  await expect(checkFfmpeg()).rejects.toThrow('apt install ffmpeg')
})

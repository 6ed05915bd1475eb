import { openSync, readFileSync, mkdirSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { join } from 'node:path'
import { ensureDepthWeights, prepareRenderer } from '@photovideo/engine'
import pLimit from 'p-limit'
import { buildServer } from './setup/buildServer'
import { buildWeb } from './setup/buildWeb'
import { BUILD_ENV, fail, MOBILE, ROOT, runCommand } from './setup/commands'
import { ensurePrograms } from './setup/programs'

interface Check {
  name: string
  command: string[]
  cwd?: string
  after?: () => Promise<void>
  /** Gets more of the CPU, or it would be left running alone on one core. */
  slowest?: boolean
}

const LOGS = join(ROOT, '.cache/logs')
/** More than the cores, since tests also wait on timers and on each other's processes. */
const LANES = availableParallelism() + 4

function vitestProject(project: string): Check {
  const command = ['vitest', 'run', '--maxWorkers=1', `--project=${project}`]
  return { name: `${project} tests`, command }
}

// Longest first, so that the short ones fill the cores at the end.
const CHECKS: Check[] = [
  { name: 'browser', command: ['vitest', 'run', '-c', 'e2e/vitest.config.ts'], after: buildWeb },
  vitestProject('server'),
  vitestProject('packages'),
  { ...vitestProject('isolated'), slowest: true },
  { name: 'app on iOS and Android', command: ['jest', '--runInBand'], cwd: MOBILE, slowest: true },
  {
    name: 'phone bundles',
    command: ['npm', 'run', '-s', 'export:native', '--', '--no-minify'],
    cwd: MOBILE
  },
  { name: 'ESLint', command: ['eslint', '--max-warnings=0', '.'] },
  { name: 'types', command: ['tsc', '-p', '.'] },
  { name: 'app types', command: ['tsc', '-p', 'apps/mobile'] },
  { name: 'Prettier', command: ['prettier', '--check', '.'] }
]

function logPath(name: string): string {
  return join(LOGS, `${name}.log`)
}

/** Output is printed whole, so that two checks running at once stay readable. */
async function passes({ name, command, cwd = ROOT, after, slowest }: Check): Promise<boolean> {
  const start = Date.now()
  await after?.()
  const log = openSync(logPath(name), 'w')
  const weighted = slowest ? command : ['nice', '-n', '2', ...command]
  const status = await runCommand(weighted, { cwd, env: BUILD_ENV, stdio: ['ignore', log, log] })
  const verdict = status === 0 ? `${readFileSync(logPath(name), 'utf8')}✓` : '✗'
  console.log(`${verdict} ${name} (${Math.round((Date.now() - start) / 1000)} s)\n`)
  return status === 0
}

await ensurePrograms(['ffmpeg', 'exiftool', 'openssl', 'chromium'])
const depth = await ensureDepthWeights({})
if (!depth.ready) fail(depth.reason)
await Promise.all([buildServer(), prepareRenderer()])
mkdirSync(LOGS, { recursive: true })

const inTurn = pLimit(LANES)
for (const signal of ['SIGINT', 'SIGTERM']) {
  // After this turn, so that the running checks are told to stop too.
  process.once(signal, () => setImmediate(() => fail('Stopped.')))
}
const results = await Promise.all(CHECKS.map((check) => inTurn(() => passes(check))))
const failed = CHECKS.filter((_, index) => !results[index]).map(({ name }) => name)
// Failures come last, where a terminal or a log that is cut short still shows them.
for (const name of failed) console.log(`${readFileSync(logPath(name), 'utf8')}Failed: ${name}\n`)
console.log(`Checks: ${CHECKS.length - failed.length} passed, ${failed.length} failed`)
process.exitCode = failed.length > 0 ? 1 : 0

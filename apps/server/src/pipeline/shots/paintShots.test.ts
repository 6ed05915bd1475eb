import { existsSync, readdirSync, rmSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { BUILT_IN, type Shot, type SourceFile } from '@photovideo/domain'
import { decodeFrames, openFrame, runFfmpeg } from '@photovideo/media'
import sharp from 'sharp'
import { beforeAll, expect, it } from 'vitest'
import { openStudio } from '../../providers/openStudio'
import type { Studio } from '../../providers/studio'
import { runWork } from '../runWork'
import { STRIP, newPath, newWork, shot } from '../testing/workshop'
import type { Work, WorkProgress } from '../work'
import { inheritShots, shotPath } from './shotStore'

const SMALL = { width: 100, height: 10 }
const framed = (x: number, move: Shot['move']) => ({ move, framing: { x, y: 0.5, zoom: 1.5 } })
const PLAN = [
  shot('cut', 1, framed(0.35, 'pushIn')),
  shot('dissolve', 1.5, framed(0.65, 'panLeft')),
  shot('fade', 1, framed(0.4, 'pullOut')),
  shot('continue', 1, framed(0.5, 'panRight')),
  shot('cut', 1, framed(0.6, 'still'))
]

let studio: Studio
let photo: SourceFile

beforeAll(async () => {
  studio = await openStudio({})
  const path = newPath('.png')
  await runFfmpeg(['-f', 'lavfi', '-i', 'testsrc2=s=400x40', '-frames:v', '1', `file:${path}`])
  photo = { role: 'image', tag: null, kind: 'image', path, ...STRIP, durationSec: null }
})

const order = (shotPlan: Shot[], modelId: string = BUILT_IN.panZoom) =>
  newWork({ modelId, prompt: 'warm', shotPlan, inputs: [photo] })

async function run(work: Work, hooks = {}) {
  const quiet = { signal: new AbortController().signal, onProgress() {} }
  return (await runWork(work, studio, { ...quiet, ...hooks })).files[0]!
}

async function framesOf(path: string) {
  const frames: Buffer[] = []
  for await (const frame of decodeFrames(path, { size: SMALL, strict: true })) frames.push(frame)
  return frames
}

function meanGap(a: Buffer, b: Buffer) {
  return a.reduce((sum, value, at) => sum + Math.abs(value - b[at]!), 0) / a.length
}

/** With no sound, Quick Sound has Pan & Zoom's picture, but makes each shot and join apart. */
async function expectSameAsShotByShot(path: string, plan: Shot[]) {
  const found = await framesOf(path)
  const expected = await framesOf((await run(order(plan, BUILT_IN.quickSound))).path)
  expect(found).toHaveLength(165)
  expect([...found.keys()].filter((at) => meanGap(found[at]!, expected[at]!) > 1.5)).toEqual([])
}

function storedFiles({ folder }: Work) {
  const names = readdirSync(join(folder, 'shots'))
  return new Map(names.map((name) => [name, statSync(join(folder, 'shots', name)).ino]))
}

async function expectThumbnailOfFirstFrame(file: { path: string; thumbnailPath: string }) {
  const small = sharp(file.thumbnailPath).resize({ ...SMALL, fit: 'fill' })
  const first = await openFrame(file.path, { size: SMALL })
  expect(meanGap(await small.raw().toBuffer(), await first.raw().toBuffer())).toBeLessThan(12)
}

it.each([
  [0, ['join-1.mp4', 'shot-0.mp4']],
  [1, ['join-1.mp4', 'join-2.mp4', 'shot-1.mp4']]
])('retakes shot %i, painting only it and the joins that show it', async (index, repainted) => {
  const first = order(PLAN)
  const whole = await run(first)
  const edited = PLAN.with(index, {
    ...PLAN[index]!,
    ...framed(0.5 + 0.15 * (1 - 2 * index), 'tiltUp')
  })
  const retake = order(edited)
  await inheritShots(first.folder, retake.folder, [index])
  const file = await run(retake)
  const before = storedFiles(first)
  const changed = [...storedFiles(retake)].filter(([name, inode]) => before.get(name) !== inode)
  expect(changed.map(([name]) => name)).toEqual(repainted)
  await expectThumbnailOfFirstFrame(whole)
  rmSync(first.folder, { recursive: true })
  await expectSameAsShotByShot(file.path, edited)
  await expectThumbnailOfFirstFrame(file)
})

it('stores each shot as it finishes, and carries on from those after a stop', async () => {
  const work = order(PLAN)
  const stopping = new AbortController()
  const onProgress = ({ shots }: WorkProgress) =>
    shots[0] === 1 && stopping.abort(new Error('Stop.'))
  await expect(run(work, { signal: stopping.signal, onProgress })).rejects.toThrow('Stop.')
  expect([0, 4].map((index) => existsSync(shotPath(work.folder, index)))).toEqual([true, false])
  expect(readdirSync(work.folder)).toEqual(['shots'])

  const before = storedFiles(work)
  const progress: WorkProgress[] = []
  const file = await run(work, { onProgress: (report: WorkProgress) => progress.push(report) })
  expect([...storedFiles(work)]).toEqual(expect.arrayContaining([...before]))
  expect(progress.at(-1)!.shots).toEqual([1, 1, 1, 1, 1])
  await expectSameAsShotByShot(file.path, PLAN)
  await expectThumbnailOfFirstFrame(file)
})

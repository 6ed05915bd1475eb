import { readTool } from '@photovideo/media'
import { makeClip, readSound, SAMPLE_RATE } from '@photovideo/media/testing'
import { expect, it } from 'vitest'
import { clipStudio } from '../render/testing/clips'
import { makeMusicBed } from './makeMusicBed'

const { newPath, input } = clipStudio()
const SECONDS = 6

async function record(prompt: string, { variation = 0, source = 'color=s=64x48:d=2' } = {}) {
  const inputs = [await input('sourceVideo', await makeClip(newPath('.mp4'), [source]))]
  const outputPath = newPath('.wav')
  await makeMusicBed(
    { prompt, inputs, fps: 30, frames: SECONDS * 30, seed: 7, variation, outputPath },
    { signal: new AbortController().signal, onProgress() {} }
  )
  const meter = 'ebur128=metadata=1,ametadata=print:key=lavfi.r128.I:file=-'
  const report = await readTool('ffmpeg', [
    '-i',
    `file:${outputPath}`,
    '-af',
    meter,
    '-f',
    'null',
    '-'
  ])
  return { sound: await readSound(outputPath), lufs: Number(report.toString().split('=').at(-1)) }
}

function likeness({ sound: a }, { sound: b }) {
  const dot = (x, y) => x.reduce((sum, value, at) => sum + value * y[at], 0)
  return Math.abs(dot(a, b)) / Math.sqrt(dot(a, a) * dot(b, b))
}

it('makes different pieces for variations and moods, of one length and loudness', async () => {
  const pieces = [
    await record('calm'),
    await record('calm', { variation: 1 }),
    await record('calm', { variation: 2 }),
    await record('happy and upbeat')
  ]
  for (const [at, piece] of pieces.entries()) {
    expect(piece.sound).toHaveLength(SECONDS * SAMPLE_RATE)
    expect(Math.abs(piece.lufs + 18)).toBeLessThan(1.5)
    for (const other of pieces.slice(0, at)) expect(likeness(piece, other)).toBeLessThan(0.6)
  }
})

it("follows the video's motion when the prompt names no mood", async () => {
  const busy = await record('', { source: 'testsrc2=s=64x48:d=2,scroll=h=0.05' })
  expect(likeness(await record(''), busy)).toBeLessThan(0.6)
})

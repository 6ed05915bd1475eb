import { decodeFrames, probeVideo } from '@photovideo/media'
import { makeClip, temporaryPaths } from '@photovideo/media/testing'
import { expect, it } from 'vitest'
import { withBench } from '../render/workshop'
import { paintedFrames } from '../rework/encodeSteps'
import { smoothSteps } from './smoothSteps'

const newPath = temporaryPaths()
const size = { width: 192, height: 96 }

/** A fine pattern that slides 180 pixels a second to the right and 90 up. */
function sliding(fps: number) {
  const [x, y] = ['(X-180*T)', '(Y+90*T)']
  const pattern = `128+40*sin(${x}/17+${y}/29)+35*sin(${x}/5.3)*sin(${y}/7.1)+20*sin(${x}/2.3-${y}/3.7)`
  return `color=s=192x96:r=${fps}:d=0.4,geq='${pattern}':128:128`
}

async function collect(frames: AsyncIterable<Uint8Array>) {
  const all: Uint8Array[] = []
  for await (const frame of frames) all.push(Uint8Array.from(frame))
  return all
}

async function smoothed(source: string, frames: number, startSec = 0) {
  const path = await makeClip(newPath('.mp4'), [source], ['-crf', '4', '-vsync', 'vfr'])
  const options = { probe: await probeVideo(path), size, fps: 60, frames, startSec }
  let all: Uint8Array[] = []
  await withBench(async (bench) => {
    all = await collect(paintedFrames(bench, smoothSteps(bench, path, options), size))
  })
  return all
}

/** Away from the edges, where things come into view. */
function meanError(a: Uint8Array, b: Uint8Array) {
  let sum = 0
  for (let y = 16; y < 80; y++) {
    for (let at = y * 192 + 32; at < y * 192 + 160; at++) sum += Math.abs(a[at]! - b[at]!)
  }
  return sum / (64 * 128)
}

it('makes the frames that a faster camera would have shot, at any rate and from any start', async () => {
  const truthPath = await makeClip(newPath('.mp4'), [sliding(60)], ['-crf', '4'])
  const truth = await collect(decodeFrames(truthPath, { size }))
  expect(meanError(truth[0]!, truth[1]!)).toBeGreaterThan(10)
  const uneven = `${sliding(60)},select='not(mod(n,3))+eq(n,4)'`
  for (const [source, first] of [
    [sliding(25), 0],
    [uneven, 2]
  ] as const) {
    const frames = await smoothed(source, 19, first / 60)
    expect(frames).toHaveLength(19)
    expect(
      Math.max(...frames.map((frame, at) => meanError(frame, truth[first + at]!)))
    ).toBeLessThan(2.5)
  }
})

it('mixes nothing across a cut, and holds the last frame', async () => {
  const frames = await smoothed("color=s=192x96:r=30:d=0.2,geq='if(lt(N,3),50,200)':128:128", 14)
  expect(frames.map((frame) => frame[9000])).toEqual([...Array(6).fill(50), ...Array(8).fill(200)])
})

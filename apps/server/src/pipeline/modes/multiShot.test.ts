import { readdirSync, rmSync } from 'node:fs'
import { UserFacingError, joinMix, type ClipRequest, type Shot } from '@photovideo/domain'
import {
  SAMPLE_RATE,
  colourGap,
  frameColours,
  largestStep,
  loudness,
  readSound,
  type Rgb
} from '@photovideo/media/testing'
import { describe, expect, it } from 'vitest'
import { inheritShots } from '../shots/shotStore'
import { newWork, paint, picture, shot, workshop } from '../testing/workshop'

const COLOURS: Rgb[] = [
  [200, 0, 0],
  [0, 200, 0],
  [0, 0, 200],
  [200, 200, 0],
  [0, 200, 200],
  [200, 0, 200]
]

/** Each frame of a shot is a little greyer than the last, so one out of place shows. */
function colourOf(index: number, frame: number) {
  return COLOURS[index]!.map((value) => (value ? value - frame * 2 : 20 + (frame % 8) * 12))
}

const paintShot = (request: ClipRequest) =>
  paint(request, (frame) => colourOf(request.shot!.index, frame))

function expectedColours(plan: Shot[], fps: number) {
  return plan.flatMap(({ seconds, join }, index) =>
    Array.from({ length: seconds * fps }, (_, frame) => {
      if (index === 0) return colourOf(0, frame)
      const held = colourOf(index - 1, plan[index - 1]!.seconds * fps - 1)
      const { incoming, outgoing } = joinMix(join, frame / fps)
      return colourOf(index, frame).map((value, at) => value * incoming + held[at]! * outgoing)
    })
  )
}

async function expectPlayed(path: string, plan: Shot[], fps = 30) {
  const [found, expected] = [await frameColours(path), expectedColours(plan, fps)]
  expect(found).toHaveLength(expected.length)
  expect([...found.keys()].filter((at) => colourGap(found[at]!, expected[at]!) > 6)).toEqual([])
}

async function orderOf(shotPlan: Shot[]) {
  return { shotPlan, inputs: [await picture('image', [90, 90, 90])] }
}

describe('Multi-shot', () => {
  const plan = [
    shot('fade'),
    shot('dissolve', 1.5),
    shot('cut'),
    shot('fade'),
    shot('continue'),
    shot('dissolve', 1.5)
  ]

  it('puts each join at its frame, and retakes one shot from stored footage', async () => {
    const { run, requests, progress } = workshop('exact', paintShot)
    const first = newWork(await orderOf(plan))
    const { files } = await run(first)
    expect(files[0]).toMatchObject({ durationSec: 7, fps: 30, hasAudio: false, width: 854 })
    await expectPlayed(files[0]!.path, plan)
    const overall = progress.map((report) => report.overall)
    expect(overall).toEqual(overall.toSorted())
    expect(progress.at(-1)!.shots).toEqual([1, 1, 1, 1, 1, 1])

    // The shot before was stored for a cut, with no keyframe at its end.
    const edited = plan.with(2, shot('dissolve'))
    const retake = newWork({ inputs: first.inputs, shotPlan: edited })
    await inheritShots(first.folder, retake.folder, [2])
    rmSync(first.folder, { recursive: true })
    requests.length = 0
    await expectPlayed((await run(retake)).files[0]!.path, edited)
    expect(requests.map((request) => request.shot!.index)).toEqual([2])
  })

  it.each([24, 60] as const)('is exact at %i fps', async (fps) => {
    const short = [shot('cut'), shot('fade')]
    const file = await workshop('exact', paintShot).make({ ...(await orderOf(short)), fps })
    await expectPlayed(file.path, short, fps)
  })

  it('joins six tones with no click, within a frame of 6 s', async () => {
    const order = await orderOf(COLOURS.map(() => shot('cut')))
    const file = await workshop('exact', paintShot).make({ ...order, withAudio: true })
    const sound = await readSound(file.path)
    expect(Math.abs(sound.length / SAMPLE_RATE - 6)).toBeLessThan(1 / 30)
    expect(loudness(sound, 5.1, 5.9)).toBeGreaterThan(0.05)
    expect(largestStep(sound, 5.95)).toBeLessThan(0.012)
  })

  it("keeps within the provider's concurrency, and after a failure reuses what was finished", async () => {
    let running = 0
    let busiest = 0
    let refusing = true
    const { run, requests } = workshop('exact', async (request) => {
      busiest = Math.max(busiest, ++running)
      try {
        if (refusing && request.shot!.index === 2)
          throw new UserFacingError('content_blocked', 'No.')
        await paintShot(request)
      } finally {
        running--
      }
    })
    const order = await orderOf([shot('cut'), shot('cut'), shot('cut')])
    const [failed, retry] = [newWork(order), newWork(order)]
    await expect(run(failed)).rejects.toMatchObject({ code: 'content_blocked' })
    expect(busiest).toBe(2)
    expect(readdirSync(failed.folder)).toEqual(['shots'])

    refusing = false
    requests.length = 0
    await inheritShots(failed.folder, retry.folder, [])
    await expectPlayed((await run(retry)).files[0]!.path, order.shotPlan)
    expect(requests.map((request) => request.shot!.index)).toEqual([2])
  })

  it('frames the shots that have no framing, and leaves the others', async () => {
    const given = shot('cut', 1, { framing: { x: 0.3, y: 0.5, zoom: 1.2 } })
    const { run, requests } = workshop('exact', paintShot)
    const { shotPlan } = await run(
      newWork(await orderOf([given, { ...given, framing: undefined }]))
    )
    expect(shotPlan![0]).toEqual(given)
    expect(shotPlan![1]!.framing).toBeDefined()
    expect(requests[0]!.shot!.plan).toEqual(shotPlan)
  })
})

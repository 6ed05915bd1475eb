import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { WHOLE_PHOTO, cameraPath, planCameraPaths, regionSeen, viewAlong } from './camera'
import { MOVES, PACES, type Move } from './vocabulary'

const side = fc.integer({ min: 200, max: 6000 })
const size = fc.record({ width: side, height: side })
const fraction = fc.double({ min: 0, max: 1, noNaN: true })
const framing = fc.record({ x: fraction, y: fraction, zoom: fraction.map((f) => 1 + 3 * f) })
const shot = fc.record({ move: fc.constantFrom(...MOVES), framing })
const STAGE = { photo: { width: 4, height: 3 }, output: { width: 4, height: 3 }, parallax: true }

describe('camera paths', () => {
  it('never see past the photo, stretch it or jump, even from one shot into the next', () => {
    const stages = fc.record({ photo: size, output: size, parallax: fc.boolean() })
    const property = fc.property(
      ...[stages, shot, shot, fc.constantFrom(...PACES), fraction],
      (stage, first, second, pace, progress) => {
        const plan = [first, second].map((each) => ({
          ...each,
          prompt: '',
          seconds: 1,
          join: 'continue' as const
        }))
        const paths = planCameraPaths(plan, () => pace, stage)
        expect(paths[1]!.from).toEqual(paths[0]!.to)
        for (const view of paths.map((path) => viewAlong(path, progress))) {
          const shape = (view.width * stage.photo.width) / (view.height * stage.photo.height)
          expect(shape).toBeCloseTo(stage.output.width / stage.output.height)
          const edges = [0, 1].flatMap((nearness) => Object.values(regionSeen(view, nearness)))
          expect(Math.min(...edges)).toBeGreaterThan(-1e-9)
          expect(Math.max(...edges)).toBeLessThan(1 + 1e-9)
        }
      }
    )
    fc.assert(property, { seed: 3, numRuns: 500 })
  })

  it.each(MOVES.filter((move) => move !== 'still'))('%s parts near from far', (move) => {
    const { from, to } = cameraPath(move, 'normal', WHOLE_PHOTO, STAGE)
    const gap = (view: typeof from) => {
      const [far, near] = [regionSeen(view, 0), regionSeen(view, 1)]
      return near.left - far.left + near.top - far.top
    }
    expect(Math.abs(gap(to) - gap(from))).toBeGreaterThan(0.04)
  })

  it('closes on a framing at the edge of the photo', () => {
    const { to } = cameraPath('pushIn', 'normal', { x: 0.5, y: 0, zoom: 1 }, STAGE)
    expect(regionSeen(to, 0).top).toBeCloseTo(0)
  })

  it('goes further the faster its pace', () => {
    const travel = (move: Move, pace: (typeof PACES)[number]) => {
      const { from, to } = cameraPath(move, pace, WHOLE_PHOTO, STAGE)
      return to.x - from.x
    }
    expect(travel('panRight', 'slow')).toBeGreaterThan(0)
    expect(travel('panRight', 'fast')).toBeGreaterThan(1.5 * travel('panRight', 'slow'))
  })
})

import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { newJobSchema, type Shot } from '../api/job'
import { BUILT_IN_MODELS } from '../builtInModels'
import { checkOrder } from '../checkOrder'
import { priceOrder } from '../pricing'
import { checkShotPlan } from './checkShotPlan'
import { editPlan, whyNoFewerShots, whyNoMoreShots } from './editPlan'
import { sharpestZoom } from './frameShots'
import { NO_HISTORY, remember, travel, type History } from './history'
import { rescalePlan } from './lengths'
import { priceRetake, shotsToRedo } from './retake'
import {
  draftPlan,
  editSource,
  isOutdated,
  NO_SHOTS,
  shotDraftSchema,
  shotOrderFields,
  shotStage,
  type PlanSource,
  type ShotSetting
} from './shotDraft'
import { anyCommands, anySetting, editedDraft } from './testing/arbitraries'

const SEEDED = { seed: 4, numRuns: 150 }
const MODEL = BUILT_IN_MODELS[0]!
const SETTING: ShotSetting = {
  order: { mode: 'photoToVideo', prompt: 'a dog', seconds: 8, resolution: '480p' },
  model: MODEL,
  photo: { id: 'dog', width: 4000, height: 3000 }
}

function planOf(...lengths: number[]): Shot[] {
  return lengths.map((seconds, at) => ({
    prompt: 'abcdef'[at]!,
    seconds,
    move: 'still',
    join: 'cut'
  }))
}

function brief(plan: readonly Shot[]) {
  return plan.map(({ prompt, seconds }) => prompt + seconds).join(' ')
}

function planFrom(source: PlanSource, setting = SETTING) {
  return draftPlan({ ...NO_SHOTS, on: true, source }, setting)
}

describe('any sequence of edits', () => {
  test('leaves an order that the server accepts, at the price shown before them', () => {
    fc.assert(
      fc.property(anySetting, anyCommands, (setting, commands) => {
        const plain = {
          ...setting.order,
          modelId: MODEL.id,
          inputs: [{ role: 'image' as const, bytes: 9 }]
        }
        const stored = shotDraftSchema.parse(
          JSON.parse(JSON.stringify(editedDraft(setting, commands)))
        )
        const order = newJobSchema.parse({ ...plain, ...shotOrderFields(stored, setting) })
        expect(checkOrder(order, MODEL)).toBeNull()
        expect(priceOrder(order, MODEL)).toBe(priceOrder(plain, MODEL))
        for (const { framing } of order.shotPlan!) {
          expect(framing!.zoom).toBeLessThanOrEqual(sharpestZoom(shotStage(setting)))
        }
      }),
      SEEDED
    )
  })

  test('is undone and redone step by step', () => {
    fc.assert(
      fc.property(anySetting, anyCommands, (setting, commands) => {
        let state = { history: NO_HISTORY as History<PlanSource>, present: NO_SHOTS.source }
        const plans = [planFrom(state.present, setting)]
        for (const command of commands) {
          const history = remember(state.history, state.present)
          state = { history, present: editSource(state.present, command, setting) }
          plans.push(planFrom(state.present, setting))
        }
        const walk = (direction: 'undo' | 'redo') =>
          commands.map(() => {
            state = travel(state.history, state.present, direction)
            return planFrom(state.present, setting)
          })
        expect(walk('undo')).toEqual(plans.slice(0, -1).reverse())
        expect(walk('redo')).toEqual(plans.slice(1))
      }),
      { ...SEEDED, numRuns: 60 }
    )
  })

  test('rescales to any total with room for its shots, and explains one without', () => {
    fc.assert(
      fc.property(
        anySetting,
        anyCommands,
        fc.integer({ min: 1, max: 30 }),
        (setting, commands, seconds) => {
          const plan = draftPlan(editedDraft(setting, commands), {
            ...setting,
            order: { ...setting.order, seconds }
          })
          const fault = checkShotPlan(plan, seconds)
          if (plan.length <= seconds) expect(fault).toBeNull()
          else expect(fault).toContain(`${plan.length} shots need at least ${plan.length} s`)
        }
      ),
      SEEDED
    )
  })
})

test.each([
  ['a boundary trades time', { type: 'startAt', index: 1, seconds: 3.2 }, 'a3 b1 c2'],
  ['a boundary stops at 1 s', { type: 'startAt', index: 2, seconds: 0 }, 'a2 b1 c3'],
  ['a length takes from those after', { type: 'length', index: 0, seconds: 3.5 }, 'a3.5 b1 c1.5'],
  ['the last takes from those before', { type: 'length', index: 2, seconds: 99 }, 'a1 b1 c4'],
  ['a length gives to the next', { type: 'length', index: 1, seconds: 1 }, 'a2 b1 c3'],
  ['reorder', { type: 'reorder', index: 0, to: 2 }, 'b2 c2 a2'],
  ['duplicate', { type: 'duplicate', index: 1 }, 'a1.5 b1.5 b1.5 c1.5'],
  ['delete', { type: 'delete', index: 1 }, 'a3 c3']
] as const)('%s', (_, command, expected) => {
  expect(brief(editPlan(planOf(2, 2, 2), command))).toBe(expected)
})

test('says why a shot cannot be added or deleted', () => {
  expect(whyNoMoreShots(planOf(1, 1, 1))).toContain('4 shots need at least 4 s')
  expect(whyNoMoreShots(planOf(2, 2, 2, 2, 2, 2))).toContain('up to 6')
  expect(whyNoFewerShots(planOf(2, 2))).toContain('at least 2')
})

test('rescaling keeps the proportions, and its own total changes nothing', () => {
  expect(brief(rescalePlan(planOf(1, 2.5, 1.5), 10))).toBe('a2 b5 c3')
  expect(brief(rescalePlan(planOf(1, 2.5, 1.5), 5))).toBe('a1 b2.5 c1.5')
})

test('typed camera words steer a shot once, and a chosen move then stays', () => {
  const typed = editPlan(planOf(2, 2), { type: 'prompt', index: 0, prompt: 'pan left' })
  expect(typed[0]!.move).toBe('panLeft')
  const chosen = editPlan(typed, { type: 'move', index: 0, move: 'pushIn' })
  expect(editPlan(chosen, { type: 'prompt', index: 0, prompt: 'pan left, noir' })[0]!.move).toBe(
    'pushIn'
  )
})

test('a run of keystrokes is one step, and a new edit forgets what was undone', () => {
  const typing = remember(remember<string>(NO_HISTORY, '', 'prompt'), 'a', 'prompt')
  const undone = travel(typing, 'ab', 'undo')
  expect(undone.present).toBe('')
  expect(remember(undone.history, undone.present).future).toEqual([])
})

test('a shot keeps its picture when it is moved, or when another is deleted', () => {
  const framings = (source: PlanSource) => planFrom(source).map((shot) => shot.framing)
  const [a, b, c, d] = framings(NO_SHOTS.source)
  const moved = editSource(NO_SHOTS.source, { type: 'reorder', index: 0, to: 3 }, SETTING)
  expect(framings(moved)).toEqual([b, c, d, a])
  expect(framings(editSource(moved, { type: 'delete', index: 0 }, SETTING))).toEqual([c, d, a])
})

describe('an edited plan, as the rest of the order changes', () => {
  const framing = { x: 0.3, y: 0.3, zoom: 5 }
  const edited = editSource(NO_SHOTS.source, { type: 'frame', index: 0, framing }, SETTING)
  const withOrder = (change: Partial<ShotSetting['order']>) => ({
    ...SETTING,
    order: { ...SETTING.order, ...change }
  })

  test('takes on a new prompt and keeps the edits', () => {
    const setting = withOrder({ prompt: 'a dog, noir' })
    expect(planFrom(edited, setting)[0]).toMatchObject({ prompt: 'a dog, noir', framing })
    expect(isOutdated(edited, setting)).toBe(false)
  })

  test('keeps words written for one shot, and says that the prompt has moved on', () => {
    const worded = editSource(edited, { type: 'prompt', index: 1, prompt: 'its paws' }, SETTING)
    const setting = withOrder({ prompt: 'a cat' })
    expect(planFrom(worded, setting)[1]!.prompt).toBe('its paws')
    expect(isOutdated(worded, setting)).toBe(true)
  })

  test('zooms no further than a larger size can carry', () => {
    expect(planFrom(edited, withOrder({ resolution: '1080p' }))[0]!.framing!.zoom).toBe(2.77)
  })

  test('drops a framing that was set on another photo', () => {
    const other = { ...SETTING, photo: { ...SETTING.photo!, id: 'cat' } }
    expect(planFrom(edited, other)[0]!.framing!.zoom).toBe(1)
  })
})

test('a retake costs its own seconds and those of the shots that continue from it', () => {
  const plan = editPlan(planOf(1, 1.5, 2, 3), { type: 'join', index: 2, join: 'continue' })
  const order = { mode: 'photoToVideo' as const, resolution: '1080p' as const, inputs: [] }
  expect(plan.map((_, index) => shotsToRedo(plan, index))).toEqual([[0], [1, 2], [2], [3]])
  expect(plan.map((_, index) => priceRetake(order, MODEL, plan, index))).toEqual([4, 14, 8, 12])
})

test.each([
  [planOf(5), 5, 'Shot 2 is missing'],
  [[...planOf(1, 1, 1, 1, 1, 1), ...planOf(1)], 7, 'Shot 7 is too many'],
  [planOf(2, 2), 5, 'Shot 2 ends at 4 s'],
  [planOf(0.5, 4.5), 5, 'Shot 1 lasts 0.5 s'],
  [planOf(2.2, 2.8), 5, 'Shot 1 lasts 2.2 s'],
  [
    planOf(2, 3).with(1, { ...planOf(3)[0]!, framing: { x: 1.2, y: 0.5, zoom: 2 } }),
    5,
    'Shot 2 is framed off'
  ]
])('a bad plan is refused by naming the shot: %#', (plan, seconds, message) => {
  expect(checkShotPlan(plan, seconds)).toContain(message)
})

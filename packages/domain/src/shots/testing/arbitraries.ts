import fc from 'fast-check'
import { BUILT_IN_MODELS } from '../../builtInModels'
import { ASPECTS, JOINS, MOVES } from '../../vocabulary'
import type { PlanCommand } from '../editPlan'
import { SHOT_SIZES } from '../grammar'
import { editSource, NO_SHOTS, type ShotDraft, type ShotSetting } from '../shotDraft'

export function between(min: number, max: number) {
  return fc.double({ min, max, noNaN: true })
}

function command<Type extends string, Fields>(
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> }
) {
  // Some indexes name no shot, as a stale tap's would.
  return fc
    .tuple(fc.integer({ min: -1, max: 6 }), fc.record<Fields>(fields))
    .map(([index, rest]) => ({ type, index, ...rest }))
}

const prompts = fc.constantFrom(
  'a dog',
  'pan left, noir',
  'a pier for 3 seconds, then a gull, fade to the sea'
)
const framing = fc.record({ x: between(0, 1), y: between(0, 1), zoom: between(1, 8) })

export const anyCommands: fc.Arbitrary<PlanCommand[]> = fc.array(
  fc.oneof(
    command('startAt', { seconds: between(-5, 35) }),
    command('length', { seconds: between(-5, 35) }),
    command('reorder', { to: fc.integer({ min: -1, max: 6 }) }),
    command('add', {}),
    command('duplicate', {}),
    command('delete', {}),
    command('prompt', { prompt: prompts }),
    command('move', { move: fc.constantFrom(...MOVES) }),
    command('join', { join: fc.constantFrom(...JOINS) }),
    command('aim', { size: fc.constantFrom(...SHOT_SIZES) }),
    command('frame', { framing })
  ),
  { maxLength: 25, size: 'max' }
)

const side = fc.integer({ min: 200, max: 6000 })

export const anySetting: fc.Arbitrary<ShotSetting> = fc.record({
  order: fc.record({
    mode: fc.constant('photoToVideo' as const),
    prompt: prompts,
    seconds: fc.integer({ min: 2, max: 30 }),
    resolution: fc.constantFrom('480p' as const, '720p' as const, '1080p' as const),
    aspect: fc.constantFrom(...ASPECTS)
  }),
  model: fc.constant(BUILT_IN_MODELS[0]!),
  photo: fc.record({ id: fc.constant('photo'), width: side, height: side })
})

export function editedDraft(setting: ShotSetting, commands: PlanCommand[]): ShotDraft {
  const source = commands.reduce(
    (before, next) => editSource(before, next, setting),
    NO_SHOTS.source
  )
  return { ...NO_SHOTS, on: true, source }
}

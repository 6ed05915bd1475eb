import { describe, expect, it } from 'vitest'
import { MOVES, MOVE_LABELS } from '../vocabulary'
import { readDirection, withoutDirection, type Direction } from './direction'
import { ATMOSPHERES, LOOKS, gradeMatrix, lookMatrix } from './looks'
import { shotDirection } from './shotDirection'

const PROMPTS: [string, Partial<Direction>][] = [
  ['my dog at his birthday party', {}],
  ['一只猫在海滩上', {}],
  ['Slow zoom in, warm light', { move: 'pushIn', pace: 'slow', look: 'warm' }],
  ['ZOOM-OUT', { move: 'pullOut' }],
  ['zoom slowly out', { move: 'pullOut', pace: 'slow' }],
  ['camera pulls back quickly', { move: 'pullOut', pace: 'fast' }],
  ['pan from right to left', { move: 'panLeft' }],
  ['pan left to right', { move: 'panRight' }],
  ['panning gently to the left', { move: 'panLeft', pace: 'slow' }],
  ['move towards the left', { move: 'panLeft' }],
  ['pan up the tower', { move: 'tiltUp' }],
  ['orbit around to the left', { move: 'orbitLeft' }],
  ['circle around her', { move: 'orbitRight' }],
  ['a dolly-zoom', { move: 'dollyZoom' }],
  ['static shot, snowing', { move: 'still', atmosphere: 'snow' }],
  ['still water under a rainbow', {}],
  ['eggs in a frying pan', {}],
  ['a cool dog and a snow leopard', {}],
  ['cinematic, black & white', { look: 'mono' }],
  ['misty morning, old film', { look: 'vintage', atmosphere: 'fog' }],
  ['no rain or fog, but snow', { atmosphere: 'snow' }],
  ['don’t zoom in, tilt down', { move: 'tiltDown' }]
]

describe('readDirection', () => {
  it.each(PROMPTS)('reads "%s"', (prompt, expected) => {
    expect(readDirection(prompt)).toEqual({ pace: 'normal', ...expected })
  })

  it('reads back every label that the app shows', () => {
    for (const move of MOVES) expect(readDirection(MOVE_LABELS[move]).move).toBe(move)
    for (const [look, { label }] of Object.entries(LOOKS))
      expect(readDirection(label).look).toBe(look)
    for (const [name, { label }] of Object.entries(ATMOSPHERES)) {
      expect(readDirection(label).atmosphere).toBe(name)
    }
  })

  it('leaves the scene when the direction is taken out', () => {
    const words = withoutDirection('slow push in on a cat, noir rain').match(/\w+/g)
    expect(words).toEqual(['on', 'a', 'cat'])
  })
})

describe('shotDirection', () => {
  const shot = (prompt: string) => ({ prompt, seconds: 2, move: 'panLeft', join: 'cut' }) as const

  it("gives a shot the film's style, unless it has its own", () => {
    const film = 'a street in the rain, vintage'
    expect(shotDirection(film, shot('a door'))).toMatchObject({
      look: 'vintage',
      atmosphere: 'rain'
    })
    expect(shotDirection(film, shot('zoom in, noir, no rain'))).toEqual({
      move: 'panLeft',
      pace: 'normal',
      look: 'noir'
    })
  })

  it("keeps one shot's look out of the others", () => {
    expect(
      shotDirection('Shot 1: a door. Shot 2: a cat, noir', shot('a door')).look
    ).toBeUndefined()
  })
})

describe('looks', () => {
  const applied = (matrix: ReturnType<typeof gradeMatrix>, [r, g, b]: number[]) =>
    matrix.map((row) => row[0] * r! + row[1] * g! + row[2] * b! + row[3])

  it('change nothing at no strength', () => {
    expect(applied(lookMatrix('vintage', 0), [0.2, 0.5, 0.8])).toEqual([0.2, 0.5, 0.8])
  })

  it('do what their names say', () => {
    const [warm, cool] = [lookMatrix('warm'), lookMatrix('cool')].map((m) =>
      applied(m, [0.5, 0.5, 0.5])
    )
    expect(warm![0]! - warm![2]!).toBeGreaterThan(0.08)
    expect(cool![2]! - cool![0]!).toBeGreaterThan(0.08)
    expect(new Set(applied(lookMatrix('noir'), [0.9, 0.2, 0.1])).size).toBe(1)
  })
})

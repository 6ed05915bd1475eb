import { describe, expect, it } from 'vitest'
import { BUILT_IN, BUILT_IN_MODELS } from '../builtInModels'
import { LIMITS } from '../limits'
import { MODE_DESCRIPTORS } from '../modes'
import type { Order } from '../order'
import { MODES, type Mode } from '../vocabulary'
import { readDirection } from './direction'
import { enhancePrompt } from './enhance'
import { PRESETS } from './presets'
import { understand } from './understand'

const PROMPTED = MODES.filter((mode) => MODE_DESCRIPTORS[mode].prompt !== 'none')

function read(mode: Mode, prompt: string, changes: Partial<Order> = {}) {
  const model = BUILT_IN_MODELS.find(({ id, modes }) =>
    changes.modelId ? id === changes.modelId : modes.includes(mode)
  )!
  const order = { mode, modelId: model.id, prompt, resolution: '720p', inputs: [] } as const
  return understand({ ...order, ...changes }, model)!
}

describe('what a camera model understood', () => {
  it('lists it, and says that the subject will not move', () => {
    expect(read('photoToVideo', 'slow orbit left, noir, rain')).toEqual({
      understood: ['Orbit left', 'Slow', 'Noir', 'Rain'],
      notes: ['It moves the camera, not the subject.']
    })
  })

  it('says what it will do instead, and what it leaves out', () => {
    const notes = (prompt: string, changes?: Partial<Order>) =>
      read('photoToVideo', prompt, changes).notes.join(' ')
    expect(notes('make her dance')).toMatch(/“dance” will not happen.*pushes in/)
    expect(notes('pan left, tilt up, rain and snow')).toMatch(/leaves out Tilt up.*leaves out Snow/)
    expect(notes('orbit', { modelId: BUILT_IN.panZoom })).toContain('becomes a slide')
  })

  it('follows the plan of a Multi-shot order', () => {
    const shotPlan = [
      { prompt: 'fog', seconds: 2, move: 'tiltUp', join: 'cut' },
      { prompt: '', seconds: 2, move: 'pullOut', join: 'cut' }
    ] satisfies Order['shotPlan']
    const { understood } = read('photoToVideo', 'a pier', { shotPlan })
    expect(understood).toEqual(['Tilt up', 'Fog', 'Pull out'])
  })
})

describe.each(PROMPTED)('the presets of %s', (mode) => {
  it('are each understood in their own way, and still are once enhanced', () => {
    const readings = PRESETS[mode].map(({ prompt }) => read(mode, prompt))
    expect(new Set(readings.map(({ understood }) => understood.join())).size).toBe(readings.length)
    for (const [at, { prompt }] of PRESETS[mode].entries()) {
      expect(readings[at]!.refusal).toBeUndefined()
      expect(readings[at]!.notes.join()).not.toMatch(/leaves out|not draw|not happen|names no/)
      const enhanced = read(mode, enhancePrompt(prompt, mode))
      expect(enhanced.understood).toEqual(expect.arrayContaining(readings[at]!.understood))
      expect(enhanced.notes).toEqual(readings[at]!.notes)
    }
  })
})

describe('enhancePrompt', () => {
  it.each(PROMPTED)("keeps the user's words and adds to them in %s", (mode) => {
    expect(enhancePrompt('cat on beach', mode)).toMatch(/^cat on beach, .{30,}/)
  })

  it('adds camera and light that suit the subject, but never against what was asked', () => {
    const direction = (prompt: string) => readDirection(enhancePrompt(prompt, 'photoToVideo'))
    expect(direction('cat on beach')).toEqual({ move: 'panRight', pace: 'slow', look: 'warm' })
    expect(direction('Tilt up fast, noir.')).toEqual({ move: 'tiltUp', pace: 'fast', look: 'noir' })
    expect(direction('a beach, not warm').look).toBeUndefined()
  })

  it.each(['videoEdit', 'editImage', 'extend'] as const)('asks %s for nothing new', (mode) => {
    expect(read(mode, enhancePrompt('vivid', mode))).toEqual(read(mode, 'vivid'))
  })

  it('stays within the limit', () => {
    for (const spare of [0, 5, 20]) {
      const prompt = 'x'.repeat(LIMITS.promptCharacters - spare)
      expect(enhancePrompt(prompt, 'fusion').length).toBeLessThanOrEqual(LIMITS.promptCharacters)
    }
  })
})

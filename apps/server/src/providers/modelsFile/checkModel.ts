import { MODE_DESCRIPTORS, type Mode } from '@photovideo/domain'
import { chooseWorkflow, slotsOf, type Graph } from '../comfyui/workflow'
import { SLOTS_NEEDED } from '../remote/slots'
import type { Report } from './loadWorkflows'
import type { ModelSettings } from './schema'

/** Their clips are not the videos that other modes make, so no limits could suit both. */
const LONE_MODES: Mode[] = ['editImage', 'upscale', 'audio']

function checkClip({ clip, modes }: ModelSettings, report: Report): void {
  if (modes.includes('editImage')) return
  const { fps, minFrames, maxFrames, frameStep } = clip
  if (!fps || !minFrames || !maxFrames) {
    const example = '{fps: 16, minFrames: 17, maxFrames: 81, frameStep: 4}'
    return report(['clip'], `needs fps, minFrames and maxFrames, as in ${example}.`)
  }
  if (maxFrames < minFrames || (maxFrames - minFrames) % frameStep !== 0) {
    report(['clip', 'maxFrames'], `must be minFrames plus a multiple of frameStep (${frameStep}).`)
  } else if (maxFrames < Math.max(2, fps) && !modes.includes('upscale')) {
    report(['clip', 'maxFrames'], `must be at least one second of frames (${Math.max(2, fps)}).`)
  }
}

/** The rules that join several of a model's settings, whatever its protocol. */
export function checkModel(model: ModelSettings, report: Report): void {
  const lone = model.modes.find((mode) => LONE_MODES.includes(mode))
  if (lone && model.modes.length > 1) {
    return report(['modes'], `cannot mix ${lone} with other modes. Give it a model of its own.`)
  }
  const prices = model.modes.map((mode) => MODE_DESCRIPTORS[mode].price)
  if (prices.includes('perSecond') && model.costPerSecond === undefined) {
    report(['costPerSecond'], 'is missing. Give the credits for one second at 480p.')
  }
  if (prices.includes('perImage') && model.imageCost === undefined) {
    report(['imageCost'], 'is missing. Give the credits for one edit.')
  }
  if (model.modes.includes('extend') && (model.maxSeconds ?? Infinity) < 4) {
    report(['maxSeconds'], 'must be at least 4, the shortest that Extend adds.')
  }
  checkClip(model, report)
}

/** Each mode needs a workflow that reads all that the user gives, or that would be ignored. */
export function checkCoverage(modes: Mode[], graphs: Graph[], report: Report): void {
  for (const [index, mode] of modes.entries()) {
    const { prompt, variations, length } = MODE_DESCRIPTORS[mode]
    const graph = chooseWorkflow(graphs, SLOTS_NEEDED[mode])
    const needed = [
      ...SLOTS_NEEDED[mode],
      ...(prompt === 'none' ? [] : ['prompt']),
      ...(variations > 1 ? ['seed'] : []),
      ...(length.from === 'choice' ? ['width', 'height'] : [])
    ]
    const bound = slotsOf(graph ?? graphs[0]!)
    const missing = needed.filter((slot) => !bound.includes(slot))
    if (missing.length === 0) continue
    report(['modes', index], `is ${mode}, so a workflow must bind ${missing.join(', ')} as well.`)
  }
}

import {
  MODES,
  MODE_DESCRIPTORS,
  checkVideoLength,
  tooManyMessage,
  type InputSlot,
  type Job,
  type Mode,
  type Output
} from '@photovideo/domain'
import { router } from 'expo-router'
import { confirmAction, showDialog } from './dialogs'
import { draftFromJob, holdsWork, inputFromOutput, withInput } from '@/lib/draft'
import { changeDraft, drafts } from './drafts'
import { pickInputs } from './picker'

export type Preload =
  /** An earlier result, as an input that needs no upload. */
  | { output: Output }
  /** An earlier job's whole order. */
  | { job: Job }
  /** Opens the picker at once, if the draft has no input yet. */
  | { pick: true }

function slotFor(mode: Mode, output: Output): InputSlot | undefined {
  const kind = output.kind === 'image' ? 'image' : 'video'
  return MODE_DESCRIPTORS[mode].inputs.find(
    (slot) =>
      slot.kind === kind && (kind === 'image' || !checkVideoLength(slot, output.durationSec ?? 0))
  )
}

export function modesAccepting(output: Output): Mode[] {
  return MODES.filter((mode) => slotFor(mode, output))
}

function loadOutput(mode: Mode, output: Output): void {
  const slot = slotFor(mode, output)
  if (!slot) return
  const draft = withInput(drafts[mode].get(), slot, inputFromOutput(output, slot))
  if (draft.inputs.filter(({ role }) => role === slot.role).length <= slot.max) {
    return changeDraft(mode, draft)
  }
  void showDialog({ title: tooManyMessage(slot), message: 'Remove one to make room for this.' })
}

async function mayReplaceDraft(mode: Mode): Promise<boolean> {
  return (
    !holdsWork(drafts[mode].get()) ||
    confirmAction({
      title: 'Replace your draft?',
      message: `You have a ${MODE_DESCRIPTORS[mode].title} draft that has not been generated.`,
      confirmLabel: 'Replace'
    })
  )
}

export async function openComposer(mode: Mode, preload?: Preload): Promise<void> {
  if (preload && 'output' in preload) loadOutput(mode, preload.output)
  if (preload && 'job' in preload) {
    if (!(await mayReplaceDraft(mode))) return
    changeDraft(mode, draftFromJob(preload.job))
  }
  router.push({ pathname: '/compose/[mode]', params: { mode } })

  const [slot] = MODE_DESCRIPTORS[mode].inputs
  if (preload && 'pick' in preload && slot && drafts[mode].get().inputs.length === 0) {
    await pickInputs(mode, slot)
  }
}

import {
  NO_HISTORY,
  draftPlan,
  editSource,
  remember,
  travel,
  type History,
  type PlanCommand,
  type PlanSource,
  type Shot,
  type ShotDraft,
  type ShotSetting
} from '@photovideo/domain'
import { useMemo, useState } from 'react'

interface Step {
  source: PlanSource
  selected: number
}

export interface PlanEditor {
  plan: readonly Shot[]
  selected: number
  select(index: number): void
  run(command: PlanCommand): void
  /** Replaces the whole plan, as a step that Undo takes back. */
  replan(source: PlanSource): void
  undo?(): void
  redo?(): void
}

function selectionAfter(command: PlanCommand): number {
  if (command.type === 'reorder') return command.to
  return command.type === 'add' || command.type === 'duplicate' ? command.index + 1 : command.index
}

export function usePlanEditor(
  draft: ShotDraft,
  setting: ShotSetting,
  onChange: (draft: ShotDraft) => void
): PlanEditor {
  const plan = useMemo(() => draftPlan(draft, setting), [draft, setting])
  const [history, setHistory] = useState<History<Step>>(NO_HISTORY)
  const [wanted, select] = useState(0)
  const selected = Math.min(wanted, plan.length - 1)
  const present: Step = { source: draft.source, selected }

  function show(step: Step, nextHistory: History<Step>): void {
    setHistory(nextHistory)
    select(step.selected)
    onChange({ ...draft, source: step.source })
  }

  function go(direction: 'undo' | 'redo'): void {
    const next = travel(history, present, direction)
    show(next.present, next.history)
  }

  return {
    plan,
    selected,
    select,
    run(command) {
      const runKey = command.type === 'prompt' ? `prompt ${command.index}` : undefined
      const source = editSource(draft.source, command, setting)
      show({ source, selected: selectionAfter(command) }, remember(history, present, runKey))
    },
    replan: (source) => show({ source, selected: 0 }, remember(history, present)),
    undo: history.past.length > 0 ? () => go('undo') : undefined,
    redo: history.future.length > 0 ? () => go('redo') : undefined
  }
}

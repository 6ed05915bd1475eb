import {
  checkShotCount,
  effectivePrompt,
  isOutdated,
  offeredSeconds,
  promptedSeconds,
  sumSeconds,
  type PlanSource
} from '@photovideo/domain'
import { useMemo, type ReactElement } from 'react'
import { Banner } from '@/components/ui/Banner'
import type { ButtonProps } from '@/components/ui/Button'
import type { FilmSetting } from '../state/useFilm'
import type { PlanEditor } from '../state/usePlanEditor'

interface PlanNoticesProps {
  source: PlanSource
  setting: FilmSetting
  editor: PlanEditor
  onSecondsChange(seconds: number): void
}

/** Says where the plan and the rest of the order disagree, with the tap that settles it. */
export function PlanNotices({
  source,
  setting,
  editor,
  onSecondsChange
}: PlanNoticesProps): ReactElement | null {
  const { order, model } = setting
  const seconds = order.seconds ?? 0
  const asked = useMemo(() => promptedSeconds(effectivePrompt(order)), [order])

  function makeIt(wanted: number): ButtonProps | undefined {
    const whole = Math.ceil(wanted)
    if (whole > (offeredSeconds(model, order.mode)?.max ?? 0)) return undefined
    return { title: `Make it ${whole} s`, onPress: () => onSecondsChange(whole) }
  }

  const tooShort = checkShotCount(editor.plan.length, seconds)
  if (tooShort) {
    return <Banner tone="warning" message={tooShort} action={makeIt(sumSeconds(editor.plan))} />
  }
  if (isOutdated(source, setting)) {
    return (
      <Banner
        message="Your prompt has changed. The shots keep your edits and their own words."
        action={{ title: 'Plan again', onPress: () => editor.replan({ from: 'prompt' }) }}
      />
    )
  }
  if (source.from === 'prompt' && asked && Math.ceil(asked) !== seconds) {
    const message = `Your prompt's shots add up to ${asked} s, so they are scaled to fit ${seconds} s.`
    return <Banner message={message} action={makeIt(asked)} />
  }
  return null
}

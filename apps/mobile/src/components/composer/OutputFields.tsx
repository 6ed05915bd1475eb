import {
  ASPECTS,
  FRAME_RATES,
  MODE_DESCRIPTORS,
  offeredResolutions,
  type Mode,
  type Resolution
} from '@photovideo/domain'
import type { ReactElement } from 'react'
import { Chip, ChipRow } from '@/components/ui/Chip'
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl'
import { useHasPlan } from '@/hooks/useHasPlan'
import { useOrder } from '@/hooks/useOrder'
import { describeUpscaling } from '@/lib/modelFacts'
import { changeDraft } from '@/services/drafts'
import { openStore } from '@/services/storeGate'
import { DurationField } from './DurationField'
import { Field } from './Field'

const FRAME_RATE_OPTIONS = FRAME_RATES.map((fps) => ({ value: fps, label: `${fps} fps` }))
const LOCKED_4K: Segment<Resolution> = {
  value: '4K',
  label: '4K',
  icon: 'lock',
  spokenLabel: '4K, locked: needs a plan'
}

function ResolutionField({ mode }: { mode: Mode }): ReactElement | null {
  const hasPlan = useHasPlan()
  const field = useOrder(
    mode,
    ({ model, order }) =>
      model && {
        offered: offeredResolutions(model, mode),
        chosen: order.resolution,
        upscaling: describeUpscaling(model, order) ?? undefined
      }
  )
  if (!field) return null

  const isLocked = (resolution: Resolution): boolean => resolution === '4K' && !hasPlan
  return (
    <Field caption="Resolution" aside={field.upscaling}>
      <SegmentedControl
        label="Resolution"
        options={field.offered.map((value) =>
          isLocked(value) ? LOCKED_4K : { value, label: value }
        )}
        value={field.chosen}
        onChange={(resolution) =>
          isLocked(resolution) ? openStore() : changeDraft(mode, { resolution })
        }
      />
    </Field>
  )
}

function AspectField({ mode }: { mode: Mode }): ReactElement {
  const aspect = useOrder(mode, ({ order }) => order.aspect)
  // With no source to follow, "original" is 9:16.
  const hasSource = MODE_DESCRIPTORS[mode].inputs.length > 0
  const chosen = aspect === 'original' && !hasSource ? '9:16' : aspect
  return (
    <Field
      caption="Aspect ratio"
      aside={hasSource && aspect !== 'original' ? 'Cropped to fit' : undefined}
    >
      <ChipRow role="radiogroup" aria-label="Aspect ratio">
        {ASPECTS.filter((value) => hasSource || value !== 'original').map((value) => (
          <Chip
            key={value}
            outlined
            label={value === 'original' ? 'Original' : value}
            selected={value === chosen}
            onPress={() => changeDraft(mode, { aspect: value })}
          />
        ))}
      </ChipRow>
    </Field>
  )
}

function FrameRateField({ mode }: { mode: Mode }): ReactElement {
  const chosen = useOrder(mode, ({ order }) => order.fps)
  return (
    <Field caption="Frame rate">
      <SegmentedControl
        label="Frame rate"
        options={FRAME_RATE_OPTIONS}
        value={chosen}
        onChange={(fps) => changeDraft(mode, { fps })}
      />
    </Field>
  )
}

export function OutputFields({ mode }: { mode: Mode }): ReactElement {
  const { controls } = MODE_DESCRIPTORS[mode]
  return (
    <>
      {controls.resolution && <ResolutionField mode={mode} />}
      <DurationField mode={mode} />
      {controls.fps && <FrameRateField mode={mode} />}
      {controls.aspect && <AspectField mode={mode} />}
    </>
  )
}

import { MODE_DESCRIPTORS, type Mode } from '@photovideo/domain'
import { useRef, type ReactElement } from 'react'
import type { ScrollView } from 'react-native'
import { CreditChip } from '@/components/ui/CreditChip'
import { Page } from '@/components/ui/Page'
import { GenerateBar } from './GenerateBar'
import { InputFields } from './InputFields'
import { ModelField } from './ModelField'
import { OutputFields } from './OutputFields'
import { PromptField } from './PromptField'
import { ShotsField } from './ShotsField'
import { StartOver } from './StartOver'
import { UnderstandingCard } from './UnderstandingCard'

/** Every mode's form, laid out from its descriptor. Each field reads the draft for itself. */
export function ComposerScreen({ mode }: { mode: Mode }): ReactElement {
  const { title, summary, prompt, controls } = MODE_DESCRIPTORS[mode]
  const scroller = useRef<ScrollView>(null)
  const scrollTo = (y: number): void => scroller.current?.scrollTo({ y })
  return (
    <Page
      back
      title={title}
      subtitle={summary}
      right={<CreditChip />}
      scrollRef={scroller}
      footer={<GenerateBar mode={mode} />}
    >
      <InputFields mode={mode} />
      {prompt !== 'none' && <PromptField mode={mode} scrollTo={scrollTo} />}
      <UnderstandingCard mode={mode} />
      {controls.multiShot && <ShotsField mode={mode} scrollTo={scrollTo} />}
      <ModelField mode={mode} />
      <OutputFields mode={mode} />
      <StartOver mode={mode} />
    </Page>
  )
}

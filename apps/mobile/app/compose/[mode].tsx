import { MODES } from '@photovideo/domain'
import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { ComposerScreen } from '@/components/composer/ComposerScreen'

export default function ComposeRoute(): ReactElement {
  const params = useLocalSearchParams<{ mode: string }>()
  const mode = MODES.find((known) => known === params.mode)
  return mode ? <ComposerScreen key={mode} mode={mode} /> : <Redirect href="/" />
}

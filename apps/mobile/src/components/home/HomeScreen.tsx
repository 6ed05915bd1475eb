import { MODE_DESCRIPTORS, MODES } from '@photovideo/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { CreditChip } from '@/components/ui/CreditChip'
import { IconButton } from '@/components/ui/IconButton'
import { OfflineBanner } from '@/components/ui/OfflineBanner'
import { Page } from '@/components/ui/Page'
import { Text } from '@/components/ui/Text'
import { openComposer } from '@/services/openComposer'
import { LeadModeCard, ModeTile } from './ModeCards'

const OTHER_MODES = MODES.filter((mode) => mode !== 'photoToVideo').map(
  (mode) => MODE_DESCRIPTORS[mode]
)
const TILE_ROWS = [0, 3, 6].map((start) => OTHER_MODES.slice(start, start + 3))

export function HomeScreen(): ReactElement {
  return (
    <Page
      title="Photo Video"
      right={
        <View className="-mr-2.5 flex-row items-center gap-1">
          <CreditChip />
          <IconButton
            icon="settings"
            label="Settings"
            color="muted"
            onPress={() => router.push('/settings')}
          />
        </View>
      }
    >
      <View className="gap-1.5">
        <Text variant="eyebrow">One photo, a few taps</Text>
        <Text variant="hero">Make it move.</Text>
        <Text color="muted">
          See the price first. If a video fails, its credits come straight back.
        </Text>
      </View>
      <Button
        variant="accent"
        icon="image-plus"
        title="Animate a photo"
        onPress={() => openComposer('photoToVideo', { pick: true })}
      />
      <OfflineBanner message="You can still prepare a draft. Generate comes back with the network." />
      <LeadModeCard descriptor={MODE_DESCRIPTORS.photoToVideo} />
      <View className="gap-2.5">
        <Text variant="section">More ways to create</Text>
        {TILE_ROWS.map((row, index) => (
          <View key={index} className="flex-row gap-2.5">
            {row.map((descriptor) => (
              <ModeTile key={descriptor.mode} descriptor={descriptor} />
            ))}
          </View>
        ))}
      </View>
    </Page>
  )
}

import type { MediaKind } from '@photovideo/domain'
import { Image } from 'expo-image'
import { VideoView, useVideoPlayer } from 'expo-video'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useInputUri } from '@/hooks/useInputUri'
import type { DraftInput } from '@/lib/draft'
import { colors } from '@/theme'

const FILL = { width: '100%', height: '100%', pointerEvents: 'none' } as const
/** Grey shows both dark and light artwork on a transparent ground. */
const PICTURE = { ...FILL, backgroundColor: colors.muted }

function FirstFrame({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri)
  // Android's default surface ignores its parent's rounded corners.
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="cover"
      surfaceType="textureView"
      style={FILL}
    />
  )
}

/** Fills its parent, cropping as the result will. */
export function InputPreview({
  input,
  kind
}: {
  input: DraftInput
  kind: MediaKind
}): ReactElement {
  const uri = useInputUri(input)
  if (uri && input.size) {
    return kind === 'video' && input.source.kind === 'file' ? (
      <FirstFrame uri={uri} />
    ) : (
      <Image
        source={{ uri }}
        accessibilityLabel=""
        contentFit="cover"
        cachePolicy="memory"
        style={PICTURE}
      />
    )
  }
  return (
    <View className="h-full w-full items-center justify-center gap-1 bg-raised p-2">
      <Icon name={uri === null ? 'circle-alert' : kind} color={uri === null ? 'danger' : 'muted'} />
      {uri !== undefined && (
        <Text variant="tiny" className="text-center">
          {uri === null ? 'File is gone' : 'No preview'}
        </Text>
      )}
    </View>
  )
}

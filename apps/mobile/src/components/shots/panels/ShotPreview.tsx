import { shotIndexAt, type Shot, type Size } from '@photovideo/domain'
import { useState, type ReactElement } from 'react'
import { View, useWindowDimensions } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import { Badge } from '@/components/ui/Badge'
import { IconWell } from '@/components/ui/IconWell'
import { Spinner } from '@/components/ui/Spinner'
import { Text } from '@/components/ui/Text'
import { useCanvases } from '../canvas/useCanvases'
import { MOVE_ICONS, describeShot } from '../model/describe'
import { fitInside, type Film } from '../model/film'
import { useLiveNumber } from '../state/useLiveNumber'
import type { ShotPhotoState } from '../state/useShotPhoto'

interface ShotPreviewProps {
  plan: readonly Shot[]
  film: Film
  photo: ShotPhotoState
  time: SharedValue<number>
}

function ShotCard({ plan, film, time }: Omit<ShotPreviewProps, 'photo'>): ReactElement {
  const { edges } = film
  const playing = useLiveNumber(0, () => {
    'worklet'
    return shotIndexAt(edges, time.get())
  })
  const index = Math.min(playing, plan.length - 1)
  const shot = plan[index]!
  return (
    <View className="h-44 items-center justify-center gap-1.5 rounded-2xl bg-panel px-4">
      <IconWell icon={MOVE_ICONS[shot.move]} size="card" />
      <Text variant="eyebrow">{`Shot ${index + 1} of ${plan.length}`}</Text>
      <Text numberOfLines={2} color={shot.prompt ? 'bright' : 'muted'} className="text-center">
        {shot.prompt || 'Your prompt goes here.'}
      </Text>
      <Text variant="meta">{describeShot(shot, index)}</Text>
    </View>
  )
}

/** The film as the playhead stands: the photo through the camera, or a card for the shot. */
export function ShotPreview({ photo, ...rest }: ShotPreviewProps): ReactElement {
  const canvases = useCanvases()
  const window = useWindowDimensions()
  const [width, setWidth] = useState(0)
  if (photo.status === 'noPhoto' || photo.status === 'unreadable') return <ShotCard {...rest} />

  const { film, time } = rest
  // Short enough that the strip under it stays in sight on a small phone.
  const box: Size = { width: width || window.width, height: Math.min(300, window.height * 0.32) }
  const frame = fitInside(film.aspect, box)
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      className="items-center justify-center overflow-hidden rounded-2xl bg-panel"
      style={{ height: frame.height }}
    >
      {canvases && photo.footage.picture ? (
        <View accessible role="img" aria-label="Preview">
          <canvases.PreviewCanvas film={film} footage={photo.footage} time={time} {...frame} />
        </View>
      ) : (
        <Spinner />
      )}
      {photo.status === 'reading' && (
        <Badge tone="overlay" label="Finding the subject…" className="absolute bottom-2" />
      )}
    </View>
  )
}

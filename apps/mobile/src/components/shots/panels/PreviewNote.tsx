import { ATMOSPHERES, effectivePrompt, shotDirection, type Shot } from '@photovideo/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { useOnline } from '@/hooks/useOnline'
import type { FilmSetting } from '../state/useFilm'
import type { ShotPhotoState } from '../state/useShotPhoto'

interface PreviewNoteProps {
  plan: readonly Shot[]
  setting: FilmSetting
  photo: ShotPhotoState
  /** The server has suggested framings for this photo, now or earlier. */
  framed: boolean
}

function noteFor({ plan, setting, photo, framed }: PreviewNoteProps, online: boolean): string {
  if (photo.status === 'unreadable') return 'The photo could not be opened for a preview.'
  if (photo.status === 'noPhoto') {
    return setting.order.mode === 'photoToVideo'
      ? 'Add a photo to see it play.'
      : 'Pictures come with the video.'
  }
  if (photo.status === 'plain' && !framed) {
    return `${online ? 'The subject could not be found' : 'Offline'}, so framings are plain.`
  }
  if (setting.model.kind !== 'builtIn') return 'Framing and timing only. The model adds the motion.'
  const prompt = effectivePrompt(setting.order)
  const weather = plan.map((shot) => shotDirection(prompt, shot).atmosphere).find(Boolean)
  return weather
    ? `${ATMOSPHERES[weather].label} is added in the video.`
    : 'What you see is what you get.'
}

/** Says how far the preview can be trusted. */
export function PreviewNote(props: PreviewNoteProps): ReactElement {
  const online = useOnline()
  const { status, retry } = props.photo
  const exact = props.setting.model.kind === 'builtIn' && status !== 'noPhoto'
  const failed = status === 'unreadable' || (status === 'plain' && online && !props.framed)
  return (
    <View className="flex-row items-center gap-2">
      <Badge tone={exact ? 'success' : 'neutral'} label={exact ? 'Free preview' : 'Storyboard'} />
      <Text variant="meta" className="flex-1">
        {noteFor(props, online)}
      </Text>
      {failed && <Button compact variant="ghost" color="sky" title="Try again" onPress={retry} />}
    </View>
  )
}

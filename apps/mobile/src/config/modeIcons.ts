import type { Mode } from '@photovideo/domain'
import type { IconName } from '@/components/ui/Icon'

export const MODE_ICONS: Record<Mode, IconName> = {
  photoToVideo: 'image-play',
  textToVideo: 'type',
  transition: 'arrow-left-right',
  motionControl: 'person-standing',
  fusion: 'blend',
  editImage: 'wand-sparkles',
  videoEdit: 'palette',
  extend: 'step-forward',
  upscale: 'maximize-2',
  audio: 'music'
}

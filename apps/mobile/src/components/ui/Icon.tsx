import { memo, type ReactElement } from 'react'
import { colors, type ColorName } from '@/theme'
import { ICONS, type IconName } from './icons'

export type { IconName }

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
  filled?: boolean
}

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'bright',
  filled
}: IconProps): ReactElement {
  const Glyph = ICONS[name]
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={filled ? colors[color] : 'none'}
      strokeWidth={2}
      style={{ flexShrink: 0 }}
    />
  )
})

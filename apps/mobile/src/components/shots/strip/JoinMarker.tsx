import type { Join } from '@photovideo/domain'
import type { ReactElement } from 'react'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { Icon } from '@/components/ui/Icon'
import { colors, radii } from '@/theme'
import { JOIN_ICONS } from '../model/describe'
import { MARKER_SIZE, RULER_HEIGHT, TILE_HEIGHT, xAt } from '../model/stripLayout'
import type { StripMotion } from './useStripGestures'

interface JoinMarkerProps {
  join: Join
  /** The shot that enters here. */
  index: number
  motion: StripMotion
  scale: number
}

/** Each shot's own label says its join, so a screen reader passes over the marker. */
export function JoinMarker({ join, index, motion, scale }: JoinMarkerProps): ReactElement {
  const { edges, lifted } = motion
  const place = useAnimatedStyle(() => ({
    opacity: lifted.get() ? 0 : 1,
    transform: [{ translateX: xAt(edges.get()[index] ?? 0, scale) }]
  }))
  return (
    <Animated.View aria-hidden style={[MARKER, place]}>
      <Icon name={JOIN_ICONS[join]} size={12} color={join === 'cut' ? 'muted' : 'sky'} />
    </Animated.View>
  )
}

const MARKER = {
  position: 'absolute',
  left: -MARKER_SIZE / 2,
  top: RULER_HEIGHT + TILE_HEIGHT - MARKER_SIZE / 2,
  width: MARKER_SIZE,
  height: MARKER_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.sm,
  borderWidth: 1,
  borderColor: colors.line,
  backgroundColor: colors.page,
  pointerEvents: 'none'
} as const

import type { Framing, Size } from '@photovideo/domain'
import {
  Canvas,
  Fill,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Rect
} from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { useDerivedValue, type SharedValue } from 'react-native-reanimated'
import { colors } from '@/theme'
import type { Footage } from '../state/useShotPhoto'
import { decodePicture } from './scene'

const SMOOTH = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear }

interface FramingCanvasProps {
  footage: Footage
  framing: SharedValue<Framing>
  /** The canvas, the frame in its middle, and the whole photo at zoom 1. */
  box: Size
  frame: Size
  photo: Size
}

/** The photo slides and grows under a fixed frame; what the frame leaves out is dimmed. */
export function FramingCanvas({
  footage,
  framing,
  box,
  frame,
  photo
}: FramingCanvasProps): ReactElement {
  const picture = decodePicture(footage.picture)
  const transform = useDerivedValue(() => [
    { translateX: box.width / 2 },
    { translateY: box.height / 2 },
    { scale: framing.get().zoom },
    { translateX: -framing.get().x * photo.width },
    { translateY: -framing.get().y * photo.height }
  ])
  const window = { x: (box.width - frame.width) / 2, y: (box.height - frame.height) / 2, ...frame }
  return (
    <Canvas colorSpace="srgb" style={{ ...box, pointerEvents: 'none' }}>
      <Group transform={transform}>
        <Rect x={0} y={0} {...photo} color="white" />
        <Image image={picture} x={0} y={0} {...photo} fit="fill" sampling={SMOOTH} />
      </Group>
      <Group clip={window} invertClip>
        <Fill color="black" opacity={0.62} />
      </Group>
      <Rect rect={window} style="stroke" strokeWidth={2} color={colors.accent} />
    </Canvas>
  )
}

import type { Size } from '@photovideo/domain'
import { Canvas, Picture } from '@shopify/react-native-skia'
import { memo, type ReactElement } from 'react'
import { useDerivedValue, type SharedValue } from 'react-native-reanimated'
import { frameUniforms, type Film } from '../model/film'
import type { Footage } from '../state/useShotPhoto'
import { paintScene, useScene } from './scene'

interface PreviewCanvasProps extends Size {
  film: Film
  footage: Footage
  time: SharedValue<number>
}

export const PreviewCanvas = memo(function PreviewCanvas({
  film,
  footage,
  time,
  width,
  height
}: PreviewCanvasProps): ReactElement {
  const scene = useScene(footage, film.parallax)
  const picture = useDerivedValue(() => {
    const frame = { width, height }
    return paintScene(scene, frameUniforms(film, time.get(), frame), frame)
  })
  return (
    <Canvas colorSpace="srgb" style={{ width, height }}>
      <Picture picture={picture} />
    </Canvas>
  )
})

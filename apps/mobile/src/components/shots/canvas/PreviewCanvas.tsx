import type { Size } from '@photovideo/domain'
import { Canvas, Fill } from '@shopify/react-native-skia'
import { memo, type ReactElement } from 'react'
import { useDerivedValue, type SharedValue } from 'react-native-reanimated'
import { frameUniforms, type Film } from '../model/film'
import type { Footage } from '../state/useShotPhoto'
import { SceneShader, useDepth, usePicture } from './SceneShader'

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
  const picture = usePicture(footage)
  const depth = useDepth(film.parallax ? footage : {})
  const frame = useDerivedValue(() => frameUniforms(film, time.get(), { width, height }))
  const incoming = useDerivedValue(() => frame.get().incoming)
  const outgoing = useDerivedValue(() => frame.get().outgoing)
  return (
    <Canvas colorSpace="srgb" style={{ width, height }}>
      <Fill color="black" />
      {picture &&
        [outgoing, incoming].map((uniforms, layer) => (
          <Fill key={layer} blendMode="plus">
            <SceneShader picture={picture} depth={depth} uniforms={uniforms} />
          </Fill>
        ))}
    </Canvas>
  )
})

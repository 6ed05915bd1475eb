import {
  Canvas,
  Circle,
  Group,
  Picture,
  Rect,
  RoundedRect,
  Skia,
  createPicture
} from '@shopify/react-native-skia'
import { memo, useMemo, type ReactElement } from 'react'
import { useDerivedValue, type SharedValue } from 'react-native-reanimated'
import { colors, radii } from '@/theme'
import { filmSeconds, viewUniforms, type Film } from '../model/film'
import { RULER_HEIGHT, STRIP_HEIGHT, TILE_HEIGHT, xAt } from '../model/stripLayout'
import type { Footage } from '../state/useShotPhoto'
import { useTileBox } from '../strip/tileBox'
import type { StripMotion } from '../strip/useStripGestures'
import { useScene, viewShader, type Scene } from './scene'

const TICKS_BOTTOM = RULER_HEIGHT - 5
const CLOSEST_TICKS = 8
const CORNER = radii.md
const GRIP = { width: 12, height: 30 }

interface Placed {
  motion: StripMotion
  index: number
  scale: number
}

interface TileProps extends Placed {
  film: Film
  scene: Scene | null
  selected: boolean
}

function Tile({ film, scene, selected, motion, index, scale }: TileProps): ReactElement {
  const box = useTileBox(motion, index, scale)
  const zIndex = useDerivedValue(() => box.get().raise)
  const transform = useDerivedValue(() => [
    { translateX: box.get().left },
    { translateY: RULER_HEIGHT - box.get().raise }
  ])
  const shape = useDerivedValue(() => ({
    rect: { x: 0, y: 0, width: box.get().width, height: TILE_HEIGHT },
    rx: CORNER,
    ry: CORNER
  }))
  const frames = useMemo(() => {
    const shot = film.shots[index]!
    const frame = { width: TILE_HEIGHT * film.aspect, height: TILE_HEIGHT }
    // A shot that continues starts on its neighbour's framing, and only ends on its own.
    const view = viewUniforms(shot, shot.join === 'continue' ? 1 : 0.5, 1, frame)
    const paint = Skia.Paint()
    paint.setColor(Skia.Color(colors.raised))
    if (scene) paint.setShader(viewShader(scene, { ...view, motion: [0, 0, 0] }))
    return paint
  }, [film, index, scene])
  // Not a clip, which needs another shader for each kind of position, compiled in mid-drag.
  const picture = useDerivedValue(() => {
    const outline = shape.get()
    return createPicture((canvas) => canvas.drawRRect(outline, frames), outline.rect)
  })
  return (
    <Group transform={transform} zIndex={zIndex}>
      <Picture picture={picture} />
      {selected ? (
        <RoundedRect rect={shape} style="stroke" strokeWidth={3} color={colors.accent} />
      ) : (
        <RoundedRect rect={shape} color="black" opacity={0.25} />
      )}
    </Group>
  )
}

function Grip({ motion: { edges, lifted, held }, index, scale }: Placed): ReactElement {
  const transform = useDerivedValue(() => [
    { translateX: xAt(edges.get()[index] ?? 0, scale) },
    { translateY: RULER_HEIGHT + TILE_HEIGHT / 2 },
    { scale: held.get()?.index === index ? 1.25 : 1 }
  ])
  const opacity = useDerivedValue(() => (lifted.get() ? 0 : 1))
  return (
    <Group transform={transform} opacity={opacity}>
      <RoundedRect {...GRIP} x={-GRIP.width / 2} y={-GRIP.height / 2} r={5} color={colors.accent} />
      <RoundedRect x={-1.5} y={-8} width={3} height={16} r={1.5} color="white" />
    </Group>
  )
}

function Ruler({ seconds, scale }: { seconds: number; scale: number }): ReactElement {
  const every = scale / 2 >= CLOSEST_TICKS ? 0.5 : 1
  const marks = Array.from({ length: seconds / every + 1 }, (_, at) => at * every)
  return (
    <Group color={colors.muted} opacity={0.5}>
      {marks.map((mark) => {
        const height = Number.isInteger(mark) ? 7 : 3
        const x = Math.round(xAt(mark, scale))
        return <Rect key={mark} x={x} y={TICKS_BOTTOM - height} width={1} height={height} />
      })}
    </Group>
  )
}

interface StripCanvasProps {
  film: Film
  footage: Footage
  motion: StripMotion
  time: SharedValue<number>
  selected: number
  editable: boolean
  width: number
  scale: number
}

export const StripCanvas = memo(function StripCanvas(props: StripCanvasProps): ReactElement {
  const { film, footage, motion, time, selected, editable, width, scale } = props
  const scene = useScene(footage, false)
  const playhead = useDerivedValue(() => [
    { translateX: xAt(Math.min(time.get(), filmSeconds(film)), scale) }
  ])
  return (
    <Canvas colorSpace="srgb" style={{ width, height: STRIP_HEIGHT, pointerEvents: 'none' }}>
      <Ruler seconds={filmSeconds(film)} scale={scale} />
      <Group>
        {film.shots.map((_, index) => (
          <Tile
            key={index}
            {...{ film, scene, motion, index, scale }}
            selected={index === selected}
          />
        ))}
      </Group>
      <Group transform={playhead} color={colors.bright}>
        <Rect
          x={-1}
          y={TICKS_BOTTOM}
          width={2}
          height={RULER_HEIGHT + TILE_HEIGHT - TICKS_BOTTOM}
        />
        <Circle cx={0} cy={TICKS_BOTTOM - 2} r={6} />
      </Group>
      {editable &&
        film.shots.map(
          (_, index) => index > 0 && <Grip key={index} {...{ motion, index, scale }} />
        )}
    </Canvas>
  )
})

import { useFocusEffect } from 'expo-router'
import { useCallback, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue
} from 'react-native-reanimated'
import Svg, { Circle, Path } from 'react-native-svg'

/** How far the nearest layer travels each way; every layer is drawn that much wider. */
const TRAVEL = 26
const SKY = '#123a5c'

const STARS = [
  [46, 22],
  [92, 44],
  [150, 16],
  [196, 34],
  [338, 18],
  [366, 46]
] as const

/** Foot and height of each pine on the nearest slope. */
const PINES = [
  [34, 128, 74],
  [62, 130, 54],
  [84, 134, 36],
  [344, 134, 44],
  [370, 130, 64]
] as const

function pine([x, foot, height]: readonly [number, number, number]): string {
  const tiers = [0, 0.24, 0.46].map((drop, tier) => {
    const half = height * (0.13 + tier * 0.055)
    return `M${x} ${foot - height * (1 - drop * 0.7)}l${half} ${height * (0.38 + drop * 0.66)}h${-2 * half}z`
  })
  return tiers.join('')
}

interface LayerProps {
  camera: SharedValue<number>
  /** 0 is infinitely far and 1 is nearest. */
  nearness: number
  children: ReactNode
}

function Layer({ camera, nearness, children }: LayerProps): ReactElement {
  const shift = useAnimatedStyle(() => ({
    transform: [{ translateX: camera.get() * nearness * TRAVEL }]
  }))
  return (
    <Animated.View
      style={[{ position: 'absolute', top: 0, bottom: -1, left: -TRAVEL, right: -TRAVEL }, shift]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 400 140" preserveAspectRatio="xMidYMax slice">
        {children}
      </Svg>
    </Animated.View>
  )
}

/** Shows what Photo to Video does: the camera drifts, and near things move more than far ones. */
export function ParallaxScene(): ReactElement {
  const camera = useSharedValue(-1)

  // A few sweeps on each visit, then still: endless motion costs battery and distracts.
  useFocusEffect(
    useCallback(() => {
      const target = camera.get() < 0 ? 1 : -1
      camera.set(
        withRepeat(
          withTiming(target, { duration: 4500, easing: Easing.inOut(Easing.sin) }),
          3,
          true
        )
      )
      return () => cancelAnimation(camera)
    }, [camera])
  )

  return (
    <View aria-hidden className="aspect-[3/1] overflow-hidden" style={{ backgroundColor: SKY }}>
      <Layer camera={camera} nearness={0.05}>
        {STARS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={1} fill="#bfe9ff" />
        ))}
        <Circle cx={268} cy={58} r={46} fill="#ffffff" opacity={0.05} />
        <Circle cx={268} cy={58} r={33} fill="#ffffff" opacity={0.07} />
        <Circle cx={268} cy={58} r={21} fill="#ffe3b3" />
      </Layer>
      <Layer camera={camera} nearness={0.2}>
        <Path
          d="M0 88l44-24 30 16 66-46 52 42 26-12 44 24 52-30 42 26 44-16v72H0z"
          fill="#38a5dc"
        />
        <Path d="M140 34l-22 15.3 12-1.3 7 8 8-8 16 3z" fill="#d7f2ff" />
      </Layer>
      <Layer camera={camera} nearness={0.45}>
        <Path d="M0 96l52-14 58 22 62-18 66 22 64-20 98 16v36H0z" fill="#1f76ab" />
      </Layer>
      <Layer camera={camera} nearness={0.7}>
        <Path d="M0 112q70-14 150 4t250-8v32H0z" fill="#134c75" />
      </Layer>
      <Layer camera={camera} nearness={1}>
        <Path d="M0 120q70-2 140 13t260-9v16H0z" fill="#0a2338" />
        {PINES.map((tree) => (
          <Path key={tree[0]} d={pine(tree)} fill="#0a2338" />
        ))}
      </Layer>
    </View>
  )
}

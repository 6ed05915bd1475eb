import { nearestBoundary, shotIndexAt, type PlanCommand } from '@photovideo/domain'
import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics'
import { useMemo } from 'react'
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler'
import { makeMutable, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { filmSeconds, type Film } from '../model/film'
import { RULER_HEIGHT, boundaryNear, dropPlace, secondsAt, stepsAside } from '../model/stripLayout'

const LONG_PRESS_MS = 350
const GLIDE = { duration: 110 }

/** Where the strip's parts are while a finger is on it. All in seconds. */
export interface StripMotion {
  edges: SharedValue<number[]>
  /** How far each shot has stepped aside for the lifted one. */
  aside: SharedValue<number[]>
  lifted: SharedValue<{ index: number; place: number; moved: number } | null>
  held: SharedValue<{ index: number; from: number; at: number } | null>
}

export interface StripHandlers {
  onScrubStart(): void
  onScrubEnd(seconds: number): void
  /** Absent on a strip that cannot be edited. */
  onCommand?(command: PlanCommand): void
}

function tick(): void {
  void selectionAsync()
}

function thump(): void {
  void impactAsync(ImpactFeedbackStyle.Medium)
}

/**
 * Each film gets its own values. So a released drag stays where it was dropped until the edited
 * plan arrives, and is gone in the same render: nothing springs back in between.
 */
function restingMotion({ edges, shots }: Film): StripMotion {
  return {
    edges: makeMutable([...edges]),
    aside: makeMutable(shots.map(() => 0)),
    lifted: makeMutable<StripMotion['lifted']['value']>(null),
    held: makeMutable<StripMotion['held']['value']>(null)
  }
}

/** A browser follows the end of a drag with a click, which must not count as a tap. */
function dragEnder(dragging: SharedValue<boolean>): () => void {
  return () => void setTimeout(() => dragging.set(false))
}

function reorderGesture(
  { edges }: Film,
  { lifted, aside }: StripMotion,
  scale: number,
  dragging: SharedValue<boolean>,
  onCommand: (command: PlanCommand) => void
): PanGesture {
  const endDrag = dragEnder(dragging)
  return Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .hitSlop({ top: -RULER_HEIGHT })
    .onStart(({ x }) => {
      const index = shotIndexAt(edges, secondsAt(x, scale))
      lifted.set({ index, place: index, moved: 0 })
      dragging.set(true)
      scheduleOnRN(thump)
    })
    .onUpdate(({ translationX }) => {
      const before = lifted.get()
      if (!before) return
      const moved = translationX / scale
      const place = dropPlace(edges, before.index, moved)
      lifted.set({ index: before.index, place, moved })
      if (place === before.place) return
      aside.set(withTiming(stepsAside(edges, before.index, place), GLIDE))
      scheduleOnRN(tick)
    })
    .onEnd((_, released) => {
      scheduleOnRN(endDrag)
      const drop = lifted.get()
      if (drop && released && drop.place !== drop.index) {
        scheduleOnRN(onCommand, { type: 'reorder', index: drop.index, to: drop.place })
      } else {
        lifted.set(null)
        aside.set(stepsAside(edges, 0, 0))
      }
    })
}

/** Everything here runs on the UI thread; React hears once, when the finger lifts. */
export function useStripGestures(
  film: Film,
  scale: number,
  time: SharedValue<number>,
  { onScrubStart, onScrubEnd, onCommand }: StripHandlers
): { motion: StripMotion; gesture: ComposedGesture; touchIsTap(): boolean } {
  const motion = useMemo(() => restingMotion(film), [film])
  const touch = useSharedValue({ x: 0, y: 0, scrubs: false })
  const dragging = useSharedValue(false)
  const { edges } = film
  const { held } = motion
  const total = filmSeconds(film)

  const endDrag = dragEnder(dragging)
  const drag = Gesture.Pan()
    .activeOffsetX([-5, 5])
    .failOffsetY([-14, 14])
    .onBegin(({ x, y }) => touch.set({ x, y, scrubs: false }))
    .onStart(() => {
      const { x, y } = touch.get()
      const index = onCommand && y > RULER_HEIGHT ? boundaryNear(edges, x, scale) : 0
      touch.set({ x, y, scrubs: index === 0 })
      dragging.set(true)
      if (index > 0) held.set({ index, from: edges[index]!, at: edges[index]! })
      else scheduleOnRN(onScrubStart)
    })
    .onUpdate(({ x }) => {
      if (touch.get().scrubs) return time.set(Math.min(Math.max(secondsAt(x, scale), 0), total))
      const grip = held.get()
      if (!grip) return
      const at = nearestBoundary(edges, grip.index, grip.from + (x - touch.get().x) / scale)
      if (at === grip.at) return
      held.set({ ...grip, at })
      const snapped = edges.map((edge, index) => (index === grip.index ? at : edge))
      motion.edges.set(withTiming(snapped, GLIDE))
      scheduleOnRN(tick)
    })
    .onEnd((_, released) => {
      scheduleOnRN(endDrag)
      const grip = held.get()
      if (touch.get().scrubs) scheduleOnRN(onScrubEnd, time.get())
      else if (grip && onCommand && released && grip.at !== grip.from) {
        scheduleOnRN(onCommand, { type: 'startAt', index: grip.index, seconds: grip.at })
      } else {
        held.set(null)
        motion.edges.set([...edges])
      }
    })

  const reorder = onCommand && reorderGesture(film, motion, scale, dragging, onCommand)
  return {
    motion,
    gesture: reorder ? Gesture.Race(reorder, drag) : Gesture.Race(drag),
    touchIsTap: () => !dragging.get()
  }
}

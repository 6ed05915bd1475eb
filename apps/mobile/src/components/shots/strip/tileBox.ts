import { useDerivedValue, type DerivedValue } from 'react-native-reanimated'
import { TILE_GAP, xAt } from '../model/stripLayout'
import type { StripMotion } from './useStripGestures'

const LIFT = 8

export interface TileBox {
  left: number
  width: number
  /** How far above its place it is held. */
  raise: number
}

/** Where a shot's tile is now. The picture and the control on top of it both follow this. */
export function useTileBox(
  { edges, aside, lifted }: StripMotion,
  index: number,
  scale: number
): DerivedValue<TileBox> {
  return useDerivedValue(() => {
    const start = edges.get()[index] ?? 0
    const end = edges.get()[index + 1] ?? start
    const lift = lifted.get()
    const isLifted = lift?.index === index
    const offset = isLifted ? lift.moved : (aside.get()[index] ?? 0)
    return {
      left: xAt(start + offset, scale) + TILE_GAP / 2,
      width: Math.max(1, (end - start) * scale - TILE_GAP),
      raise: isLifted ? LIFT : 0
    }
  })
}

import type { Region, Size } from '@photovideo/domain'

/** A subject's place: it stands on the region's foot, as large as fits. */
export interface Spot extends Region {
  /** Of 255. */
  nearness: number
  isFrontRow: boolean
}

/** A camera move crops the canvas's rim, so subjects keep inside this margin. */
const MARGIN = 0.11
/** Just before the background: a wider gap stretches it visibly around each subject. */
const NEARNESS = { back: 150, front: 185 }

/** How many of `count` go in each row, so that cells are about `cellShape` wide for their height. */
function rowsOf(count: number, canvas: Size, cellShape: number): number[] {
  const wanted = Math.round(Math.sqrt((count * cellShape * canvas.height) / canvas.width))
  const rows = Math.min(count, Math.max(1, wanted))
  return Array.from({ length: rows }, (_, row) => Math.floor((count + rows - 1 - row) / rows))
}

/** Panels that tile the canvas, row by row, in fractions of it. */
export function backgroundPanels(count: number, canvas: Size): Region[] {
  return rowsOf(count, canvas, 0.9).flatMap((columns, row, { length: rows }) =>
    Array.from({ length: columns }, (_, column) => ({
      left: column / columns,
      right: (column + 1) / columns,
      top: row / rows,
      bottom: (row + 1) / rows
    }))
  )
}

/** As in a group photo: the first subjects stand in front, and each row looks over the one before. */
export function subjectSpots(count: number, canvas: Size): Spot[] {
  const rows = rowsOf(count, canvas, 0.6)
  const top = rows.length === 1 ? 0.2 : MARGIN + 0.02
  // The front row reaches the canvas's foot, which the camera crops, so it gets that much more.
  const rowHeight = (1 - MARGIN - top) / rows.length
  return rows.flatMap((columns, row) => {
    const width = (1 - 2 * MARGIN) / columns
    const foot = 1 - MARGIN - row * rowHeight
    return Array.from({ length: columns }, (_, column) => ({
      left: MARGIN + column * width,
      right: MARGIN + (column + 1) * width,
      top: foot - rowHeight,
      bottom: row === 0 ? foot : foot + 0.2 * rowHeight,
      nearness:
        NEARNESS.front - ((NEARNESS.front - NEARNESS.back) * row) / Math.max(1, rows.length - 1),
      isFrontRow: row === 0
    }))
  })
}

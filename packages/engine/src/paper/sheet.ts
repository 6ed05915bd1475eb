/** Sheets are drawn on a page 100 high and as wide as the video's shape makes it. */
export const PAGE_HEIGHT = 100

export interface Page {
  width: number
  /** The shorter side, by which things are sized. */
  unit: number
  /** A fixed value from 0 to 1 for each call in turn. */
  random(): number
}

/** One cut-out of the illustration. Time of day tints `#rrggbb` colours; lights are `rgb()`. */
export interface Sheet {
  markup: string
  /** From 0 (far) to 1 (near). */
  nearness: number
}

export interface Box {
  left: number
  top: number
  side: number
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: Math.ceil(count) }, (_, index) => draw(index)).join('')
}

import * as canvases from './canvases'

export type Canvases = typeof canvases

/** Everything drawn with Skia. Null only in the web build, while Skia is being fetched. */
export function useCanvases(): Canvases | null {
  return canvases
}

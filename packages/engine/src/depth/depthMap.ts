/** How near each point of a picture is. It covers the whole upright picture, at a smaller size. */
export interface DepthMap {
  width: number
  height: number
  /** Row by row, 0 far to 255 near. Snapped to the picture's edges, with near things grown a little. */
  data: Uint8Array
}

// What the main thread tells a painter. Pixels stay in the shared heap; only addresses travel.
import type { Atmosphere, CameraView, ColourMatrix, Region, Size } from '@photovideo/domain'
import type { Address } from './kernels'

/** The side of a cell of the motion grid, in pixels, as in `assembly/cells.ts`. */
export const CELL = 8

export const NO_CHROMA = 128

/** The frame's cells' corners. Columns are a multiple of 4, so some lie past its right edge. */
export interface Grid {
  size: Size
  columns: number
  rows: number
}

/** A picture being painted: luma, and pairs of chroma at half size, both `columns` cells wide. */
export interface Canvas {
  luma: Address
  chroma: Address
}

/** A part of the photo, at about the size at which it is shown. Addresses are of its first pixel. */
export interface Plate extends Size {
  region: Region
  /** Pixels of mirrored picture on every side. */
  border: number
  /** Samples in a row of luma. Each plane is stacked, as `assembly/sample.ts` describes. */
  stride: number
  luma: Address
  chroma: Address
  /** Chroma is at half size, unless the plate is magnified enough for that to show. */
  halved: boolean
}

/** How far past the photo's edge a view may see a mirror image of it, in fractions of the photo. */
export const MIRRORED = 0.06

/** Texels of margin at each end of a relief's rows. */
export const RELIEF_MARGIN = 8
/** A relief's value for nearness 1, as in `assembly/solve.ts`. */
export const RELIEF_RANGE = 255 * 64

/** The depth of the whole photo. Addresses are of a first row's margin. */
export interface Relief extends Size {
  stride: number
  /** Near things grown, so that their outlines move as one piece. */
  grown: Address
  /** Near things at their own size with soft edges, for what is drawn behind them. */
  soft: Address
}

export interface Layer {
  plate: Plate
  relief: Relief | null
  /** What fills the frame at nearness 0 and at nearness 1. */
  far: Region
  near: Region
}

export interface Weather {
  kind: Atmosphere
  /** From 0 to 1. */
  strength: number
  /** Into the whole film, so that weather carries across its shots. */
  seconds: number
  seed: number
  view: CameraView
  /** The scene's mean luma: fog at night is dark. */
  brightness: number
}

export interface FrameRecipe {
  layer: Layer
  /** A second picture that takes over as `progress` goes from 0 to 1. */
  entering?: { layer: Layer; progress: number }
  weather?: Weather
  /** `shape` is a table of shares, as in `assembly/develop.ts`; the amount is as in `LookRecipe`. */
  vignette?: { shape: Address; amount: number }
  /** On Y, U and V about 128. */
  grade: ColourMatrix
}

/** One painter's working memory for one clip. Each mask holds a float for each node. */
export interface Scratch {
  canvases: Canvas[]
  nearness: Address[]
  nodesX: Address
  nodesY: Address
  mask: Address
  places: Address
  reliefs: [Address, Address]
}

export interface FrameOrder extends FrameRecipe {
  grid: Grid
  scratch: Scratch
  weights: Address
  /** Gets a packed 4:2:0 frame. */
  target: Address
}

/** A place in the shared heap. */
export type Address = number

type ReliefArgs = [first: Address, stride: number, width: number, height: number]
type GridArgs = [columns: number, rows: number]
type Line = [start: number, step: number]

/** What `assembly/index.ts` exports; each is described there. */
export interface Kernels {
  skirtRelief(
    from: Address,
    to: Address,
    spare: Address,
    stride: number,
    height: number,
    dropX: number,
    dropY: number
  ): void
  blurRelief(relief: Address, spare: Address, stride: number, height: number): void
  setSight(...lines: [...Line, ...Line, ...Line, ...Line]): void
  solveNearness(...args: [...ReliefArgs, nodes: Address, ...GridArgs]): void
  readRelief(...args: [...ReliefArgs, nodes: Address, ...GridArgs]): void
  placeNodes(
    nearness: Address,
    to: Address,
    ...rest: [
      ...GridArgs,
      vertical: boolean,
      scale: number,
      offset: number,
      low: number,
      high: number
    ]
  ): void
  stackRows(from: Address, stride: number, count: number, to: Address, chroma: boolean): void
  warp(
    plate: Address,
    stride: number,
    weights: Address,
    target: Address,
    nodesX: Address,
    nodesY: Address,
    places: Address,
    ...rest: [...GridArgs, chroma: boolean, halved: boolean]
  ): void
  blend(
    plane: Address,
    other: Address,
    level: number,
    mask: Address,
    gain: number,
    ...rest: [...GridArgs, chroma: boolean]
  ): void
  rgbToPlate(
    rgb: Address,
    width: number,
    height: number,
    matrix: Address,
    luma: Address,
    lumaStride: number,
    chroma: Address,
    chromaStride: number,
    halved: boolean
  ): void
  setVignette(shape: Address, amount: number, level: number): void
  developPlane(
    luma: Address,
    chroma: Address,
    stride: number,
    to: Address,
    width: number,
    height: number,
    plane: number,
    ...row: readonly [ofY: number, ofU: number, ofV: number, middle: number]
  ): void
  paintBetween(
    before: Address,
    after: Address,
    target: Address,
    width: number,
    height: number,
    field: Address,
    ...rest: [...GridArgs, cell: number, shrink: number, progress: number, spare: Address]
  ): void
  halvePlane(from: Address, width: number, height: number, to: Address): void
  mismatch(
    before: Address,
    after: Address,
    width: number,
    height: number,
    ...window: [left: number, top: number, dx: number, dy: number]
  ): number
  drawMesh(
    canvas: Address,
    colours: Address,
    opacity: Address,
    width: number,
    height: number,
    ...net: [rest: Address, placed: Address, triangles: Address, count: number]
  ): void
  recolourFrame(
    from: Address,
    to: Address,
    width: number,
    height: number,
    ...colours: [
      cube: Address,
      toRgb: Address,
      memo: Address,
      shade: Address,
      corner: number,
      spare: Address
    ]
  ): void
  sharpenFrame(from: Address, to: Address, width: number, height: number, amount: number): void
}

/** The kernels and the memory that they work in, as one thread sees them. */
export interface Easel {
  kernels: Kernels
  buffer: ArrayBufferLike
}

export const HEAP_PAGE_BYTES = 65_536
export const MOST_HEAP_PAGES = 65_536

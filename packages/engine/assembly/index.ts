// The renderer's inner loops, in AssemblyScript. `src/render/kernels.ts` compiles and types them.
// They own no memory: every address comes from the caller, so threads can share one heap.
export { blend } from './blend'
export { developPlane, rgbToPlate } from './colour'
export { blurRelief, skirtRelief } from './relief'
export { placeNodes, readRelief, setSight, solveNearness } from './solve'
export { warpChroma, warpLuma } from './warp'

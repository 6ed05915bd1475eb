// The renderer's inner loops, in AssemblyScript. `src/render/kernels.ts` gives their types.
// They own no memory: every address comes from the caller, so threads can share one heap.
// Hot loops are `do ... while` or written out, since V8 lifts nothing out of a `for` loop.
export { blend } from './blend'
export { rgbToPlate } from './colour'
export { developPlane, setVignette } from './develop'
export { blurRelief, skirtRelief } from './relief'
export { stackRows } from './sample'
export { placeNodes, readRelief, setSight, solveNearness } from './solve'
export { warp } from './warp'
// Those of the models that change a video, or draw on a picture.
export { paintBetween } from './between'
export { halvePlane, mismatch } from './match'
export { drawMesh } from './mesh'
export { recolourFrame } from './recolour'
export { sharpenFrame } from './sharpen'

export { FramingCanvas } from './FramingCanvas'
export { PreviewCanvas } from './PreviewCanvas'
export { StripCanvas } from './StripCanvas'

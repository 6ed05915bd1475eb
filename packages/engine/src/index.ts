export * from './depth/depthMap'
export { estimateDepth, prepareDepth } from './depth/estimateDepth'
export { ensureDepthWeights, type DepthReadiness, type DownloadProgress } from './depth/weights'

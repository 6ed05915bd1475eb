export * from './depth/depthMap'

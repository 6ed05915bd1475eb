export * from './connectApi'
export * from './errors'
export * from './uploadInput'

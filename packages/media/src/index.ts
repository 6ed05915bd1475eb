export * from './startWorker'

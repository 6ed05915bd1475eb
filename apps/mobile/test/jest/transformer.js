const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs')
const { join } = require('node:path')
const babelJest = require('babel-jest')

/**
 * babel-jest, with one cache for both platforms. Babel's output differs between them only where it
 * inlines `EXPO_OS`, and compiling React Native a second time would take over a minute.
 */
exports.createTransformer = ({ platform }) => {
  const compilerFor = (target) =>
    babelJest.createTransformer({
      caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform: target }
    })
  const [own, common] = [compilerFor(platform), compilerFor('ios')]

  function process(source, path, options) {
    if (source.includes('EXPO_OS')) return own.process(source, path, options)
    const folder = join(options.config.cacheDirectory, 'both-platforms')
    const cached = join(folder, common.getCacheKey(source, path, { ...options, configString: '' }))
    if (existsSync(cached)) return JSON.parse(readFileSync(cached, 'utf8'))

    const { code, map } = common.process(source, path, options)
    // Renamed into place, since another worker may be reading it.
    const partial = `${cached}.${globalThis.process.pid}`
    mkdirSync(folder, { recursive: true })
    writeFileSync(partial, JSON.stringify({ code, map }))
    renameSync(partial, cached)
    return { code, map }
  }

  return { canInstrument: true, getCacheKey: own.getCacheKey, process }
}

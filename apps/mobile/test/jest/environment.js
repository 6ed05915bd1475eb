const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit')

/** Adds CanvasKit for Skia's mock, and Node's own fetch, since the preset's is a stub. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.CanvasKit = await loadCanvasKit({})
    this.global.nodeWeb = {
      fetch,
      Headers,
      Request,
      Response,
      FormData,
      Blob,
      AbortController,
      AbortSignal
    }
  }
}

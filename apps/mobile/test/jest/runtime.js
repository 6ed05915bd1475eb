const Runtime = require('jest-runtime').default

const HOLDS_APP_STATE =
  /apps\/mobile\/(app|src)\/|node_modules\/(@tanstack|@react-native-community)\//

/**
 * Makes `jest.resetModules()` a relaunch of the app. React Native and the other libraries stay
 * loaded, which saves seconds on each launch.
 */
module.exports = class extends Runtime {
  resetModules() {
    for (const path of this._moduleRegistry.keys()) {
      if (HOLDS_APP_STATE.test(path)) this._moduleRegistry.delete(path)
    }
  }
}

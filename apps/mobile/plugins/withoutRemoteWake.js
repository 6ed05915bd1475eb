const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins')

/**
 * Notifications here are local, so the push entitlement that expo-notifications adds is removed, as
 * is the background fetch mode that expo-task-manager adds. Plugins run last to first: list it first.
 */
module.exports = function withoutRemoteWake(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })
  return withInfoPlist(withoutPush, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? []
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch')
    return mod
  })
}

import { DeviceEventEmitter } from 'react-native'
import { phone } from './phone'

const currentState = () => ({
  type: phone.connected ? 'wifi' : 'none',
  isConnected: phone.connected,
  details: null
})

export function setConnected(connected: boolean) {
  phone.connected = connected
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', currentState())
}

export default {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => currentState()
}

/* global jest */
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync'

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)

// Only NetInfo's radio is faked: its reachability check really calls the server.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () =>
  require('../fakes/radio')
)

// Nothing is laid out here, so lists are told the size of a phone's screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(120)
  }
})

// React records a stack for each element that it creates, and jest's 100 frames make that slow.
Error.stackTraceLimit = 12

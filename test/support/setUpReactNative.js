import 'react-native-gesture-handler/jestSetup'

// Each mock below is the one that its library ships for Jest.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

// Metro resolves this package to its source. Jest picks the CommonJS build, whose worklets capture all of React Native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'))

// The same holds for this component, whose gesture callbacks become worklets only in the source.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
)

// The test renderer has no native view handles, which the bottom sheet reports for each scroll view.
const MISSING_HANDLE_WARNING = "Couldn't find the scrollable node handle id!"
const logWarning = console.warn
console.warn = (message, ...details) => message !== MISSING_HANDLE_WARNING && logWarning(message, ...details)

// @exodus/bytes takes a global Buffer as proof of a full TextDecoder, but jest-expo installs the phone's UTF-8-only one.
// Loading it without Buffer, as on Hermes, selects the decoders that a phone runs.
const { Buffer: NodeBuffer } = globalThis
globalThis.Buffer = undefined
require('@exodus/bytes/encoding.js')
globalThis.Buffer = NodeBuffer

// React reports invalid props, keys and updates through console.error.
beforeEach(() => {
  jest.spyOn(console, 'error')
})

afterEach(() => {
  const messages = console.error.mock.calls.map(([message]) => message)
  console.error.mockRestore()
  expect(messages).toEqual([])
})

import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics'

import { haptics } from '../../app/services/haptics'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}))

beforeEach(() => jest.clearAllMocks())

test('plays selection feedback', () => {
  haptics.playSelection()

  expect(selectionAsync).toHaveBeenCalledTimes(1)
})

test('plays success feedback', () => {
  haptics.playSuccess()

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success)
})

test.each([
  ['playSelection', selectionAsync],
  ['playSuccess', notificationAsync],
])('%s handles a native rejection', (methodName, nativeFunction) => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'))
  const catchSpy = jest.spyOn(rejection, 'catch')
  nativeFunction.mockReturnValueOnce(rejection)

  haptics[methodName]()

  return expect(catchSpy.mock.results[0].value).resolves.toBeUndefined()
})

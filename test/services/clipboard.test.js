import { getStringAsync, hasUrlAsync } from 'expo-clipboard'

import { clipboard } from '../../app/services/clipboard'
import { setPlatform } from './support/setPlatform'

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), hasUrlAsync: jest.fn() }))

const LINK = 'https://example.com/leek-tart'

beforeEach(() => getStringAsync.mockReset().mockResolvedValue(LINK))
afterEach(() => jest.restoreAllMocks())

test('readText returns the text on iOS when it is not a URL', async () => {
  setPlatform('ios')
  hasUrlAsync.mockResolvedValue(false)
  getStringAsync.mockResolvedValue('2 leeks')

  expect(await clipboard.readText()).toBe('2 leeks')
})

test('readLinkCandidate returns a URL on iOS', async () => {
  setPlatform('ios')
  hasUrlAsync.mockResolvedValue(true)

  expect(await clipboard.readLinkCandidate()).toBe(LINK)
})

test('readLinkCandidate does not read the iOS clipboard when it holds no URL', async () => {
  setPlatform('ios')
  hasUrlAsync.mockResolvedValue(false)

  expect(await clipboard.readLinkCandidate()).toBe('')
  expect(getStringAsync).not.toHaveBeenCalled()
})

test('readLinkCandidate works on Android, where hasUrlAsync throws', async () => {
  hasUrlAsync.mockRejectedValue(new Error('The method or property Clipboard.hasUrlAsync is not available on android'))

  expect(await clipboard.readLinkCandidate()).toBe(LINK)
})

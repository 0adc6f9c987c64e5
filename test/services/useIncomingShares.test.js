import { act, renderHook } from '@testing-library/react-native'
import { useLinkingURL } from 'expo-linking'
import { ShareIntentModule } from 'expo-share-intent'

import { useIncomingShares } from '../../app/services/useIncomingShares'
import { setPlatform } from './support/setPlatform'

jest.mock('expo-linking', () => ({ useLinkingURL: jest.fn() }))
jest.mock('expo-share-intent', () => ({
  getShareExtensionKey: () => 'pipkinShareKey',
  ShareIntentModule: { addListener: jest.fn(), getShareIntent: jest.fn(), clearShareIntent: jest.fn() },
}))

const LINK = 'https://example.com/leek-tart?serves=4'
const listeners = new Set()
let pendingValue

function emitChange(value) {
  for (const listener of listeners) listener({ value })
}

async function renderShareHook() {
  const onShare = jest.fn()
  const hook = renderHook(useIncomingShares, { initialProps: onShare })
  await act(async () => {})
  return { onShare, ...hook }
}

beforeEach(() => {
  pendingValue = null
  useLinkingURL.mockReturnValue(null)
  ShareIntentModule.addListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
  ShareIntentModule.getShareIntent.mockReset().mockImplementation(async () => pendingValue && emitChange(pendingValue))
  ShareIntentModule.clearShareIntent.mockImplementation(() => (pendingValue = null))
})
afterEach(() => jest.restoreAllMocks())

describe('on Android', () => {
  test('reports the whole text of the share that launched the app', async () => {
    pendingValue = { type: 'text', text: `Try this: ${LINK}`, meta: { title: null } }

    const { onShare } = await renderShareHook()

    expect(onShare.mock.calls).toEqual([[{ text: `Try this: ${LINK}`, imageUris: [] }]])
  })

  test('reports the same link again when it is shared again', async () => {
    const { onShare } = await renderShareHook()

    emitChange({ type: 'text', text: LINK })
    emitChange({ type: 'text', text: LINK })

    expect(onShare).toHaveBeenCalledTimes(2)
  })

  test('reports the content URI of a single image', async () => {
    const { onShare } = await renderShareHook()

    emitChange({
      files: [{ contentUri: 'content://media/7', filePath: '/storage/emulated/0/7.jpg' }, ['type', 'file']],
    })

    expect(onShare).toHaveBeenCalledWith({ text: null, imageUris: ['content://media/7'] })
  })

  test('ignores a share without content', async () => {
    const { onShare } = await renderShareHook()

    emitChange({ type: 'text', text: null })

    expect(onShare).not.toHaveBeenCalled()
  })

  test('calls the latest onShare', async () => {
    const { rerender } = await renderShareHook()
    const latestOnShare = jest.fn()
    rerender(latestOnShare)

    emitChange({ type: 'text', text: LINK })

    expect(latestOnShare).toHaveBeenCalledTimes(1)
  })

  test('removes its listener on unmount', async () => {
    const { unmount } = await renderShareHook()

    unmount()

    expect(listeners.size).toBe(0)
  })
})

describe('on iOS', () => {
  function openFromExtension(payload) {
    pendingValue = JSON.stringify(payload)
    useLinkingURL.mockReturnValue(`pipkin://dataUrl=pipkinShareKey?nonce=1#${payload.type}`)
  }

  beforeEach(() => setPlatform('ios'))

  test('reports a web page as its URL', async () => {
    openFromExtension({ type: 'weburl', weburls: [{ url: LINK, meta: '' }] })

    const { onShare } = await renderShareHook()

    expect(onShare.mock.calls).toEqual([[{ text: LINK, imageUris: [] }]])
  })

  test('reports images in order', async () => {
    const imageUris = ['file:///group/2.heic', 'file:///group/1.jpg']
    openFromExtension({ type: 'media', files: imageUris.map(path => ({ path, type: 0 })) })

    const { onShare } = await renderShareHook()

    expect(onShare).toHaveBeenCalledWith({ text: null, imageUris })
  })

  test('reports a share to the running app', async () => {
    const { onShare, rerender } = await renderShareHook()

    openFromExtension({ type: 'text', text: '2 leeks' })
    rerender(onShare)

    expect(onShare.mock.calls).toEqual([[{ text: '2 leeks', imageUris: [] }]])
  })

  test('does not repeat a share after a remount', async () => {
    openFromExtension({ type: 'text', text: '2 leeks' })
    const { unmount } = await renderShareHook()
    unmount()

    const { onShare } = await renderShareHook()

    expect(onShare).not.toHaveBeenCalled()
  })

  test.each([null, 'pipkin://home', 'pipkin://dataUrl=pipkinShareKey'])('does not pass %s to the module', async url => {
    useLinkingURL.mockReturnValue(url)

    await renderShareHook()

    expect(ShareIntentModule.getShareIntent).not.toHaveBeenCalled()
  })
})

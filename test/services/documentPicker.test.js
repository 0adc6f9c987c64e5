import { getDocumentAsync } from 'expo-document-picker'

import { documentPicker } from '../../app/services/documentPicker'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

beforeEach(() => getDocumentAsync.mockReset().mockResolvedValue({ canceled: true, assets: null }))

test('returns the URI and name of the copy', async () => {
  const uri = 'file:///cache/DocumentPicker/1.json'
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Backup.json', size: 2 }] })

  expect(await documentPicker.pickDocument()).toEqual({ uri, name: 'Backup.json' })
})

test('returns null on cancellation', async () => {
  expect(await documentPicker.pickDocument()).toBeNull()
})

test('requests a cached copy of a file of any type', async () => {
  await documentPicker.pickDocument()

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true })
})

import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import { sharing } from '../../app/services/sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const BACKUP_URI = 'file:///cache/temporary/backup.json'

test('shares a file with its MIME type', async () => {
  await sharing.shareFile(BACKUP_URI, { mimeType: 'application/json' })

  expect(shareAsync).toHaveBeenCalledWith(BACKUP_URI, { mimeType: 'application/json' })
})

test('rejects when the file cannot be shared', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'))

  await expect(sharing.shareFile(BACKUP_URI, { mimeType: 'application/json' })).rejects.toThrow('Another share')
})

test('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })

  await sharing.shareText('Leek tart\n2 leeks')

  expect(share).toHaveBeenCalledWith({ message: 'Leek tart\n2 leeks' })
})

test('resolves when the share sheet is dismissed', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction })

  await expect(sharing.shareText('Leek tart')).resolves.toBeUndefined()
})

import { readFileSync } from 'node:fs'

import { openDatabaseAsync } from 'expo-sqlite'

import { createPhoneServices } from '../../app/services/createPhoneServices'

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }))
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }))
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'))
jest.mock('react-native-snackbar', () => ({ Snackbar: {} }))

/** Returns the member paths, such as `device.openUrl`, in the first table of docs/services.md. */
function readDocumentedPaths() {
  const [serviceTable] = readFileSync('docs/services.md', 'utf8').split('\n## ')
  const memberCells = serviceTable.match(/^\| `[^|]+/gm)
  return memberCells.map(cell => cell.match(/`([\w.]+)/)[1])
}

test.each(readDocumentedPaths())('provides %s', memberPath => {
  expect(createPhoneServices()).toHaveProperty(memberPath, expect.anything())
})

test('opens the database under the name that existing installations use', async () => {
  await createPhoneServices().openDatabase()

  expect(openDatabaseAsync).toHaveBeenCalledWith('pipkin.db')
})

import { getDocumentAsync } from 'expo-document-picker'

export const documentPicker = {
  async pickDocument() {
    // Android providers report inconsistent MIME types, so a narrower filter disables valid backups.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
    if (result.canceled) return null

    const [{ uri, name }] = result.assets
    return { uri, name }
  },
}

import { getStringAsync, hasUrlAsync } from 'expo-clipboard'
import { Platform } from 'react-native'

export const clipboard = {
  readText: () => getStringAsync(),

  async readLinkCandidate() {
    // On iOS every read shows a system prompt, and hasUrlAsync does not. It throws on Android.
    if (Platform.OS === 'ios' && !(await hasUrlAsync())) return ''
    return getStringAsync()
  },
}

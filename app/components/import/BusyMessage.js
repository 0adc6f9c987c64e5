import { StyleSheet, View } from 'react-native'

import { Spinner } from '../core/Spinner'
import { Text } from '../core/Text'

/** The counterpart of InlineMessage for work in progress. */
export function BusyMessage({ children }) {
  return (
    <View aria-live='polite' style={styles.message}>
      <Spinner aria-hidden style={styles.spinner} />
      <Text variant='caption' color='primary' style={styles.text}>
        {children}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // iOS has no numeric spinner size.
  spinner: { width: 16, height: 16, transform: [{ scale: 0.7 }] },
  text: { flexShrink: 1 },
})

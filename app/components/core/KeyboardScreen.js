import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Screen } from './Screen'

/** A Screen that shrinks for the keyboard, so that its ScreenFooter stays visible. */
export function KeyboardScreen({ children }) {
  const insets = useSafeAreaInsets()
  return (
    <Screen>
      {/* The keyboard covers the home bar, so the footer's padding for it can go behind the keyboard. */}
      <KeyboardAvoidingView behavior='padding' keyboardVerticalOffset={-insets.bottom} style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})

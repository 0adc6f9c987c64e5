import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SCREEN_MARGIN } from '../../style/tokens'
import { Screen } from './Screen'
import { Text } from './Text'

/** The root of a tab. Its content never scrolls under the status bar. */
export function TabScreen({ children }) {
  const insets = useSafeAreaInsets()
  return (
    <Screen>
      <View style={[styles.content, { marginTop: insets.top }]}>{children}</View>
    </Screen>
  )
}

/** The large title of a tab. `children` are its actions. */
export function TabTitle({ title, overline, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline && (
          <Text variant='overline' color='textMuted'>
            {overline}
          </Text>
        )}
        <Text variant='display' role='heading'>
          {title}
        </Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingTop: 12,
    paddingBottom: 8,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
  },
  titles: { flex: 1 },
})

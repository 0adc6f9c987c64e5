import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE } from '../../style/tokens'
import { Text } from './Text'

/** A serif heading with an optional action or caption (`children`) at its right. */
export function SectionHeader({ title, style, children }) {
  return (
    <View style={[styles.header, style]}>
      <Text variant='heading' role='heading' style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: { flexShrink: 1 },
})

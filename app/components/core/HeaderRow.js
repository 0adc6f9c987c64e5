import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE } from '../../style/tokens'

/** A title and its action at opposite ends of a line. The action wraps below when both do not fit. */
export function HeaderRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
})

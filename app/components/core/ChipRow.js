import { ScrollView, StyleSheet } from 'react-native'

import { SCREEN_MARGIN } from '../../style/tokens'

/** Chips on one line that scrolls from edge to edge. Props, including `ref`, go to the ScrollView. */
export function ChipRow({ contentContainerStyle, ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={styles.row}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  // The vertical padding contains the chips' hit slop.
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
})

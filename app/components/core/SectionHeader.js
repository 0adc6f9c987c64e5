import { StyleSheet } from 'react-native'

import { HeaderRow } from './HeaderRow'
import { Text } from './Text'

/** A serif heading with an optional action or caption (`children`) at its right. */
export function SectionHeader({ title, style, children }) {
  return (
    <HeaderRow style={style}>
      <Text variant='heading' role='heading' style={styles.title}>
        {title}
      </Text>
      {children}
    </HeaderRow>
  )
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
})

import { StyleSheet, View } from 'react-native'

import { useAnnouncement } from '../../hooks/useAnnouncement'
import { Icon } from './Icon'
import { Text } from './Text'

const ICONS = { error: 'close-circle', warning: 'alert-circle', success: 'check-circle' }

/** One line of status beside a control. `tone` is a key of the palette. An error must be a string. */
export function InlineMessage({ tone, icon = ICONS[tone], style, children }) {
  useAnnouncement(tone === 'error' ? children : null)

  return (
    <View style={[styles.message, style]}>
      <Icon name={icon} size={16} color={tone} style={styles.icon} />
      <Text variant='caption' color={tone} role={tone === 'error' ? 'alert' : undefined} style={styles.text}>
        {children}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 2 },
  text: { flexShrink: 1 },
})

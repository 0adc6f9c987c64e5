import { StyleSheet, View } from 'react-native'

import { useTheme } from '../../context/ThemeContext'
import { PILL_RADIUS } from '../../style/tokens'
import { Icon } from './Icon'
import { Text } from './Text'

/** A small status pill. `color` and `backgroundColor` are keys of the palette. */
export function Badge({ label, icon, color = 'textMuted', backgroundColor = 'surface' }) {
  const { colors } = useTheme()
  return (
    <View style={[styles.badge, { backgroundColor: colors[backgroundColor] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant='labelBold' color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: PILL_RADIUS,
  },
  label: { flexShrink: 1 },
})

import { StyleSheet } from 'react-native'

import { useTheme } from '../../context/ThemeContext'
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '../../style/tokens'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** `label` is read by screen readers. `color` and the optional `backgroundColor` are keys of the palette. */
export function IconButton({ icon, label, color, backgroundColor, size = 24, style, ...props }) {
  const { colors } = useTheme()
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[backgroundColor] }, style]}
      {...props}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
})

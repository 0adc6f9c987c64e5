import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { useTheme } from '../../context/ThemeContext'

/** A decorative Material Design icon. `color` is a key of the palette. */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme()
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} style={style} aria-hidden />
}

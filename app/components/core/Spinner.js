import { ActivityIndicator } from 'react-native'

import { useTheme } from '../../context/ThemeContext'

export function Spinner({ color = 'accent', ...props }) {
  const { colors } = useTheme()
  return <ActivityIndicator color={colors[color]} {...props} />
}

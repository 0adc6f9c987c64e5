import { View } from 'react-native'

import { useTheme } from '../../context/ThemeContext'
import { createStyles } from '../../style/createStyles'
import { PILL_RADIUS } from '../../style/tokens'

/** `progress` is a ratio from 0 to 1. */
export function ProgressBar({ progress, label, color = 'accent', style }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const percentage = Math.round(progress * 100)
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  )
}

const useStyles = createStyles(colors => ({
  track: { height: 6, borderRadius: PILL_RADIUS, backgroundColor: colors.surface, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: PILL_RADIUS },
}))

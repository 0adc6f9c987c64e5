import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { PILL_RADIUS, SCREEN_MARGIN } from '../../style/tokens'

// Beyond this count the gaps would be wider than the segments, so the bar is continuous.
const MAX_SEPARATED_COUNT = 20

/** One segment per step, filled up to `stepNumber`, which counts from 1. */
export function StepProgress({ stepNumber, stepCount }) {
  const styles = useStyles()
  const isSeparated = stepCount <= MAX_SEPARATED_COUNT
  return (
    <View
      accessible
      role='progressbar'
      aria-label='Steps'
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepNumber}
      style={[styles.bar, isSeparated && styles.gaps]}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, isSeparated && styles.rounded, index < stepNumber && styles.filled]}
        />
      ))}
    </View>
  )
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 8,
    borderRadius: PILL_RADIUS,
    overflow: 'hidden',
  },
  gaps: { gap: 4 },
  segment: { flex: 1, height: 4, backgroundColor: colors.border },
  rounded: { borderRadius: PILL_RADIUS },
  filled: { backgroundColor: colors.accent },
}))

import { View } from 'react-native'

import { Text } from '../../components/core/Text'
import { createStyles } from '../../style/createStyles'
import { RADIUS } from '../../style/tokens'

/** A strip of figures. Each fact is `{ value, label }`. */
export function FactPanel({ facts, style }) {
  const styles = useStyles()
  if (facts.length === 0) return null
  return (
    <View style={[styles.panel, style]}>
      {facts.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${label} ${value}`} style={styles.fact}>
          <Text variant='rowTitle'>{value}</Text>
          <Text variant='label' color='textMuted'>
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyles(colors => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: 10,
    paddingVertical: 11,
    paddingHorizontal: 6,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  fact: { alignItems: 'center', gap: 1 },
}))

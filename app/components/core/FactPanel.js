import { View } from 'react-native'

import { Text } from './Text'
import { createStyles } from '../../style/createStyles'
import { RADIUS } from '../../style/tokens'

/** A strip of figures. Each fact is `{ value, label }`, where `value` is a number or text. */
export function FactPanel({ facts, style }) {
  const styles = useStyles()
  if (facts.length === 0) return null
  return (
    <View style={[styles.panel, style]}>
      {facts.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${label}: ${value.toLocaleString('en-US')}`} style={styles.fact}>
          <Text variant='rowTitle'>{value.toLocaleString('en-US')}</Text>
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

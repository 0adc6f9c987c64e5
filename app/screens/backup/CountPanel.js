import { View } from 'react-native'

import { Text } from '../../components/core/Text'
import { createStyles } from '../../style/createStyles'
import { RADIUS } from '../../style/tokens'

/** Figures side by side. Each of `counts` is `{ label, value }`. */
export function CountPanel({ counts }) {
  const styles = useStyles()
  return (
    <View style={styles.panel}>
      {counts.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value.toLocaleString('en-US')}`} style={styles.count}>
          <Text variant='heading'>{value.toLocaleString('en-US')}</Text>
          <Text variant='caption' color='textMuted'>
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyles(colors => ({
  panel: { flexDirection: 'row', flexWrap: 'wrap', padding: 6, borderRadius: RADIUS, backgroundColor: colors.surface },
  count: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 4, paddingVertical: 8 },
}))

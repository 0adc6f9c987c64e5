import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { RADIUS } from '../../style/tokens'
import { Icon } from './Icon'
import { Text } from './Text'

/** A card of explanations. Each of `items` is `{ icon, title, text }`; `icon` is optional. */
export function InfoCard({ items, style }) {
  const styles = useStyles()
  return (
    <View style={[styles.card, style]}>
      {items.map(({ icon, title, text }, index) => (
        <View key={title} accessible style={[styles.item, index > 0 && styles.divider]}>
          {icon && <Icon name={icon} color='primary' />}
          <View style={styles.texts}>
            <Text variant='bodyBold'>{title}</Text>
            <Text variant='caption' color='textMuted'>
              {text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyles(colors => ({
  card: { paddingHorizontal: 14, borderRadius: RADIUS, backgroundColor: colors.surface },
  item: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  texts: { flex: 1, gap: 2 },
}))

import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { CONTROL_HEIGHT } from '../../style/tokens'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** A pressable row: `icon` or a `leading` element, a title with an optional `subtitle`, a `value`, and `trailing`. */
export function ListRow({ icon, leading, title, subtitle, value, trailing, color, hasDivider, style, ...props }) {
  const styles = useStyles()
  return (
    <Touchable style={[styles.row, hasDivider && styles.divider, style]} {...props}>
      {leading}
      {icon && <Icon name={icon} color={color ?? 'textMuted'} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text color={color} style={styles.text}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant='caption' color='textMuted' style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {subtitle ? (
          <Text variant='caption' color='textMuted'>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  )
}

const useStyles = createStyles(colors => ({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  text: { flexShrink: 1 },
}))

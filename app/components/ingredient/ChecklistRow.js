import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { CONTROL_HEIGHT } from '../../style/tokens'
import { CheckMark } from '../core/CheckMark'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

/**
 * A checkbox row with a bold `amount` and a `name`, optionally followed by a `note` on the same line or a `caption`
 * below. Its height is the same in every state.
 */
export function ChecklistRow({
  amount,
  amountColor = 'text',
  name,
  note,
  caption,
  captionLineCount,
  isChecked,
  isDimmed,
  isStruckThrough,
  style,
  ...props
}) {
  const styles = useStyles()
  const color = isDimmed ? 'textMuted' : 'text'
  return (
    <Touchable
      role='checkbox'
      aria-checked={isChecked}
      aria-label={[`${amount} ${name}`.trim(), note].filter(Boolean).join(', ')}
      style={style}
      {...props}
    >
      <View style={styles.content}>
        <CheckMark isChecked={isChecked} />
        <View style={styles.texts}>
          <Text color={color} style={isStruckThrough && styles.struckThrough}>
            {amount ? <Text variant='bodyBold' color={isDimmed ? color : amountColor}>{`${amount} `}</Text> : null}
            {name}
            {note ? <Text color='textMuted'>, {note}</Text> : null}
          </Text>
          {caption ? (
            <Text variant='caption' color='textMuted' numberOfLines={captionLineCount}>
              {caption}
            </Text>
          ) : null}
        </View>
      </View>
    </Touchable>
  )
}

const useStyles = createStyles(colors => ({
  content: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 7,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
}))

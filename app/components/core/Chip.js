import { createStyles } from '../../style/createStyles'
import { PILL_RADIUS } from '../../style/tokens'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

// The chip is 36 points high; the hit slop completes the 44-point touch target.
const HIT_SLOP = { top: 4, bottom: 4 }

/** `leading` is an element, such as an illustration, shown before the label. */
export function Chip({ label, icon, leading, trailingIcon, isSelected = false, style, ...props }) {
  const styles = useStyles()
  const color = isSelected ? 'background' : 'text'
  return (
    <Touchable hitSlop={HIT_SLOP} style={[styles.chip, isSelected && styles.selected, style]} {...props}>
      {leading}
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant='caption' color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  )
}

const useStyles = createStyles(colors => ({
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}))

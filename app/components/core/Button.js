import { createStyles } from '../../style/createStyles'
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '../../style/tokens'
import { Icon } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable } from './Touchable'

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  outline: 'primary',
  danger: 'onPrimary',
  text: 'primary',
  link: 'primary',
}

/** `variant` is a key of CONTENT_COLORS. 'link' is the small, unpadded action beside a heading. */
export function Button({ title, icon, trailingIcon, variant = 'primary', isBusy = false, style, ...props }) {
  const styles = useStyles()
  const color = CONTENT_COLORS[variant]
  return (
    <Touchable aria-busy={isBusy} style={[styles.button, styles[variant], style]} {...props}>
      {isBusy ? <Spinner color={color} aria-hidden /> : icon && <Icon name={icon} color={color} size={20} />}
      <Text variant={variant === 'link' ? 'captionBold' : 'bodyBold'} color={color} style={styles.title}>
        {title}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={20} />}
    </Touchable>
  )
}

const useStyles = createStyles(colors => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
  title: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface },
  outline: { borderWidth: 1.5, borderColor: colors.primary },
  danger: { backgroundColor: colors.error },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0, gap: 4 },
}))

import { useState } from 'react'
import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { RADIUS } from '../../style/tokens'
import { Icon } from './Icon'
import { InlineMessage } from './InlineMessage'
import { Input } from './Input'
import { Text } from './Text'

/**
 * A labelled input. `error` is its message; `tone` ('error' or 'warning') highlights it without one. `trailing` is an
 * element inside the box. Other props, including `ref`, go to the input.
 */
export function TextField({ label, isLabelHidden, error, tone, icon, iconColor, trailing, style, ...inputProps }) {
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const { multiline, onFocus, onBlur } = inputProps

  function handleFocus(event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur(event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View style={[styles.box, isFocused && styles.focused, styles[error ? 'error' : tone]]}>
        {icon && <Icon name={icon} color={iconColor ?? 'textMuted'} style={styles.icon} />}
        <Input
          {...inputProps}
          label={label}
          style={[styles.input, multiline && styles.multiline]}
          onFocus={handleFocus}
          onBlur={handleBlur}
        />
        {trailing}
      </View>
      {error ? <InlineMessage tone='error'>{error}</InlineMessage> : null}
    </View>
  )
}

/** The visible label of a control that has its own accessible name. */
export function FieldLabel({ children }) {
  return (
    <Text variant='caption' color='textMuted' maxFontSizeMultiplier={1.4} aria-hidden>
      {children}
    </Text>
  )
}

const useStyles = createStyles(colors => ({
  field: { gap: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  error: { borderColor: colors.error },
  warning: { borderColor: colors.warning, backgroundColor: colors.warningSurface },
  icon: { marginLeft: 12, marginRight: -4 },
  input: { flex: 1, minHeight: 46, paddingHorizontal: 12, paddingVertical: 8 },
  multiline: { paddingTop: 12, paddingBottom: 12 },
}))

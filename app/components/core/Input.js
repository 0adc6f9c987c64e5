import { TextInput } from 'react-native'

import { useTheme } from '../../context/ThemeContext'
import { TYPOGRAPHY } from '../../style/tokens'

/** A bare TextInput in the app's type and colours. `label` is read by screen readers. */
export function Input({ label, variant = 'body', style, ...props }) {
  const { colors, scheme } = useTheme()
  // iOS clips the text of a single-line input that has a line height.
  const { lineHeight, ...font } = TYPOGRAPHY[variant]
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance={scheme}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[font, { color: colors.text, minWidth: 0 }, props.multiline && { lineHeight }, style]}
      {...props}
    />
  )
}

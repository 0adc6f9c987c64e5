import { Text as NativeText } from 'react-native'

import { useTheme } from '../../context/ThemeContext'
import { TYPOGRAPHY } from '../../style/tokens'

// Titles are already large, so they grow less than body text with the system's text size.
const MAX_FONT_SCALES = { display: 1.3, title: 1.4, heading: 1.5, step: 1.6, longStep: 1.8 }

/** `variant` is a key of TYPOGRAPHY and `color` a key of the palette. */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...props}
    />
  )
}

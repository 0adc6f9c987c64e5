import { StyleSheet } from 'react-native'

import { useTheme } from '../context/ThemeContext'

/** Returns a hook for the style sheet that `getStyles(colors)` describes. It is built once per colour scheme. */
export function createStyles(getStyles) {
  const styleSheetsByScheme = {}
  const getStyleSheet = ({ scheme, colors }) => (styleSheetsByScheme[scheme] ??= StyleSheet.create(getStyles(colors)))

  return function useStyles() {
    return getStyleSheet(useTheme())
  }
}

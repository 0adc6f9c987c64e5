import { DarkTheme, DefaultTheme } from '@react-navigation/native'

import { PALETTES } from './tokens'

function createTheme(scheme, navigationTheme) {
  const colors = PALETTES[scheme]
  const { primary, background, surface, text, border } = colors
  return {
    scheme,
    colors,
    navigation: {
      ...navigationTheme,
      colors: { primary, background, text, border, card: surface, notification: primary },
    },
  }
}

export const THEMES = {
  light: createTheme('light', DefaultTheme),
  dark: createTheme('dark', DarkTheme),
}

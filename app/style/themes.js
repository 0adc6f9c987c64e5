import { DarkTheme, DefaultTheme } from '@react-navigation/native'
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { PALETTES } from './tokens'

function createTheme(scheme, navigationTheme, paperTheme) {
  const colors = PALETTES[scheme]
  const { primary, background, surface, text, border } = colors
  return {
    scheme,
    colors,
    navigation: {
      ...navigationTheme,
      colors: { primary, background, text, border, card: surface, notification: primary },
    },
    paper: { ...paperTheme, colors: { ...paperTheme.colors, primary, background, surface, backdrop: colors.scrim } },
  }
}

export const THEMES = {
  light: createTheme('light', DefaultTheme, MD3LightTheme),
  dark: createTheme('dark', DarkTheme, MD3DarkTheme),
}

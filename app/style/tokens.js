export const PALETTES = {
  light: {
    background: '#fafaf7',
    surface: '#efede3',
    surfaceRaised: '#ffffff',
    border: '#e0dccd',
    text: '#292521',
    textMuted: '#6b6653',
    accent: '#d97757',
    onAccent: '#ffffff',
    primary: '#a94a28',
    onPrimary: '#ffffff',
    success: '#4d6529',
    successSurface: '#e3e8d3',
    warning: '#7d5a08',
    warningSurface: '#fbf1d5',
    error: '#b3261e',
    scrim: 'rgba(27, 25, 22, 0.5)',
    shadow: 'rgba(41, 37, 33, 0.18)',
    tints: {
      green: { background: '#e3e8d3', foreground: '#55672f' },
      red: { background: '#f6dfd2', foreground: '#a34626' },
      yellow: { background: '#f4e7c3', foreground: '#85620f' },
      purple: { background: '#ecdde2', foreground: '#83405a' },
    },
  },
  dark: {
    background: '#1b1916',
    surface: '#2a2722',
    surfaceRaised: '#332f29',
    border: '#403b33',
    text: '#f3f0e7',
    textMuted: '#b3ad99',
    accent: '#d97757',
    onAccent: '#ffffff',
    primary: '#eb9877',
    onPrimary: '#1b1916',
    success: '#b5cb8a',
    successSurface: '#2f3722',
    warning: '#e9c66b',
    warningSurface: '#3a3018',
    error: '#f2a199',
    scrim: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.5)',
    tints: {
      green: { background: '#2f3722', foreground: '#b5cb8a' },
      red: { background: '#43291f', foreground: '#eb9877' },
      yellow: { background: '#3d3319', foreground: '#e2c173' },
      purple: { background: '#3b2730', foreground: '#dba3ba' },
    },
  },
}

const SERIF = { fontFamily: 'EB Garamond', fontWeight: '500' }
const SANS = { fontFamily: 'Atkinson Hyperlegible', fontWeight: '400' }
const SANS_BOLD = { ...SANS, fontWeight: '700' }

export const TYPOGRAPHY = {
  display: { ...SERIF, fontSize: 38, lineHeight: 46 },
  title: { ...SERIF, fontSize: 32, lineHeight: 38 },
  heading: { ...SERIF, fontSize: 25, lineHeight: 32 },
  subheading: { ...SERIF, fontSize: 21, lineHeight: 26 },
  rowTitle: { ...SERIF, fontSize: 19, lineHeight: 24 },
  body: { ...SANS, fontSize: 16, lineHeight: 22 },
  bodyBold: { ...SANS_BOLD, fontSize: 16, lineHeight: 22 },
  caption: { ...SANS, fontSize: 14, lineHeight: 19 },
  captionBold: { ...SANS_BOLD, fontSize: 14, lineHeight: 19 },
  label: { ...SANS, fontSize: 12, lineHeight: 16 },
  labelBold: { ...SANS_BOLD, fontSize: 12, lineHeight: 16 },
  overline: { ...SANS_BOLD, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
  step: { ...SANS, fontSize: 28, lineHeight: 40 },
  longStep: { ...SANS, fontSize: 23, lineHeight: 33 },
}

export const SCREEN_MARGIN = 20
export const MAX_CONTENT_WIDTH = 640
export const RADIUS = 12
export const SHEET_RADIUS = 20
export const PILL_RADIUS = 999
export const CONTROL_HEIGHT = 52
export const MIN_TOUCH_SIZE = 44
export const MOTION_DURATION_MS = 220

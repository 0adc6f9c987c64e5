import { StyleSheet, View } from 'react-native'
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg'

import { useTheme } from '../../context/ThemeContext'

/** Fades the top of a photo into the background colour, so that the status bar stays legible on it. */
export function StatusBarScrim() {
  const { background } = useTheme().colors
  return (
    <View style={styles.scrim}>
      <Svg width='100%' height='100%' aria-hidden>
        <Defs>
          <LinearGradient id='scrim' x1='0' y1='0' x2='0' y2='1'>
            <Stop offset='0' stopColor={background} stopOpacity={0.8} />
            <Stop offset='0.85' stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width='100%' height='100%' fill='url(#scrim)' />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
})

import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { PILL_RADIUS } from '../../style/tokens'
import { Illustration, useIllustrationTint } from '../core/Illustration'

const MIN_PLATE_COVER_HEIGHT = 100
const PLATE_RATIO = 0.72
const RIM_RATIO = 0.85
const MAIN_DRAWING_RATIO = 0.56
const THUMBNAIL_DRAWING_RATIO = 0.6
const ACCENT_RATIO = 0.38

/**
 * The main drawing on a plate with two faint accents in the corners, or the main drawing alone in a thumbnail.
 * `insets` keeps the plate clear of whatever overlaps the top and bottom of the cover.
 */
export function IllustratedCover({ mainId, accentIds, height, insets = { top: 0, bottom: 0 }, style }) {
  const styles = useStyles()
  const { background, foreground } = useIllustrationTint(mainId)
  const visibleHeight = height - insets.top - insets.bottom
  const coverStyle = [
    styles.cover,
    { height, paddingTop: insets.top, paddingBottom: insets.bottom, backgroundColor: background },
    style,
  ]

  if (height < MIN_PLATE_COVER_HEIGHT) {
    return (
      <View style={coverStyle}>
        <Illustration id={mainId} size={height * THUMBNAIL_DRAWING_RATIO} />
      </View>
    )
  }

  const plateSize = visibleHeight * PLATE_RATIO
  const accentSize = visibleHeight * ACCENT_RATIO
  const overhang = -accentSize / 10
  const rightAccentTop = insets.top > 0 ? insets.top + visibleHeight / 3 : overhang
  return (
    <View style={coverStyle}>
      <View style={[styles.leftAccent, { left: overhang, bottom: insets.bottom + overhang }]}>
        <Illustration id={accentIds[0]} size={accentSize} color={foreground} />
      </View>
      <View style={[styles.rightAccent, { right: overhang, top: rightAccentTop }]}>
        <Illustration id={accentIds[1]} size={accentSize} color={foreground} />
      </View>
      <View style={[styles.plate, { width: plateSize, height: plateSize }]}>
        <View style={[styles.rim, { borderColor: background }]}>
          <Illustration id={mainId} size={plateSize * MAIN_DRAWING_RATIO} />
        </View>
      </View>
    </View>
  )
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' }
const ACCENT = { position: 'absolute', opacity: 0.2 }

const useStyles = createStyles(colors => ({
  cover: { ...CENTERED, overflow: 'hidden' },
  leftAccent: { ...ACCENT, transform: [{ rotate: '-14deg' }] },
  rightAccent: { ...ACCENT, transform: [{ rotate: '16deg' }] },
  plate: { ...CENTERED, borderRadius: PILL_RADIUS, backgroundColor: colors.background },
  rim: {
    ...CENTERED,
    width: `${RIM_RATIO * 100}%`,
    height: `${RIM_RATIO * 100}%`,
    borderRadius: PILL_RADIUS,
    borderWidth: 1.5,
  },
}))

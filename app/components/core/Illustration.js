import { memo } from 'react'
import { Path, Svg } from 'react-native-svg'

import { useTheme } from '../../context/ThemeContext'
import { ILLUSTRATIONS } from '../../data/illustrations'

const FALLBACK_ILLUSTRATION_ID = 'cooking-pot'

// A backup from a later release can name a drawing that this one lacks.
const getIllustration = id => ILLUSTRATIONS[id] ?? ILLUSTRATIONS[FALLBACK_ILLUSTRATION_ID]

/** Returns the `{ background, foreground }` colours of a drawing. */
export function useIllustrationTint(id) {
  return useTheme().colors.tints[getIllustration(id).tint]
}

/** A decorative drawing, in its own tint unless `color` (a colour value) is given. */
export const Illustration = memo(function Illustration({ id, size, color, style }) {
  const { foreground } = useIllustrationTint(id)
  const { body, width, height } = getIllustration(id).icon
  // Each icon body is one path element. Reading its data directly avoids an XML parse per list row.
  const [, pathData] = / d="([^"]+)"/.exec(body)
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${width} ${height}`} style={style} aria-hidden>
      <Path d={pathData} fill={color ?? foreground} />
    </Svg>
  )
})

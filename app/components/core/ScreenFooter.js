import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStyles } from '../../style/createStyles'
import { SCREEN_MARGIN } from '../../style/tokens'
import { ButtonRow } from './ButtonRow'

/** The buttons fixed at the bottom of a screen or sheet. `message` is an element shown above them. */
export function ScreenFooter({ message, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>
      {message}
      <ButtonRow>{children}</ButtonRow>
    </View>
  )
}

const useStyles = createStyles(colors => ({
  footer: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}))

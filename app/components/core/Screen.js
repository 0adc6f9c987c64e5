import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { MAX_CONTENT_WIDTH } from '../../style/tokens'

/** The root of every screen: one column, centred on a tablet. */
export function Screen({ children }) {
  const styles = useStyles()
  return <View style={styles.screen}>{children}</View>
}

const useStyles = createStyles(colors => ({
  screen: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    backgroundColor: colors.background,
  },
}))

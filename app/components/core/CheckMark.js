import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { PILL_RADIUS } from '../../style/tokens'
import { Icon } from './Icon'

/** The round mark of a checkbox. The enclosing Touchable carries the role and the state. */
export function CheckMark({ isChecked }) {
  const styles = useStyles()
  return (
    <View style={[styles.mark, isChecked && styles.checked]}>
      {isChecked && <Icon name='check' size={17} color='background' />}
    </View>
  )
}

const useStyles = createStyles(colors => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.success, backgroundColor: colors.success },
}))

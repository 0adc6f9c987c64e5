import { View } from 'react-native'

import { IconButton } from '../../components/core/IconButton'
import { Text } from '../../components/core/Text'
import { formatCount } from '../../domain/formatCount'
import { MAX_SERVINGS, MIN_SERVINGS } from '../../domain/limits'
import { createStyles } from '../../style/createStyles'
import { RADIUS } from '../../style/tokens'

export function ServingsStepper({ servings, onChange }) {
  const styles = useStyles()
  return (
    <View style={styles.stepper}>
      <IconButton
        icon='minus'
        size={20}
        label='Fewer servings'
        disabled={servings <= MIN_SERVINGS}
        onPress={() => onChange(servings - 1)}
      />
      <Text variant='captionBold' accessibilityLiveRegion='polite' style={styles.count}>
        {formatCount(servings, 'serving')}
      </Text>
      <IconButton
        icon='plus'
        size={20}
        label='More servings'
        disabled={servings >= MAX_SERVINGS}
        onPress={() => onChange(servings + 1)}
      />
    </View>
  )
}

const useStyles = createStyles(colors => ({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS, backgroundColor: colors.surface },
  count: { minWidth: 68, marginHorizontal: -5, textAlign: 'center' },
}))

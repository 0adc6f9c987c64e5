import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { Text } from '../../components/core/Text'
import { useIngredientFormatter } from '../../hooks/useIngredientFormatter'
import { createStyles } from '../../style/createStyles'
import { SHEET_RADIUS } from '../../style/tokens'

/** `amounts` come from analyzeSteps. A total is never bold or first, so that it does not read as the amount to add. */
export const StepAmounts = observer(function StepAmounts({ amounts, scale }) {
  const styles = useStyles()
  const formatRow = useIngredientFormatter(scale)
  if (amounts.length === 0) return null

  return (
    <View style={styles.list}>
      {amounts.map(({ row, isTotal }) => {
        const { amount, name } = formatRow(row)
        return (
          <View key={row.id} style={styles.chip}>
            {isTotal ? (
              <Text>
                {name} <Text color='textMuted'>({amount} in total)</Text>
              </Text>
            ) : (
              <Text>
                <Text variant='bodyBold'>{amount}</Text> {name}
              </Text>
            )}
          </View>
        )
      })}
    </View>
  )
})

const useStyles = createStyles(colors => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: SHEET_RADIUS,
    backgroundColor: colors.surface,
  },
}))

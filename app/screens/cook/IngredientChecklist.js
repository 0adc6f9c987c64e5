import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { CheckMark } from '../../components/core/CheckMark'
import { Text } from '../../components/core/Text'
import { Touchable } from '../../components/core/Touchable'
import { useStore } from '../../context/StoreContext'
import { groupIngredientSections } from '../../domain/ingredientSections'
import { useIngredientFormatter } from '../../hooks/useIngredientFormatter'
import { createStyles } from '../../style/createStyles'
import { CONTROL_HEIGHT } from '../../style/tokens'

export const IngredientChecklist = observer(function IngredientChecklist({ recipe, servings, checkedRowIds }) {
  const styles = useStyles()
  const { cooking, services } = useStore()
  const formatRow = useIngredientFormatter(servings / recipe.servings)

  function toggleRow(rowId) {
    services.haptics.playSelection()
    cooking.toggleRow(recipe.id, rowId)
  }

  return groupIngredientSections(recipe.ingredients).map(({ title, rows }, sectionIndex) => (
    <View key={sectionIndex}>
      {title ? (
        <Text variant='overline' color='textMuted' role='heading' style={styles.sectionTitle}>
          {title}
        </Text>
      ) : null}
      {rows.map(row => (
        <ChecklistRow
          key={row.id}
          {...formatRow(row)}
          isChecked={checkedRowIds.includes(row.id)}
          onPress={() => toggleRow(row.id)}
        />
      ))}
    </View>
  ))
})

function ChecklistRow({ amount, name, note, isChecked, onPress }) {
  const styles = useStyles()
  return (
    <Touchable role='checkbox' aria-checked={isChecked} style={styles.row} onPress={onPress}>
      <CheckMark isChecked={isChecked} />
      <Text color={isChecked ? 'textMuted' : 'text'} style={[styles.text, isChecked && styles.checked]}>
        {amount ? (
          <Text variant='bodyBold' color={isChecked ? 'textMuted' : 'primary'}>
            {amount}{' '}
          </Text>
        ) : null}
        {name}
        {note ? <Text color='textMuted'>, {note}</Text> : null}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyles(colors => ({
  sectionTitle: { marginTop: 16 },
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
  checked: { textDecorationLine: 'line-through' },
}))

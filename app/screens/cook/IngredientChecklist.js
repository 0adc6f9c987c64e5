import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { GroupTitle } from '../../components/core/GroupTitle'
import { ChecklistRow } from '../../components/ingredient/ChecklistRow'
import { useStore } from '../../context/StoreContext'
import { groupIngredientSections } from '../../domain/ingredientSections'
import { useIngredientFormatter } from '../../hooks/useIngredientFormatter'

export const IngredientChecklist = observer(function IngredientChecklist({ recipe, servings, checkedRowIds }) {
  const { cooking, services } = useStore()
  const formatRow = useIngredientFormatter(servings / recipe.servings)

  function toggleRow(rowId) {
    services.haptics.playSelection()
    cooking.toggleRow(recipe.id, rowId)
  }

  function renderRow(row) {
    const { amount, name, note } = formatRow(row)
    const isChecked = checkedRowIds.includes(row.id)
    return (
      <ChecklistRow
        key={row.id}
        amount={amount}
        amountColor='primary'
        name={name}
        note={note}
        isChecked={isChecked}
        isDimmed={isChecked}
        isStruckThrough={isChecked}
        onPress={() => toggleRow(row.id)}
      />
    )
  }

  return groupIngredientSections(recipe.ingredients).map(({ title, rows }, sectionIndex) => (
    <View key={sectionIndex}>
      {title ? <GroupTitle style={styles.sectionTitle}>{title}</GroupTitle> : null}
      {rows.map(renderRow)}
    </View>
  ))
})

const styles = StyleSheet.create({
  sectionTitle: { marginTop: 16 },
})

import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { Chip } from '../../components/core/Chip'
import { ChipRow } from '../../components/core/ChipRow'
import { useStore } from '../../context/StoreContext'
import { suggestNames, suggestUnits } from '../../store/editor/ingredientInputs'

/** One line of completions for the focused input of a row. */
export const IngredientSuggestions = observer(function IngredientSuggestions({ item, inputName, onSelect }) {
  const { ingredients } = useStore()
  if (inputName !== 'name' && inputName !== 'unit') return null

  const suggestions = inputName === 'name' ? suggestNames(item, ingredients.suggestIngredients) : suggestUnits(item)
  if (suggestions.length === 0) return null
  return (
    <ChipRow contentContainerStyle={styles.chips}>
      {suggestions.map(({ label, changes }, index) => (
        <Chip key={index} label={label} onPress={() => onSelect(changes)} />
      ))}
    </ChipRow>
  )
})

const styles = StyleSheet.create({
  chips: { gap: 6, paddingHorizontal: 0 },
})

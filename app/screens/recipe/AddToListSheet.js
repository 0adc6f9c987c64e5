import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '../../components/core/Button'
import { GroupTitle } from '../../components/core/GroupTitle'
import { HeaderRow } from '../../components/core/HeaderRow'
import { InlineMessage } from '../../components/core/InlineMessage'
import { ScreenFooter } from '../../components/core/ScreenFooter'
import { Sheet } from '../../components/core/Sheet'
import { Text } from '../../components/core/Text'
import { ChecklistRow } from '../../components/ingredient/ChecklistRow'
import { useStore } from '../../context/StoreContext'
import { formatCount } from '../../domain/formatCount'
import { groupIngredientSections } from '../../domain/ingredientSections'
import { isBasicIngredient } from '../../domain/shopping/basics'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { useIngredientFormatter } from '../../hooks/useIngredientFormatter'
import { SAVE_ERROR_MESSAGE } from '../../store/attemptWrite'

/** The checklist of a recipe's ingredients. Each opening starts with all of them checked. */
export function AddToListSheet({ isOpen, recipe, servings, onClose }) {
  const navigation = useNavigation()
  const { services, shopping } = useStore()
  const attemptWrite = useAttemptWrite()
  const [uncheckedRows, setUncheckedRows] = useState([])
  const [status, setStatus] = useState('idle')
  const [wasOpen, setWasOpen] = useState(false)
  const [isOnList, setIsOnList] = useState(false)
  const checkedCount = recipe.ingredients.length - uncheckedRows.length

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen)
    if (isOpen) {
      setUncheckedRows([])
      setStatus('idle')
      setIsOnList(shopping.hasRecipe(recipe.id))
    }
  }

  async function addRows() {
    // The status stays 'saving' while the sheet closes, so that a double tap adds nothing twice.
    setStatus('saving')
    const rows = recipe.ingredients.filter(row => !uncheckedRows.includes(row))
    if (!(await attemptWrite(() => shopping.addRecipeRows(recipe, rows, servings)))) return setStatus('failed')

    onClose()
    services.showToast({
      text: `Added ${formatCount(rows.length, 'item')} to your list`,
      action: { label: 'View', onPress: () => navigation.popTo('Tabs', { screen: 'Shopping' }) },
    })
  }

  const footer = (
    <ScreenFooter message={status === 'failed' && <InlineMessage tone='error'>{SAVE_ERROR_MESSAGE}</InlineMessage>}>
      <Button
        title={checkedCount > 0 ? `Add ${formatCount(checkedCount, 'item')}` : 'Nothing ticked'}
        icon='basket-outline'
        disabled={checkedCount === 0 || status === 'saving'}
        onPress={addRows}
      />
    </ScreenFooter>
  )

  return (
    <Sheet isOpen={isOpen} title='Add to shopping list' footer={footer} onClose={onClose}>
      {isOnList && (
        <InlineMessage tone='warning'>
          This recipe is already on your list. Adding it again adds to the amounts.
        </InlineMessage>
      )}
      <IngredientChecklist
        recipe={recipe}
        servings={servings}
        uncheckedRows={uncheckedRows}
        onChange={setUncheckedRows}
      />
    </Sheet>
  )
}

const IngredientChecklist = observer(function IngredientChecklist({ recipe, servings, uncheckedRows, onChange }) {
  const { ingredients } = useStore()
  const formatRow = useIngredientFormatter(servings / recipe.servings)
  const isChecked = row => !uncheckedRows.includes(row)
  const checkedBasicRows = recipe.ingredients.filter(
    row => isChecked(row) && isBasicIngredient(ingredients.getById(row.ingredientId)),
  )

  function renderRow(row, index) {
    const { amount, name, note } = formatRow(row)
    const toggleRow = () =>
      onChange(isChecked(row) ? [...uncheckedRows, row] : uncheckedRows.filter(other => other !== row))
    return (
      <ChecklistRow
        key={index}
        amount={amount}
        name={name}
        caption={note}
        isChecked={isChecked(row)}
        isDimmed={!isChecked(row)}
        onPress={toggleRow}
      />
    )
  }

  function renderShortcut() {
    if (checkedBasicRows.length > 0) {
      return (
        <Button
          variant='link'
          title='Untick basics'
          onPress={() => onChange([...uncheckedRows, ...checkedBasicRows])}
        />
      )
    }
    if (uncheckedRows.length > 0) return <Button variant='link' title='Tick all' onPress={() => onChange([])} />
    return <Button variant='link' title='Untick all' onPress={() => onChange(recipe.ingredients)} />
  }

  return (
    <View>
      <HeaderRow>
        <Text variant='caption' color='textMuted'>
          For {formatCount(servings, 'serving')}
        </Text>
        {renderShortcut()}
      </HeaderRow>
      {groupIngredientSections(recipe.ingredients).map(({ title, rows }, index) => (
        <View key={index}>
          {title ? <GroupTitle style={index > 0 && styles.sectionTitle}>{title}</GroupTitle> : null}
          {rows.map(renderRow)}
        </View>
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  sectionTitle: { marginTop: 16 },
})

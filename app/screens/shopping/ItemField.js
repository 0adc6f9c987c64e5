import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Button } from '../../components/core/Button'
import { Chip } from '../../components/core/Chip'
import { ChipRow } from '../../components/core/ChipRow'
import { Illustration } from '../../components/core/Illustration'
import { TextField } from '../../components/core/TextField'
import { useStore } from '../../context/StoreContext'
import { getIngredientIllustrationId } from '../../domain/recipeCover'
import { formatAddedRows } from '../../domain/shopping/formatRow'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { SAVE_ERROR_MESSAGE } from '../../store/attemptWrite'
import { parseTypedItems, suggestTypedItems } from '../../store/shopping/itemFields'
import { SCREEN_MARGIN } from '../../style/tokens'

const MAX_SUGGESTION_COUNT = 6
const MAX_FONT_SCALE_FOR_EXAMPLE = 1.2

/** Adds typed items. The placeholder confirms each: a toast would dismiss the keyboard, and a line would move the rows. */
export const ItemField = observer(function ItemField() {
  const { ingredients, shopping } = useStore()
  const attemptWrite = useAttemptWrite()
  const { fontScale } = useWindowDimensions()
  const [text, setText] = useState('')
  const [error, setError] = useState(null)
  const [confirmation, setConfirmation] = useState(null)
  const hasText = text.trim() !== ''
  const suggestions =
    hasText && !error ? suggestTypedItems(text, ingredients.suggestIngredients, MAX_SUGGESTION_COUNT) : []
  const examplePlaceholder = fontScale > MAX_FONT_SCALE_FOR_EXAMPLE ? 'Add an item' : 'Add an item, like “2 lemons”'

  function changeText(newText) {
    setText(newText)
    setError(null)
    setConfirmation(null)
  }

  async function addItems(line) {
    const { fieldsList, error: parseError } = parseTypedItems(line, ingredients.matchIngredient)
    if (parseError) return setError(parseError)

    // Cleared before the write, so that the next item can be typed at once.
    changeText('')
    const isSaved = await attemptWrite(async () => {
      const message = formatAddedRows(await shopping.addTypedItems(fieldsList))
      setConfirmation(message)
      AccessibilityInfo.announceForAccessibility(message)
    })
    if (isSaved) return
    setText(nextText => (nextText ? `${line}, ${nextText}` : line))
    setError(SAVE_ERROR_MESSAGE)
  }

  return (
    <View style={styles.container}>
      <TextField
        label='Add an item'
        isLabelHidden
        placeholder={confirmation ?? examplePlaceholder}
        icon={confirmation ? 'check-circle' : 'plus'}
        iconColor={confirmation ? 'success' : 'primary'}
        autoCapitalize='none'
        returnKeyType='done'
        submitBehavior='submit'
        value={text}
        error={error}
        trailing={
          hasText && <Button variant='link' title='Add' style={styles.addButton} onPress={() => addItems(text)} />
        }
        style={styles.field}
        onChangeText={changeText}
        onSubmitEditing={() => hasText && addItems(text)}
        onBlur={() => setConfirmation(null)}
      />
      {suggestions.length > 0 && (
        <ChipRow contentContainerStyle={styles.chips}>
          {suggestions.map(({ ingredient, label, text: line }) => (
            <Chip
              key={ingredient.id}
              label={label}
              aria-label={`Add ${line}`}
              leading={<Illustration id={getIngredientIllustrationId(ingredient)} size={18} />}
              onPress={() => addItems(line)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  container: { gap: 6, paddingTop: 4, paddingBottom: 6 },
  field: { marginHorizontal: SCREEN_MARGIN },
  addButton: { paddingHorizontal: 14 },
  chips: { gap: 6 },
})

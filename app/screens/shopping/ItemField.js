import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native'

import { Button } from '../../components/core/Button'
import { Chip } from '../../components/core/Chip'
import { Illustration } from '../../components/core/Illustration'
import { InlineMessage } from '../../components/core/InlineMessage'
import { TextField } from '../../components/core/TextField'
import { useStore } from '../../context/StoreContext'
import { getIngredientIllustrationId } from '../../domain/recipeCover'
import { formatAddedRows } from '../../domain/shopping/formatRow'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { SAVE_ERROR_MESSAGE } from '../../store/attemptWrite'
import { parseTypedItems, suggestTypedItems } from '../../store/shopping/itemFields'
import { SCREEN_MARGIN } from '../../style/tokens'

const MAX_SUGGESTION_COUNT = 6

/** Adds typed items. The confirmation is inline, because a toast would dismiss the keyboard. */
export const ItemField = observer(function ItemField() {
  const { ingredients, shopping } = useStore()
  const attemptWrite = useAttemptWrite()
  const [text, setText] = useState('')
  const [error, setError] = useState(null)
  const [addedRows, setAddedRows] = useState([])
  const hasText = text.trim() !== ''
  const suggestions =
    hasText && !error ? suggestTypedItems(text, ingredients.suggestIngredients, MAX_SUGGESTION_COUNT) : []
  const isConfirmationVisible = !hasText && addedRows.length > 0 && !shopping.checklist.isEmpty

  function changeText(newText) {
    setText(newText)
    setError(null)
    setAddedRows([])
  }

  async function addItems(line) {
    const { fieldsList, error: parseError } = parseTypedItems(line, ingredients.matchIngredient)
    if (parseError) return setError(parseError)

    // Cleared before the write, so that the next item can be typed at once.
    changeText('')
    const isSaved = await attemptWrite(async () => {
      const rows = await shopping.addTypedItems(fieldsList)
      setAddedRows(rows)
      AccessibilityInfo.announceForAccessibility(formatAddedRows(rows))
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
        placeholder='Add an item, like “2 lemons”'
        icon='plus'
        iconColor='primary'
        autoCapitalize='none'
        returnKeyType='done'
        submitBehavior='submit'
        // react-native-web reads only this older form of `submitBehavior`.
        blurOnSubmit={false}
        value={text}
        error={error}
        trailing={
          hasText && <Button variant='link' title='Add' style={styles.addButton} onPress={() => addItems(text)} />
        }
        style={styles.inset}
        onChangeText={changeText}
        onSubmitEditing={() => hasText && addItems(text)}
        onBlur={() => setAddedRows([])}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps='always'
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map(({ ingredient, label, text: line }) => (
            <Chip
              key={ingredient.id}
              label={label}
              aria-label={`Add ${line}`}
              leading={<Illustration id={getIngredientIllustrationId(ingredient)} size={18} />}
              onPress={() => addItems(line)}
            />
          ))}
        </ScrollView>
      )}
      {isConfirmationVisible && (
        <InlineMessage tone='success' style={styles.inset}>
          {formatAddedRows(addedRows)}
        </InlineMessage>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  container: { gap: 6, paddingTop: 4, paddingBottom: 6 },
  inset: { marginHorizontal: SCREEN_MARGIN },
  addButton: { paddingHorizontal: 14 },
  chips: { gap: 6, paddingVertical: 4, paddingHorizontal: SCREEN_MARGIN },
})

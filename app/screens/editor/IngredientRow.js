import { observer } from 'mobx-react-lite'
import { useRef, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { CheckMark } from '../../components/core/CheckMark'
import { InlineMessage } from '../../components/core/InlineMessage'
import { Text } from '../../components/core/Text'
import { Touchable } from '../../components/core/Touchable'
import { isBlankItem } from '../../store/editor/formState'
import { createStyles } from '../../style/createStyles'
import { MIN_TOUCH_SIZE, RADIUS } from '../../style/tokens'
import { useErrorAnchor } from './errorScrolling'
import { FormErrors } from './FormField'
import { IngredientSuggestions } from './IngredientSuggestions'
import { ItemControls } from './ItemControls'
import { RowInput } from './RowInput'

const MIN_QUANTITY_INPUT_WIDTH = 56
const MIN_UNIT_INPUT_WIDTH = 72
const MIN_NAME_INPUT_WIDTH = 96
const CHARACTER_WIDTH = 8.5
const INPUT_PADDING = 20

const WARNING_ADVICE = {
  'amount-repaired': 'Check the amount.',
  'amount-doubtful': 'The amount may be wrong.',
  'amount-missing': 'The amount may be missing.',
}

export const IngredientRow = observer(function IngredientRow({ form, item, rowNumber }) {
  const styles = useStyles()
  const { fontScale } = useWindowDimensions()
  const unitRef = useRef(null)
  const nameRef = useRef(null)
  const [focusedInputName, setFocusedInputName] = useState('name')
  const isActive = form.activeIds.has(item.id)
  const label = `Ingredient ${rowNumber}`

  const getWidthStyle = (text, minWidth) => ({
    width: Math.max(minWidth, text.length * CHARACTER_WIDTH + INPUT_PADDING) * fontScale,
    maxWidth: '100%',
  })

  const getInputProps = inputName => ({
    label: `${label} ${inputName}`,
    value: item[inputName],
    hasError: form.errors.get(item.id)?.inputName === inputName,
    onChangeText: text => form.updateIngredient(item, { [inputName]: text }),
    onBlur: () => form.finishIngredient(item),
    onFocus() {
      setFocusedInputName(inputName)
      form.setActiveItem(item)
    },
  })

  function applySuggestion(changes) {
    form.updateIngredient(item, changes)
    if (focusedInputName === 'unit') nameRef.current.focus()
  }

  function submitName() {
    form.finishIngredient(item)
    if (isBlankItem(item)) nameRef.current.blur()
    else form.addIngredient(item)
  }

  return (
    <View ref={useErrorAnchor(item.id)} collapsable={false} style={[styles.row, !item.confirmed && styles.unconfirmed]}>
      <View style={styles.line}>
        <View style={styles.inputs}>
          <RowInput
            {...getInputProps('quantity')}
            placeholder={isActive || isBlankItem(item) ? 'Qty' : undefined}
            keyboardType='numbers-and-punctuation'
            style={getWidthStyle(item.quantity, MIN_QUANTITY_INPUT_WIDTH)}
            onSubmitEditing={() => unitRef.current.focus()}
          />
          <RowInput
            {...getInputProps('unit')}
            ref={unitRef}
            placeholder={isActive || isBlankItem(item) ? 'Unit' : undefined}
            autoCorrect={false}
            style={getWidthStyle(item.unit, MIN_UNIT_INPUT_WIDTH)}
            onSubmitEditing={() => nameRef.current.focus()}
          />
          {/* Multiline, because a single-line input drops the line breaks of a pasted list. */}
          <RowInput
            {...getInputProps('name')}
            ref={nameRef}
            multiline
            placeholder='2 leeks'
            autoFocus={form.autoFocusId === item.id}
            style={[styles.name, { flexBasis: MIN_NAME_INPUT_WIDTH * fontScale }]}
            onSubmitEditing={submitName}
          />
        </View>
        <Touchable
          role='checkbox'
          aria-checked={item.confirmed}
          disabled={item.confirmed && isBlankItem(item)}
          aria-label={`Confirm ingredient ${rowNumber}`}
          style={styles.checkbox}
          onPress={() => form.ingredients.update(item, { confirmed: !item.confirmed })}
        >
          <CheckMark isChecked={item.confirmed} />
        </Touchable>
      </View>
      {isActive && <IngredientSuggestions item={item} inputName={focusedInputName} onSelect={applySuggestion} />}
      {isActive && (
        <ItemControls form={form} list={form.ingredients} item={item} label={label.toLowerCase()}>
          <RowInput
            {...getInputProps('note')}
            placeholder='Note'
            multiline
            submitBehavior='blurAndSubmit'
            returnKeyType='done'
          />
        </ItemControls>
      )}
      {!isActive && item.note !== '' && (
        <Text variant='caption' color='textMuted' style={styles.note}>
          {item.note}
        </Text>
      )}
      {item.warningCode && (isActive || !item.confirmed) && (
        <InlineMessage tone='warning'>{`Read as “${item.sourceText}”. ${WARNING_ADVICE[item.warningCode]}`}</InlineMessage>
      )}
      <FormErrors form={form} errorKeys={[item.id]} />
    </View>
  )
})

const useStyles = createStyles(colors => ({
  row: { gap: 4, marginHorizontal: -6, paddingVertical: 5, paddingHorizontal: 6, borderRadius: RADIUS },
  unconfirmed: { backgroundColor: colors.warningSurface },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 2 },
  inputs: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 6 },
  name: { flexGrow: 1, flexShrink: 1 },
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  note: { marginLeft: 4 },
}))

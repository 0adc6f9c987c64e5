import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ConfirmButtons } from '../../components/core/ConfirmButtons'
import { Dialog } from '../../components/core/Dialog'
import { InlineMessage } from '../../components/core/InlineMessage'
import { TextField } from '../../components/core/TextField'
import { useStore } from '../../context/StoreContext'
import { formatRow } from '../../domain/shopping/formatRow'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { SAVE_ERROR_MESSAGE } from '../../store/attemptWrite'
import { createAmountInputs, parseAmountInputs } from '../../store/shopping/amountInputs'

export function AmountDialog({ row, onClose }) {
  return (
    <Dialog isOpen title='Change amount' message={`On your list: ${formatRow(row).text}`} onClose={onClose}>
      <AmountForm row={row} onClose={onClose} />
    </Dialog>
  )
}

function AmountForm({ row, onClose }) {
  const { shopping } = useStore()
  const attemptWrite = useAttemptWrite()
  const [inputs, setInputs] = useState(() => createAmountInputs(row.amount))
  const [error, setError] = useState(null)

  async function saveAmount() {
    const { amount, error: parseError } = parseAmountInputs(inputs, row.amount)
    if (parseError) setError(parseError)
    else if (await attemptWrite(() => shopping.setAmount(row, amount))) onClose()
    else setError(SAVE_ERROR_MESSAGE)
  }

  const getFieldProps = inputName => ({
    value: inputs[inputName],
    autoCapitalize: 'none',
    autoCorrect: false,
    selectTextOnFocus: true,
    returnKeyType: 'done',
    style: styles.field,
    onSubmitEditing: saveAmount,
    onChangeText(text) {
      setInputs({ ...inputs, [inputName]: text })
      setError(null)
    },
  })

  return (
    <>
      <View style={styles.fields}>
        <TextField
          label='Quantity'
          autoFocus
          keyboardType='numbers-and-punctuation'
          tone={error && error !== SAVE_ERROR_MESSAGE ? 'error' : undefined}
          {...getFieldProps('quantity')}
        />
        <TextField label='Unit' placeholder='None' {...getFieldProps('unit')} />
      </View>
      {error && <InlineMessage tone='error'>{error}</InlineMessage>}
      <ConfirmButtons onConfirm={saveAmount} onCancel={onClose} />
    </>
  )
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: 10 },
  field: { flex: 1 },
})

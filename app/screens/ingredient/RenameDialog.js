import { useState } from 'react'

import { ConfirmDialog } from '../../components/core/ConfirmDialog'
import { TextField } from '../../components/core/TextField'
import { useStore } from '../../context/StoreContext'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { SAVE_ERROR_MESSAGE } from '../../store/attemptWrite'

export function RenameDialog({ ingredient, onClose }) {
  const { ingredients } = useStore()
  const attemptWrite = useAttemptWrite()
  const [name, setName] = useState(ingredient.displayName)
  const [error, setError] = useState(null)

  function changeName(text) {
    setName(text)
    setError(null)
  }

  async function saveName() {
    const nameError = ingredients.getNameError(ingredient.id, name)
    if (nameError) setError(nameError)
    else if (await attemptWrite(() => ingredients.rename(ingredient.id, name))) onClose()
    else setError(SAVE_ERROR_MESSAGE)
  }

  return (
    <ConfirmDialog isOpen title='Rename ingredient' confirmTitle='Save' onConfirm={saveName} onClose={onClose}>
      <TextField
        label='Name'
        value={name}
        error={error}
        autoFocus
        returnKeyType='done'
        onChangeText={changeName}
        onSubmitEditing={saveName}
      />
    </ConfirmDialog>
  )
}

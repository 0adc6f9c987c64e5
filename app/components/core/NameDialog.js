import { useState } from 'react'

import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { SAVE_ERROR_MESSAGE } from '../../store/attemptWrite'
import { ConfirmDialog } from './ConfirmDialog'
import { TextField } from './TextField'

/** Asks for a name. `getError(name)` returns a message or null; `onSave(name)` writes it, and the dialog then closes. */
export function NameDialog({ initialName = '', placeholder, confirmTitle = 'Save', getError, onSave, ...dialogProps }) {
  const attemptWrite = useAttemptWrite()
  const [form, setForm] = useState({ name: initialName, error: null })

  async function submitName() {
    const { name } = form
    // A failed write shows in the field as well, because the keyboard can cover the toast.
    const error = getError(name) ?? ((await attemptWrite(() => onSave(name))) ? null : SAVE_ERROR_MESSAGE)
    if (error) setForm({ name, error })
    else dialogProps.onClose()
  }

  return (
    <ConfirmDialog isOpen confirmTitle={confirmTitle} onConfirm={submitName} {...dialogProps}>
      <TextField
        label='Name'
        placeholder={placeholder}
        value={form.name}
        error={form.error}
        autoFocus
        returnKeyType='done'
        submitBehavior='submit'
        onChangeText={name => setForm({ name, error: null })}
        onSubmitEditing={submitName}
      />
    </ConfirmDialog>
  )
}

import { useState } from 'react'

import { useAttemptWrite } from '../../hooks/useAttemptWrite'
import { SAVE_ERROR_MESSAGE } from '../../store/attemptWrite'
import { ConfirmButtons } from './ConfirmButtons'
import { Dialog } from './Dialog'
import { TextField } from './TextField'

/** Asks for a name. `getError(name)` returns a message or null; `onSave(name)` writes it, and the dialog then closes. */
export function NameDialog({ title, onClose, ...formProps }) {
  return (
    <Dialog isOpen title={title} onClose={onClose}>
      <NameForm {...formProps} onClose={onClose} />
    </Dialog>
  )
}

function NameForm({ initialName = '', placeholder, confirmTitle, getError, onSave, onClose }) {
  const attemptWrite = useAttemptWrite()
  const [form, setForm] = useState({ name: initialName, error: null })

  async function submitName() {
    const { name } = form
    // A failed write shows in the field as well, because the keyboard can cover the toast.
    const error = getError(name) ?? ((await attemptWrite(() => onSave(name))) ? null : SAVE_ERROR_MESSAGE)
    if (error) setForm({ name, error })
    else onClose()
  }

  return (
    <>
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
      <ConfirmButtons confirmTitle={confirmTitle} onConfirm={submitName} onCancel={onClose} />
    </>
  )
}

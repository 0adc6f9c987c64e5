import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import { ConfirmDialog } from './ConfirmDialog'

/** Intercepts Back, the close button and the iOS swipe while `hasUnsavedChanges`. During a save it ignores them. */
export function DiscardPrompt({ hasUnsavedChanges, isSaving = false }) {
  const navigation = useNavigation()
  const [pendingAction, setPendingAction] = useState(null)

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isSaving) return
    Keyboard.dismiss()
    setPendingAction(data.action)
  })

  function discardChanges() {
    setPendingAction(null)
    navigation.dispatch(pendingAction)
  }

  return (
    <ConfirmDialog
      isOpen={pendingAction !== null}
      title='Discard changes?'
      message="Your changes haven't been saved."
      cancelTitle='Keep editing'
      confirmTitle='Discard'
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setPendingAction(null)}
    />
  )
}

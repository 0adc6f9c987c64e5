import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import { ConfirmDialog } from '../../components/core/ConfirmDialog'

/** Intercepts Back, the close button and the iOS swipe while the editor has unsaved changes. */
export const DiscardPrompt = observer(function DiscardPrompt({ editor }) {
  const navigation = useNavigation()
  const [pendingAction, setPendingAction] = useState(null)

  usePreventRemove(editor.hasUnsavedChanges, ({ data }) => {
    if (editor.status === 'saving') return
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
})

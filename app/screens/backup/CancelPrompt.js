import { usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'

import { ConfirmDialog } from '../../components/core/ConfirmDialog'

const TEXTS = {
  export: { title: 'Cancel the export?', message: 'No backup will be made.', confirmTitle: 'Cancel export' },
  import: { title: 'Cancel the import?', message: 'Nothing will be added.', confirmTitle: 'Cancel import' },
}

/** While mounted, Back asks to cancel and stays: every other screen would wait for the database until the end. */
export function CancelPrompt({ operation, onCancel }) {
  const [isOpen, setIsOpen] = useState(false)
  usePreventRemove(true, () => setIsOpen(true))

  function confirmCancellation() {
    setIsOpen(false)
    onCancel()
  }

  return (
    <ConfirmDialog
      {...TEXTS[operation]}
      isOpen={isOpen}
      cancelTitle='Keep going'
      isDestructive
      onConfirm={confirmCancellation}
      onClose={() => setIsOpen(false)}
    />
  )
}

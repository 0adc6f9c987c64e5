import { useRoute } from '@react-navigation/native'
import { useEffect } from 'react'
import { AppState } from 'react-native'

import { useStore } from '../../context/StoreContext'

/**
 * The system can end a backgrounded app, for example while the camera is open. This stores the route and the unsaved
 * form whenever the app leaves the foreground, so that the next launch reopens the editor.
 */
export function useInterruptionRecovery(editor) {
  const { settings } = useStore()
  const { params } = useRoute()

  useEffect(() => {
    // A failed write is ignored: the form is still on screen, and Save reports a full disk.
    const storeEditor = interruptedEditor => settings.update({ interruptedEditor }).catch(() => {})

    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active' || !editor.hasUnsavedChanges) return
      storeEditor({ ...params, formState: editor.form.getState() })
    })
    return () => {
      subscription.remove()
      // Android also unmounts every screen when it destroys the activity of a backgrounded app.
      const isInterrupted = AppState.currentState === 'background' && editor.hasUnsavedChanges
      if (!isInterrupted && settings.values.interruptedEditor) storeEditor(null)
    }
  }, [editor, params, settings])
}

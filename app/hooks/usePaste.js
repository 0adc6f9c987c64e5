import { useServices } from '../context/StoreContext'

/** Returns the handler of a Paste button, which calls `onText(text)` or says that the clipboard is empty. */
export function usePaste(onText) {
  const { clipboard, showToast } = useServices()
  return async function pasteText() {
    const text = await clipboard.readText().catch(() => '')
    if (text.trim()) onText(text)
    else showToast({ text: 'Nothing to paste. Copy it first, then try again.' })
  }
}

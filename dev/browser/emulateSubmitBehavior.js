import { findElementProps } from './findElementProps'

function handleKeyDown(event) {
  const props = event.key === 'Enter' && findElementProps(event.target, 'submitBehavior')
  if (!props || props.submitBehavior === 'newline') return

  event.preventDefault()
  event.stopPropagation()
  props.onSubmitEditing?.({ nativeEvent: { text: event.target.value } })
  if (props.submitBehavior === 'blurAndSubmit') event.target.blur()
}

/** Applies TextInput's `submitBehavior` to the Enter key. react-native-web ignores that prop. */
export function emulateSubmitBehavior() {
  document.addEventListener('keydown', handleKeyDown, { capture: true })
}

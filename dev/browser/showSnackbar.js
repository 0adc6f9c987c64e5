import { createElement } from './createElement'

const DURATION_MS = 4000
const DURATION_WITH_ACTION_MS = 7000

export function showSnackbar({ text, action }) {
  const snackbar = createElement('div', { className: 'snackbar', role: 'status' }, [createElement('span', {}, [text])])

  function pressAction() {
    snackbar.remove()
    action.onPress()
  }

  if (action) snackbar.append(createElement('button', { onclick: pressAction }, [action.label]))
  document.querySelector('.snackbar')?.remove()
  document.body.append(snackbar)
  setTimeout(() => snackbar.remove(), action ? DURATION_WITH_ACTION_MS : DURATION_MS)
}

import { BackHandler } from 'react-native'

/** Delivers the Escape key to BackHandler listeners, newest first. react-native-web's BackHandler only logs an error. */
export function emulateBackButton() {
  let listeners = []

  BackHandler.addEventListener = (eventName, listener) => {
    listeners = [listener, ...listeners]
    return {
      remove() {
        listeners = listeners.filter(otherListener => otherListener !== listener)
      },
    }
  }

  document.addEventListener('keydown', event => {
    if (event.key === 'Escape') listeners.some(listener => listener())
  })
}

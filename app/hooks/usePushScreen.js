import { useNavigation } from '@react-navigation/native'

/** Returns `pushScreen(name, params)`. It ignores the second press of a double tap, when this screen has lost focus. */
export function usePushScreen() {
  const navigation = useNavigation()

  return function pushScreen(name, params) {
    if (navigation.isFocused()) navigation.push(name, params)
  }
}

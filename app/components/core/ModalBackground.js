import { NavigationContext } from '@react-navigation/native'
import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet, View } from 'react-native'

const SetModalCountContext = createContext(null)

/** Holds the screens, and hides them from screen readers while a sheet or dialog is open above them. */
export function ModalBackground({ children }) {
  const [modalCount, setModalCount] = useState(0)
  return (
    <SetModalCountContext value={setModalCount}>
      <View collapsable={false} aria-hidden={modalCount > 0} style={styles.background}>
        {children}
      </View>
    </SetModalCountContext>
  )
}

/** Registers an open sheet or dialog, and calls `onClose` when another screen, such as a share's, covers its own. */
export function useModal(isOpen, onClose) {
  const setModalCount = useContext(SetModalCountContext)
  const screenNavigation = useContext(NavigationContext)
  const handleBlur = useEffectEvent(onClose)

  useEffect(() => {
    if (!isOpen) return
    setModalCount(count => count + 1)
    const removeListener = screenNavigation?.addListener('blur', () => handleBlur())
    return () => {
      setModalCount(count => count - 1)
      removeListener?.()
    }
  }, [isOpen, screenNavigation, setModalCount])
}

const styles = StyleSheet.create({
  background: { flex: 1 },
})

import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** While `isActive`, Android's system Back calls `onBack` instead of leaving the screen. The latest activation wins. */
export function useBackHandler(isActive, onBack) {
  const handleBack = useEffectEvent(() => {
    onBack()
    return true
  })

  useEffect(() => {
    if (!isActive) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack())
    return () => subscription.remove()
  }, [isActive])
}

import { NavigationContainer } from '@react-navigation/native'
import { useState } from 'react'
import { PaperProvider } from 'react-native-paper'

import { ModalBackground } from '../components/core/ModalBackground'
import { useStore } from '../context/StoreContext'
import { useTheme } from '../context/ThemeContext'
import { useCalendarRefresh } from '../hooks/useCalendarRefresh'
import { IncomingShareHandler } from './IncomingShareHandler'
import { StackNavigator } from './StackNavigator'
import { TimerOverlay } from './TimerOverlay'

function getInitialState({ settings }) {
  const { interruptedEditor } = settings.values
  return interruptedEditor ? { routes: [{ name: 'Tabs' }, { name: 'Editor', params: interruptedEditor }] } : undefined
}

export function AppNavigation() {
  const theme = useTheme()
  const store = useStore()
  const [initialState] = useState(() => getInitialState(store))
  useCalendarRefresh(store.calendar)
  return (
    <NavigationContainer initialState={initialState} theme={theme.navigation} documentTitle={{ enabled: false }}>
      <PaperProvider>
        <ModalBackground>
          <StackNavigator />
          <TimerOverlay />
        </ModalBackground>
        <IncomingShareHandler />
      </PaperProvider>
    </NavigationContainer>
  )
}

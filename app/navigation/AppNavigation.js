import { NavigationContainer } from '@react-navigation/native'
import { PaperProvider } from 'react-native-paper'

import { useStore } from '../context/StoreContext'
import { useTheme } from '../context/ThemeContext'
import { useCalendarRefresh } from '../hooks/useCalendarRefresh'
import { IncomingShareHandler } from './IncomingShareHandler'
import { StackNavigator } from './StackNavigator'
import { TimerOverlay } from './TimerOverlay'

export function AppNavigation() {
  const theme = useTheme()
  useCalendarRefresh(useStore().calendar)
  return (
    <NavigationContainer theme={theme.navigation} documentTitle={{ enabled: false }}>
      <PaperProvider theme={theme.paper}>
        <StackNavigator />
        <TimerOverlay />
        <IncomingShareHandler />
      </PaperProvider>
    </NavigationContainer>
  )
}

import { StatusBar } from 'expo-status-bar'
import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { StoreContext } from './app/context/StoreContext'
import { ThemeContext } from './app/context/ThemeContext'
import { NewerDatabaseError } from './app/database/migrations'
import { useRootStore } from './app/hooks/useRootStore'
import { AppNavigation } from './app/navigation/AppNavigation'
import { ErrorBoundary } from './app/screens/failure/ErrorBoundary'
import { FailureScreen } from './app/screens/failure/FailureScreen'
import { THEMES } from './app/style/themes'

function App({ services }) {
  const { store, error, retry } = useRootStore(services)
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const appearance = store?.settings.values.appearance ?? 'system'
  const theme = THEMES[appearance] ?? THEMES[systemScheme]
  const isOpening = !store && !error

  useEffect(() => {
    services.device.setColorScheme(appearance)
  }, [services, appearance])

  useEffect(() => {
    if (!isOpening) services.device.hideSplashScreen()
  }, [services, isOpening])

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
            {error && (
              <FailureScreen
                reason={error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadableDatabase'}
                onRetry={retry}
              />
            )}
            {store && (
              <StoreContext value={store}>
                <ErrorBoundary>
                  <AppNavigation />
                </ErrorBoundary>
              </StoreContext>
            )}
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

export default observer(App)

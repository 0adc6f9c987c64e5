import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'

import App from './App'
import { createPhoneServices } from './app/services/createPhoneServices'

// App calls services.device.hideSplashScreen() when its first screen is ready.
preventAutoHideAsync()

const services = createPhoneServices()

function Root() {
  return <App services={services} />
}

registerRootComponent(Root)

import { seedLibrary } from '../demo/seedLibrary'
import { createDiskFullError, interceptStatements } from '../standIns/databaseFaults'
import { createBrowserServices } from './createBrowserServices'

const WRITE_STATEMENT_PATTERN = /\b(INSERT|UPDATE|DELETE)\b/i

/** Returns the services that App receives: the library is seeded once, then the query `options` are applied. */
export async function createPreviewServices(options) {
  const { library = 'demo' } = options
  const storageName = `pipkin-${library}`
  const services = await createBrowserServices(storageName, options)

  if (!localStorage.getItem(storageName)) {
    await seedLibrary(services, library)
    localStorage.setItem(storageName, 'seeded')
  }

  services.fetch.isOffline = options.network === 'offline'
  services.notifications.permission.isAllowed = options.notifications !== 'denied'
  if (options.share) services.emitShare({ text: options.share })

  // The app hides the splash screen when its start-up ends.
  services.device.hideSplashScreen = () => {
    document.getElementById('splash')?.remove()
    services.fileStorage.isFull = options.storage === 'full'
  }

  async function openDatabase() {
    if (options.database === 'broken') throw new Error('database disk image is malformed')

    return interceptStatements(await services.openDatabase(), sql => {
      if (services.fileStorage.isFull && WRITE_STATEMENT_PATTERN.test(sql)) throw createDiskFullError()
    })
  }

  return { ...services, openDatabase }
}

import { useCallback } from 'react'

import { useServices } from '../context/StoreContext'
import { attemptWrite } from '../store/attemptWrite'

/** Returns `write => Promise<boolean>`, which shows the storage toast when the write fails. */
export function useAttemptWrite() {
  const services = useServices()
  return useCallback(write => attemptWrite(services, write), [services])
}

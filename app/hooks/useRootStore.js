import { useEffect, useState } from 'react'

import { RootStore } from '../store/RootStore'

/** Opens the stores. Both `store` and `error` are null while opening; `retry` opens them again after an error. */
export function useRootStore(services) {
  const [attemptCount, setAttemptCount] = useState(0)
  const [result, setResult] = useState({ store: null, error: null })

  useEffect(() => {
    const store = new RootStore(services)
    const opening = store.open()
    opening.then(
      () => setResult({ store, error: null }),
      error => setResult({ store: null, error }),
    )
    return () => {
      opening.then(() => store.close()).catch(() => {})
    }
  }, [services, attemptCount])

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) }
}

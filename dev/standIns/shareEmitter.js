import { useEffect, useEffectEvent } from 'react'

/** Returns the useIncomingShares hook and emitShare. A share emitted before the hook mounts is delivered on mount. */
export function createShareEmitter() {
  const pendingShares = []
  let listener = null

  function deliverPendingShares() {
    while (listener && pendingShares.length > 0) listener(pendingShares.shift())
  }

  function subscribe(nextListener) {
    listener = nextListener
    deliverPendingShares()
    return () => {
      listener = null
    }
  }

  function emitShare({ text = null, imageUris = [] }) {
    pendingShares.push({ text, imageUris })
    deliverPendingShares()
  }

  function useIncomingShares(onShare) {
    const handleShare = useEffectEvent(onShare)
    useEffect(() => subscribe(share => handleShare(share)), [])
  }

  return { emitShare, useIncomingShares }
}

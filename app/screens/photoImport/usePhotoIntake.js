import { useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { formatCount } from '../../domain/formatCount'
import { MAX_BATCH_PHOTO_COUNT } from '../../domain/limits'
import { useAttemptWrite } from '../../hooks/useAttemptWrite'

/**
 * Brings photos into the queue. `addPhotos({ source, sharedUris })` takes `sharedUris`, or opens the picker for `source`
 * ('camera' or 'gallery'), and resolves with `{ status, jobIds }`. The returned `status` is 'picking' while the picker
 * is open, and then the picker's status or 'failed'.
 */
export function usePhotoIntake(initialStatus) {
  const { imports, services } = useStore()
  const attemptWrite = useAttemptWrite()
  const [status, setStatus] = useState(initialStatus)

  async function pickPhotos(source) {
    const { imagePicker, showToast } = services
    try {
      return await (source === 'camera' ? imagePicker.takePhoto() : imagePicker.pickPhotos(MAX_BATCH_PHOTO_COUNT))
    } catch {
      showToast({ text: source === 'camera' ? "Couldn't open the camera" : "Couldn't open your photos" })
      return { status: 'failed', uris: [] }
    }
  }

  async function addPhotos({ source, sharedUris }) {
    const { status, uris } = await (sharedUris ? { status: 'picked', uris: sharedUris } : pickPhotos(source))
    setStatus(status)

    let jobIds = []
    const isWritten = await attemptWrite(async () => (jobIds = await imports.photos.addPhotos(uris)))
    const skippedCount = uris.length - jobIds.length
    if (isWritten && skippedCount > 0)
      services.showToast({ text: `Couldn't open ${formatCount(skippedCount, 'photo')}` })
    return { status, jobIds }
  }

  return { status, addPhotos }
}

import { useState } from 'react'

import { useServices } from '../../context/StoreContext'
import { ActionSheet } from '../core/ActionSheet'
import { ConfirmDialog } from '../core/ConfirmDialog'

/** Offers the camera and the gallery for one photo, and calls `onPick(uri)` with its temporary URI. */
export function PhotoSourceSheet({ onPick, extraActions = [], ...props }) {
  const { device, imagePicker, showToast } = useServices()
  const [isDenied, setIsDenied] = useState(false)

  function handleResult({ status, uris }) {
    if (status === 'picked') onPick(uris[0])
    setIsDenied(status === 'denied')
  }

  const pickPhoto = picking => picking.then(handleResult, () => showToast({ text: "Couldn't get that photo" }))

  function openSettings() {
    setIsDenied(false)
    device.openSettings()
  }

  return (
    <>
      <ActionSheet
        {...props}
        actions={[
          { title: 'Take a photo', icon: 'camera-outline', onPress: () => pickPhoto(imagePicker.takePhoto()) },
          { title: 'Choose from photos', icon: 'image-outline', onPress: () => pickPhoto(imagePicker.pickPhotos(1)) },
          ...extraActions,
        ]}
      />
      <ConfirmDialog
        isOpen={isDenied}
        title='Pipkin needs your permission'
        message='Allow the camera and photos in Settings to add a picture. It never leaves this phone.'
        cancelTitle='Not now'
        confirmTitle='Open Settings'
        onConfirm={openSettings}
        onClose={() => setIsDenied(false)}
      />
    </>
  )
}

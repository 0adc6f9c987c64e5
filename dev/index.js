import { registerRootComponent } from 'expo'
import { useEffect, useState } from 'react'

import App from '../App'
import { createPreviewServices } from './browser/createPreviewServices'
import { emulateBackButton } from './browser/emulateBackButton'
import { emulateSubmitBehavior } from './browser/emulateSubmitBehavior'
import { emulateTextScale } from './browser/emulateTextScale'
import { loadFonts } from './browser/loadFonts'
import { shouldShowPhoneFrame, showPhoneFrame } from './browser/phoneFrame'

const options = Object.fromEntries(new URLSearchParams(window.location.search))

function startPreview() {
  emulateBackButton()
  emulateSubmitBehavior()
  if (options.textScale) emulateTextScale(Number(options.textScale))
  const startup = Promise.all([createPreviewServices(options), loadFonts()])

  registerRootComponent(function Preview() {
    const [services, setServices] = useState(null)

    useEffect(() => {
      startup.then(([previewServices]) => {
        // The end-to-end tests and the browser's console reach the stand-ins' controls through this property.
        window.previewServices = previewServices
        setServices(previewServices)
      })
    }, [])

    return services && <App services={services} />
  })
}

if (shouldShowPhoneFrame(options)) showPhoneFrame()
else startPreview()

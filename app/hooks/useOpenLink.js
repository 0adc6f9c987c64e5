import { useServices } from '../context/StoreContext'

/** Returns `openLink(url)`, which opens the browser or shows a toast when that fails. */
export function useOpenLink() {
  const { device, showToast } = useServices()
  return url => device.openUrl(url).catch(() => showToast({ text: "Couldn't open that link" }))
}

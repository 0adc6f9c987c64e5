const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

const DISCOVERY_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery'
const UPLOAD_BACKEND = 'backend:com.google.android.datatransport.cct.CctBackendFactory'

/**
 * ML Kit uploads usage data through DataTransport and has no opt-out. DataTransport finds its upload backend in the
 * merged manifest and drops events when there is none, so this plugin tells the manifest merger to remove the entry.
 */
module.exports = function withMlKitTelemetryRemoved(config) {
  return withAndroidManifest(config, manifestConfig => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults)
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)
    const otherServices = (application.service ?? []).filter(service => service.$['android:name'] !== DISCOVERY_SERVICE)

    application.service = [
      ...otherServices,
      {
        $: { 'android:name': DISCOVERY_SERVICE, 'android:exported': 'false' },
        'meta-data': [{ $: { 'android:name': UPLOAD_BACKEND, 'tools:node': 'remove' } }],
      },
    ]
    return manifestConfig
  })
}

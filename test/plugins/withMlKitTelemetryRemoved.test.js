import withMlKitTelemetryRemoved from '../../plugins/withMlKitTelemetryRemoved'

function createManifest(services) {
  return {
    manifest: {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      application: [{ $: { 'android:name': '.MainApplication' }, service: services }],
    },
  }
}

async function applyPlugin(manifest) {
  const config = withMlKitTelemetryRemoved({ name: 'Pipkin', slug: 'pipkin' })
  const { modResults } = await config.mods.android.manifest({ ...config, modResults: manifest, modRequest: {} })
  return modResults
}

function getServices({ manifest }) {
  return manifest.application[0].service
}

test('marks the upload backend for removal inside the discovery service', async () => {
  const [service] = getServices(await applyPlugin(createManifest()))

  expect(service).toMatchObject({
    $: { 'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery' },
    'meta-data': [
      {
        $: { 'android:name': 'backend:com.google.android.datatransport.cct.CctBackendFactory', 'tools:node': 'remove' },
      },
    ],
  })
})

test('declares the tools namespace', async () => {
  const { manifest } = await applyPlugin(createManifest())

  expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools')
})

test('keeps other services', async () => {
  const otherService = { $: { 'android:name': '.OtherService' } }

  expect(getServices(await applyPlugin(createManifest([otherService])))).toContainEqual(otherService)
})

test('is idempotent', async () => {
  const manifest = await applyPlugin(await applyPlugin(createManifest()))

  expect(getServices(manifest)).toHaveLength(1)
})

import withRestoredShareIgnored from '../../plugins/withRestoredShareIgnored'

const MAIN_ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`

async function applyPlugin(contents) {
  const config = withRestoredShareIgnored({ name: 'Pipkin', slug: 'pipkin' })
  const { modResults } = await config.mods.android.mainActivity({ ...config, modResults: { contents }, modRequest: {} })
  return modResults.contents
}

test('clears the intent type inside onCreate, before super.onCreate', async () => {
  expect(await applyPlugin(MAIN_ACTIVITY)).toMatch(/fun onCreate\(.*intent\.setType\(null\).*super\.onCreate\(/s)
})

test('is idempotent', async () => {
  const contents = await applyPlugin(MAIN_ACTIVITY)

  expect(await applyPlugin(contents)).toBe(contents)
})

test('fails the prebuild when the template has no onCreate', async () => {
  await expect(applyPlugin('class MainActivity : ReactActivity()')).rejects.toThrow('Failed to match')
})

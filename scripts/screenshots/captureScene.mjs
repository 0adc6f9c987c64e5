import { openPreview } from '../support/openPreview.mjs'

const ANIMATION_DURATION_MS = 600
const SMALL_PHONE = { maxWidth: 340, height: 640 }

// A fixed month keeps the seasonal content the same on every run.
const DEFAULT_QUERY = { month: '1' }

/**
 * Prepares `scene` once and captures it in each of `colorSchemes`. Returns { images, problems }.
 * A scene whose `prepare` fails is still captured, to show where it stopped.
 */
export async function captureScene(browser, scene, { colorSchemes, width }) {
  const query = { ...DEFAULT_QUERY, ...Object.fromEntries(new URLSearchParams(scene.query)) }
  const height = scene.height ?? (width <= SMALL_PHONE.maxWidth ? SMALL_PHONE.height : undefined)

  let preview
  try {
    // Without motion, a click never scrolls a sheet that is still opening.
    preview = await openPreview(browser, {
      query,
      colorScheme: colorSchemes[0],
      reducedMotion: 'reduce',
      width,
      height,
    })
  } catch (error) {
    return { images: [], problems: [error.message] }
  }

  const { page, problems, close } = preview
  try {
    await scene.prepare?.(page)
  } catch (error) {
    problems.push(error.message)
  }

  await page.mouse.move(0, 0)
  const images = []
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme })
    await page.waitForTimeout(ANIMATION_DURATION_MS)
    images.push({ colorScheme, image: await page.screenshot() })
  }
  await close()
  return { images, problems }
}

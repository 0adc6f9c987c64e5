const PHONES_PER_SHEET = 4

const STYLE = `
  main { display: inline-flex; gap: 24px; padding: 24px; background: #d9d5c5; font: 16px system-ui; color: #292521 }
  figure { margin: 0; text-align: center }
  img { display: block; margin-bottom: 8px; border-radius: 28px }
`

function renderFigure({ caption, width, image }) {
  return `<figure><img width="${width}" src="data:image/png;base64,${image.toString('base64')}">${caption}</figure>`
}

/** Writes `screenshots` side by side to pathPrefix-1.png, pathPrefix-2.png and so on. Returns the paths. */
export async function writeContactSheets(browser, screenshots, pathPrefix) {
  const page = await browser.newPage({ viewport: { width: 1800, height: 1000 } })
  const sheetPaths = []

  for (let index = 0; index < screenshots.length; index += PHONES_PER_SHEET) {
    const figures = screenshots.slice(index, index + PHONES_PER_SHEET).map(renderFigure)
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`
    await page.setContent(`<style>${STYLE}</style><main>${figures.join('')}</main>`)
    await page.locator('main').screenshot({ path: sheetPath })
    sheetPaths.push(sheetPath)
  }

  await page.close()
  return sheetPaths
}

const PHONES_PER_SHEET = 4

const STYLE = `
  main { display: inline-flex; gap: 24px; padding: 24px; background: #d9d5c5; font: 16px system-ui; color: #292521 }
  figure { margin: 0; text-align: center }
  img { display: block; margin-bottom: 8px; border-radius: 28px }
`

function renderFigure({ caption, width, image }) {
  return `<figure><img width="${width}" src="data:image/png;base64,${image.toString('base64')}">${caption}</figure>`
}

/** Returns PNG images that show `screenshots` side by side, PHONES_PER_SHEET to an image. */
export async function renderContactSheets(browser, screenshots) {
  const page = await browser.newPage({ viewport: { width: 1800, height: 1000 } })
  const sheets = []

  for (let index = 0; index < screenshots.length; index += PHONES_PER_SHEET) {
    const figures = screenshots.slice(index, index + PHONES_PER_SHEET).map(renderFigure)
    await page.setContent(`<style>${STYLE}</style><main>${figures.join('')}</main>`)
    sheets.push(await page.locator('main').screenshot())
  }

  await page.close()
  return sheets
}

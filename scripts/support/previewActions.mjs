// User actions shared by the end-to-end tests and the screenshot scenes.

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click()

export const openTab = (page, name) => page.getByRole('tab', { name }).click()

/** Opens the first recipe that Search finds for `title`. */
export async function openRecipe(page, title) {
  await openTab(page, 'Search')
  await page.getByPlaceholder('Recipe or ingredient').fill(title)
  await page.getByRole('button', { name: title }).first().click()
}

/** Drags `locator` from its right end `distance` pixels to the left, and leaves the mouse button down. */
export async function dragLeft(page, locator, distance) {
  const { x, y, width, height } = await locator.boundingBox()
  const start = { x: x + width - 30, y: y + height / 2 }
  await page.mouse.move(start.x, start.y)
  await page.mouse.down()
  await page.mouse.move(start.x - distance, start.y, { steps: 12 })
}

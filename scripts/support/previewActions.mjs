// User actions shared by the end-to-end tests and the screenshot scenes.

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click()

export const openTab = (page, name) => page.getByRole('tab', { name }).click()

/** Opens the first recipe that Search finds for `title`. */
export async function openRecipe(page, title) {
  await openTab(page, 'Search')
  await page.getByPlaceholder('Recipe or ingredient').fill(title)
  await page.getByRole('button', { name: title }).first().click()
}

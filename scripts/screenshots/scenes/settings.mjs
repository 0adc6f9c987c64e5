import { openTab, pressButton } from '../../support/previewActions.mjs'

const openSettings = page => openTab(page, 'Settings')

const openRow = name => async page => {
  await openSettings(page)
  await page.getByRole('button', { name }).click()
}

const openCategories = openRow(/Categories/)

const pressInCategories = name => async page => {
  await openCategories(page)
  await pressButton(page, name)
}

async function addCategory(page, name) {
  await pressButton(page, 'Add a category')
  await page.getByLabel('Name', { exact: true }).fill(name)
  await pressButton(page, 'Add')
}

export const scenes = [
  { name: 'settings', prepare: openSettings },
  { name: 'settings-units', prepare: openRow(/Units/) },
  { name: 'settings-appearance', prepare: openRow(/Appearance/) },
  { name: 'settings-large-text', query: 'textScale=2', prepare: openSettings },
  {
    name: 'categories',
    async prepare(page) {
      await openCategories(page)
      await addCategory(page, 'Soups for the coldest evenings of winter')
    },
  },
  { name: 'categories-reorder', prepare: pressInCategories('Reorder') },
  {
    name: 'categories-duplicate',
    async prepare(page) {
      await openCategories(page)
      await addCategory(page, 'dessert')
    },
  },
  { name: 'categories-in-use', prepare: pressInCategories('Delete Main') },
  { name: 'categories-delete', query: 'library=empty', prepare: pressInCategories('Delete Side') },
  { name: 'categories-large-text', query: 'textScale=2', prepare: openCategories },
  { name: 'about', prepare: openRow(/About Pipkin/) },
  {
    name: 'about-credits',
    async prepare(page) {
      await openRow(/About Pipkin/)(page)
      await page.getByText('Material Design Icons').scrollIntoViewIfNeeded()
    },
  },
  { name: 'about-large-text', query: 'textScale=2', prepare: openRow(/About Pipkin/) },
]

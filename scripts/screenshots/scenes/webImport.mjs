import { importLink, openAddOption } from '../../support/importActions.mjs'
import { pressButton } from '../../support/previewActions.mjs'

const GALETTE_PATH = 'recipes/tomato-galette'

const importPath = path => page => importLink(page, `example.com/${path}`)

const openWebImport = page => openAddOption(page, 'Web URL')

async function openReview(page) {
  await importPath(GALETTE_PATH)(page)
  await page.getByText('Read from example.com').waitFor()
}

async function importTwice(page) {
  await openReview(page)
  await pressButton(page, 'Save recipe')
  await pressButton(page, 'Back')
  await importPath(GALETTE_PATH)(page)
}

export const scenes = [
  { name: 'web-clipboard', prepare: openWebImport },
  { name: 'web-invalid', prepare: page => importLink(page, '') },
  { name: 'web-loading', prepare: importPath('recipes/slow') },
  { name: 'web-offline', query: 'network=offline', prepare: importPath(GALETTE_PATH) },
  { name: 'web-refused', prepare: importPath('members/honey-cake') },
  { name: 'web-page-text', prepare: importPath('blog/oat-flapjacks') },
  { name: 'web-duplicate', prepare: importTwice },
  { name: 'review-web', prepare: openReview },
  { name: 'web-no-recipe', prepare: importPath('blog/caring-for-cast-iron') },
  {
    name: 'web-large-text',
    query: 'network=offline&textScale=2',
    prepare: page => importLink(page, 'http://example.com/tart'),
  },
  { name: 'paste-text', prepare: page => openAddOption(page, 'Paste recipe text') },
  { name: 'paste-text-no-recipe', query: 'share=See you at eight, and bring the good bread' },
]

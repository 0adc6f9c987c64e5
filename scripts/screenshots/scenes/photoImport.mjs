import {
  addSamplePage,
  chooseSamples,
  openAddOption,
  reviewSample,
  waitForRecognition,
} from '../../support/importActions.mjs'
import { pressButton } from '../../support/previewActions.mjs'

const NOTE_LINES = ['Dear Sam, we arrived late on the night train and found the old town quiet and very beautiful.']
const createRecipeLines = (title, lines) => [title, 'Serves 4', 'Ingredients', ...lines, 'Method', 'Mix and bake.']
const SOUP_LINES = createRecipeLines('Carrot and coriander soup', ['600 g carrots', '2 onions', '30 g butter'])
const CAKE_LINES = createRecipeLines('Pear and almond cake', ['175 g butter', '11/2 tsp baking powder', '3 pears'])
const BATCH = ['Single column', 'Two columns', 'Second page', 'Sideways', 'Blank']

/** Makes recognition answer with each of `replies` in turn and then never, so that a scene shows a fixed state. */
function stubRecognition(page, replies) {
  return page.evaluate(lineLists => {
    window.previewServices.textRecognizer.recognize = async () =>
      lineLists.length > 0 ? { lines: lineLists.shift() } : new Promise(() => {})
  }, replies)
}

// A page without text is recognized in all four rotations.
const BLANK_REPLIES = [[], [], [], []]
const padLines = lines => [...lines, 'Leave to cool a little before serving with plenty of good bread.']
const READY_REPLIES = [padLines(SOUP_LINES), padLines(CAKE_LINES)]

async function openBusyQueue(page) {
  await stubRecognition(page, [...READY_REPLIES, ...BLANK_REPLIES])
  await chooseSamples(page, BATCH)
  await page.getByText('Reading photo 4 of 5').last().waitFor()
}

async function openFinishedQueue(page) {
  await stubRecognition(page, [...READY_REPLIES, NOTE_LINES])
  await chooseSamples(page, BATCH.slice(0, 3))
  await page.getByText('Found text, but no recipe').waitFor()
}

async function saveFirstDraft(page) {
  await openFinishedQueue(page)
  await pressButton(page, 'Review 2 recipes')
  await pressButton(page, 'Save recipe')
  await page.getByText('Review next').waitFor()
}

async function reviewTwoRecipePage(page) {
  await stubRecognition(page, [[...padLines(CAKE_LINES), ...SOUP_LINES], padLines([])])
  await reviewSample(page, 'Single column')
}

async function openSourcePages(page) {
  await reviewTwoRecipePage(page)
  await addSamplePage(page, 'Second page')
  await page.getByText('Read from 2 photos').click()
}

const runSteps =
  (...steps) =>
  async page => {
    for (const step of steps) await (typeof step === 'string' ? pressButton(page, step) : step(page))
  }

const openCamera = page => openAddOption(page, 'Photo')

export const scenes = [
  { name: 'add-sheet', prepare: runSteps('Add a recipe') },
  { name: 'queue-reading', prepare: openBusyQueue },
  { name: 'queue-saved', prepare: runSteps(saveFirstDraft, 'Back') },
  { name: 'queue-discard', prepare: runSteps(openFinishedQueue, 'Edit', 'Discard Pear and almond cake') },
  {
    name: 'queue-empty',
    prepare: runSteps(page => stubRecognition(page, BLANK_REPLIES), openCamera, 'Blank', 'Discard Photo 1'),
  },
  { name: 'queue-camera-denied', query: 'camera=denied', prepare: openCamera },
  { name: 'queue-banner', prepare: runSteps(openFinishedQueue, 'Back') },
  { name: 'queue-next-draft', prepare: saveFirstDraft },
  { name: 'review-photo', prepare: page => reviewSample(page, 'Single column') },
  {
    name: 'review-reading-again',
    prepare: runSteps(reviewTwoRecipePage, page => stubRecognition(page, []), 'Read again'),
  },
  { name: 'source-pages', prepare: openSourcePages },
  {
    name: 'source-pages-zoomed',
    prepare: runSteps(openSourcePages, page => page.getByAltText('Photo of page 1').dblclick({ delay: 40 })),
  },
  { name: 'add-sheet-large-text', query: 'textScale=2', prepare: runSteps('Add a recipe') },
  { name: 'queue-large-text', query: 'textScale=2', prepare: openBusyQueue },
  { name: 'queue-banner-large-text', query: 'textScale=2', prepare: runSteps(openBusyQueue, 'Back') },
  {
    name: 'review-photo-large-text',
    query: 'textScale=2',
    async prepare(page) {
      await reviewTwoRecipePage(page)
      await stubRecognition(page, BLANK_REPLIES)
      await addSamplePage(page, 'Blank')
      await waitForRecognition(page.getByText('No text found in this photo'))
    },
  },
]

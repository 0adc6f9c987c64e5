import { screen } from '@testing-library/react-native'

import { importPhotos, openQueue, queuePick } from '../support/importDriver'
import { BLANK_PHOTO, pauseRecognition, SOUP_PHOTO, STEW_PHOTO } from '../support/importFixtures'
import { advanceTime, matchPrefix, renderApp } from '../support/renderApp'
import { getHeading, getHomeTab } from '../support/screenQueries'

const MIXED_BATCH = [SOUP_PHOTO, BLANK_PHOTO, STEW_PHOTO]

const getReadyRows = () => screen.queryAllByRole('button', { name: /, Ready · / })

async function openPausedQueue(photos) {
  const app = await renderApp()
  const resumeRecognition = pauseRecognition(app.services)
  await importPhotos(app, photos)
  return { app, resumeRecognition }
}

test('fails a blank photo after one attempt and readies the others (acceptance check 6)', async () => {
  const app = await openQueue(MIXED_BATCH)

  expect(screen.getByText('No text found in this photo')).toBeOnTheScreen()
  const { imports } = await app.openStoredLibrary()
  expect(imports.queuedJobs).toMatchObject([
    { state: 'ready', attempts: 1 },
    { state: 'failed', attempts: 1 },
    { state: 'ready', attempts: 1 },
  ])
})

test('reads no photo again when the queue is left and reopened', async () => {
  const app = await openQueue(MIXED_BATCH)
  const expectedUris = [...app.services.textRecognizer.recognizedUris]

  for (let visitCount = 0; visitCount < 2; visitCount += 1) {
    await app.pressBack()
    await app.press(matchPrefix('2 recipes to review'))
  }

  expect(getReadyRows()).toHaveLength(2)
  expect(app.services.textRecognizer.recognizedUris).toEqual(expectedUris)
})

test('shows which photo is being read and which are waiting', async () => {
  await openPausedQueue(MIXED_BATCH)

  expect(screen.getByText('Reading photo 1 of 3')).toBeOnTheScreen()
  expect(screen.getAllByText('Reading…')).toHaveLength(1)
  expect(screen.getAllByText('Waiting')).toHaveLength(2)
})

test('carries on while the user is on Home', async () => {
  const { app, resumeRecognition } = await openPausedQueue([SOUP_PHOTO, STEW_PHOTO])
  await app.pressBack()

  resumeRecognition()
  await advanceTime(0)

  expect(screen.getByRole('button', { name: '2 recipes to review, Leek soup, Bean stew' })).toBeOnTheScreen()
})

test('does not open Review for a single photo that the user has left', async () => {
  const { app, resumeRecognition } = await openPausedQueue([SOUP_PHOTO])
  await app.pressBack()

  resumeRecognition()
  await advanceTime(0)

  expect(getHomeTab()).toBeSelected()
})

test('reads a failed photo again on Retry', async () => {
  const app = await openQueue(MIXED_BATCH)
  app.services.textRecognizer.recognize = async () => SOUP_PHOTO

  await app.press('Retry Photo 2')

  expect(getReadyRows()).toHaveLength(3)
})

test('removes a failed photo on Discard', async () => {
  const app = await openQueue(MIXED_BATCH)

  await app.press('Discard Photo 2')

  expect(screen.queryByText('Photo 2')).not.toBeOnTheScreen()
})

test("adds the next recipe from the queue's camera button", async () => {
  const app = await openQueue([SOUP_PHOTO, BLANK_PHOTO])
  queuePick(app, [STEW_PHOTO])

  await app.press('Photograph another recipe')

  expect(getReadyRows()).toHaveLength(2)
})

test('opens Review for the ready row that is pressed', async () => {
  const app = await openQueue(MIXED_BATCH)

  await app.press('Bean stew, Ready · 3 ingredients, 2 steps')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bean stew')
})

test('keeps ready drafts across a restart', async () => {
  const app = await openQueue(MIXED_BATCH)

  await app.restart()

  expect(screen.getByRole('button', { name: "2 recipes to review, 1 photo couldn't be read" })).toBeOnTheScreen()
})

describe('saving within a batch', () => {
  async function saveFirstDraft() {
    const app = await openQueue([SOUP_PHOTO, STEW_PHOTO])
    await app.press('Review 2 recipes')
    await app.press('Save recipe')
    return app
  }

  test('offers the next draft', async () => {
    const app = await saveFirstDraft()

    await app.press('Review next, Bean stew')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bean stew')
  })

  test('offers nothing after the last draft', async () => {
    const app = await saveFirstDraft()
    await app.press('Review next, Bean stew')

    await app.press('Save recipe')

    expect(getHeading('Bean stew')).toBeOnTheScreen()
    expect(screen.queryByText('Review next')).not.toBeOnTheScreen()
  })

  test('shows the saved recipe in the queue', async () => {
    const app = await saveFirstDraft()

    await app.pressBack()

    expect(screen.getByRole('button', { name: 'Leek soup, Saved' })).toBeOnTheScreen()
  })
})

test('removes a ready draft after confirmation', async () => {
  const app = await openQueue([SOUP_PHOTO, STEW_PHOTO])
  await app.press('Edit')
  await app.press('Discard Leek soup')

  await app.press('Discard')

  expect(screen.queryByText('Leek soup')).not.toBeOnTheScreen()
})

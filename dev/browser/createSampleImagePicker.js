import { createElement } from './createElement'
import { chooseFiles, fetchBytes } from './fileTransfer'

const SAMPLE_PAGES = [
  { label: 'Single column', name: 'singleColumn.jpg' },
  { label: 'Two columns', name: 'twoColumns.jpg' },
  { label: 'Second page', name: 'secondPage.jpg' },
  { label: 'Sideways', name: 'sideways.jpg' },
  { label: 'Blank', name: 'blank.jpg' },
]

const getSampleUrl = name => `/samples/${name}`

function readSamples(names) {
  return Promise.all(names.map(async name => ({ name, bytes: await fetchBytes(getSampleUrl(name)) })))
}

/** Resolves with a { name, bytes } for each image chosen. Unless `isMultiple`, the first tap closes the chooser. */
function showChooser(isMultiple) {
  const { promise, resolve } = Promise.withResolvers()
  const selectedNames = new Set()

  const confirmSelection = () => resolve(readSamples([...selectedNames]))
  const cancelSelection = () => resolve([])
  const chooseOwnFiles = () => resolve(chooseFiles({ accept: 'image/*', multiple: isMultiple }))

  function toggleSample(name, button) {
    if (!selectedNames.delete(name)) selectedNames.add(name)
    button.ariaPressed = selectedNames.has(name)
    doneButton.disabled = selectedNames.size === 0
    if (!isMultiple) confirmSelection()
  }

  const sampleButtons = SAMPLE_PAGES.map(({ label, name }) =>
    createElement('button', { onclick: event => toggleSample(name, event.currentTarget) }, [
      createElement('img', { src: getSampleUrl(name), alt: '' }),
      label,
    ]),
  )
  const doneButton = createElement('button', { disabled: true, hidden: !isMultiple, onclick: confirmSelection }, [
    'Done',
  ])
  const dialog = createElement(
    'dialog',
    { className: 'chooser', ariaLabel: 'Sample pages', onclose: cancelSelection },
    [
      createElement('h3', { tabIndex: -1, autofocus: true }, ['Sample pages']),
      createElement('div', { className: 'samples' }, sampleButtons),
      createElement('footer', {}, [
        createElement('button', { onclick: cancelSelection }, ['Cancel']),
        createElement('button', { onclick: chooseOwnFiles }, ['Choose a file…']),
        doneButton,
      ]),
    ],
  )

  document.body.append(dialog)
  dialog.showModal()
  return promise.finally(() => dialog.remove())
}

/** Returns an imagePicker whose camera and gallery both offer the sample pages and the computer's own files. */
export function createSampleImagePicker(fileStorage, { isCameraDenied }) {
  async function pickPhotos(maxCount) {
    const files = await showChooser(maxCount > 1)
    const uris = files.slice(0, maxCount).map(({ name, bytes }) => fileStorage.addTemporaryFile(name, bytes))
    return { status: uris.length > 0 ? 'picked' : 'cancelled', uris }
  }

  return {
    takePhoto: async () => (isCameraDenied ? { status: 'denied', uris: [] } : pickPhotos(1)),
    pickPhotos,
    getPendingPhotos: async () => [],
  }
}

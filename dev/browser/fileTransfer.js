import { createElement } from './createElement'

export async function readBytes(blobOrResponse) {
  return new Uint8Array(await blobOrResponse.arrayBuffer())
}

/** Returns the bytes of a file that the preview's own server holds. */
export async function fetchBytes(url) {
  return readBytes(await fetch(url))
}

/** Opens the browser's file chooser. Resolves with a { name, bytes } for each file, and with none on cancel. */
export async function chooseFiles({ accept = '', multiple = false } = {}) {
  const input = createElement('input', { type: 'file', accept, multiple })
  await new Promise(resolve => {
    input.onchange = resolve
    input.oncancel = resolve
    input.click()
  })
  return Promise.all([...input.files].map(async file => ({ name: file.name, bytes: await readBytes(file) })))
}

export function downloadFile({ name, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  createElement('a', { href, download: name }).click()
}

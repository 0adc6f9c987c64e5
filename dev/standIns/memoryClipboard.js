/** Returns a clipboard whose contents are its `text` property. */
export function createMemoryClipboard(text = '') {
  const clipboard = {
    text,
    readText: async () => clipboard.text,
    readLinkCandidate: async () => clipboard.text,
  }
  return clipboard
}

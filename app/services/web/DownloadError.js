/**
 * A failed download. `code` is 'invalid-url', 'offline' (a network error or the timeout), 'refused', 'not-found',
 * 'server-error', 'too-large', 'not-html' or 'cancelled'.
 */
export class DownloadError extends Error {
  constructor(code, message, options) {
    super(message, options)
    this.name = 'DownloadError'
    this.code = code
  }
}

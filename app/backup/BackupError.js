/** A reason to stop an export or import. `code` selects the user's message, and `recipeTitle` can be part of it. */
export class BackupError extends Error {
  name = 'BackupError'

  constructor(code, message, { recipeTitle, cause } = {}) {
    super(message, { cause })
    this.code = code
    this.recipeTitle = recipeTitle
  }
}

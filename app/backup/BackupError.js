/**
 * A reason to stop an export or import. `code` selects the user's message. `location` says where a backup is damaged:
 * `sectionName` is the key of a top-level member, and `recipeTitle` names a recipe.
 */
export class BackupError extends Error {
  name = 'BackupError'

  constructor(code, message, { location, cause } = {}) {
    super(message, { cause })
    this.code = code
    this.location = location
  }
}

export const DEFAULT_SERVINGS = 4

/** Returns an unsaved recipe for a parser's `draft`. `fields` supplies at least `categoryId` and `source`. */
export function createRecipeFromDraft(draft, fields) {
  const { title, description, servings, prepMin, cookMin, restMin, nutrition, ingredients, steps } = draft
  return {
    title,
    description,
    servings: servings ?? DEFAULT_SERVINGS,
    prepMin,
    cookMin,
    restMin,
    nutrition,
    ingredients,
    steps,
    imageUri: null,
    sourceUrl: null,
    sourceImageUris: [],
    isFavorite: false,
    userNotes: null,
    ...fields,
  }
}

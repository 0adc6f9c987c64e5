import { createRecipeFromDraft } from '../../app/domain/createRecipeFromDraft'
import { createDraft } from '../../app/parsing/createDraft'
import { parseIngredientList } from '../../app/parsing/text/parseIngredientList'

/** Saves a recipe whose `ingredients` and `steps` are lines of text, and returns its id. `fields` are recipe fields. */
export function saveWrittenRecipe(store, { title, categoryName, ingredients = [], steps = [], nutrition, ...fields }) {
  const draft = createDraft({ title, categoryName, nutrition })
  return store.recipes.save(
    createRecipeFromDraft(draft, {
      source: 'manual',
      categoryId: store.categories.getDefault(draft.categoryName).id,
      ingredients: parseIngredientList(ingredients).map(row => ({ ...row, confirmed: true })),
      steps: steps.map(text => ({ text })),
      ...fields,
    }),
  )
}

export function IngredientListScreen() {
  return null
}

export function IngredientScreen() {
  return null
}

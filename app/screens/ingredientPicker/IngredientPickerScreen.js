export function IngredientPickerScreen() {
  return null
}

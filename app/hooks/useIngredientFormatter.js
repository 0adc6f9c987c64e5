import { useStore } from '../context/StoreContext'
import { getConversionOptions } from '../domain/quantities/conversionOptions'
import { formatIngredient } from '../domain/quantities/formatIngredient'

/** Returns `row => { amount, name, note, text }` at `scale` and in the Units setting. Call it in an observer. */
export function useIngredientFormatter(scale) {
  const { ingredients, settings } = useStore()
  const { byId } = ingredients
  const { unitSystem } = settings.values
  return row => formatIngredient(row, { scale, ...getConversionOptions(byId.get(row.ingredientId), unitSystem) })
}

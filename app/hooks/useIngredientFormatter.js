import { useStore } from '../context/StoreContext'
import { formatIngredient } from '../domain/quantities/formatIngredient'

/** Returns `row => { amount, name, note, text }` at `scale` and in the Units setting. Call it in an observer. */
export function useIngredientFormatter(scale) {
  const { ingredients, settings } = useStore()
  const { byId } = ingredients
  const { unitSystem } = settings.values
  return row => formatIngredient(row, { scale, unitSystem, gramsPerCup: byId.get(row.ingredientId)?.gramsPerCup })
}

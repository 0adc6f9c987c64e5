import { deleteShoppingItems, updateShoppingItemsChecked, upsertShoppingItems } from '../../database/shoppingRepository'
import { mergeItems } from '../../domain/shopping/mergeItems'

function findChanges(previousItems, items) {
  const previousItemSet = new Set(previousItems)
  const itemIds = new Set(items.map(item => item.id))
  return {
    changedItems: items.filter(item => !previousItemSet.has(item)),
    deletedIds: previousItems.map(item => item.id).filter(itemId => !itemIds.has(itemId)),
  }
}

/** The committed shopping items, as immutable objects ordered by position. */
export class ShoppingItems {
  all = []
  #database
  #catalogue

  constructor({ database, catalogue }) {
    this.#database = database
    this.#catalogue = catalogue
  }

  setItems(items) {
    // A backup can hold an item that has only an ingredient.
    const getIngredientName = item => this.#catalogue.getIngredient(item.ingredientId)?.displayName.toLowerCase()
    this.all = items.map(item => ({ ...item, customName: item.customName ?? getIngredientName(item) ?? '' }))
  }

  /** Stores the merged result of `getItems(items, connection)`, which can be asynchronous, in one transaction. */
  async change(getItems, onCommit) {
    await this.#database.runInTransaction(
      async connection => {
        const items = mergeItems(await getItems(this.all, connection), this.#catalogue)
        const { changedItems, deletedIds } = findChanges(this.all, items)
        await deleteShoppingItems(connection, deletedIds)
        await upsertShoppingItems(connection, changedItems)
        return items
      },
      items => {
        this.all = items
        onCommit?.()
      },
    )
  }

  /** Merges the unchecked twins, and writes nothing when there are none. */
  async mergeTwins() {
    if (mergeItems(this.all, this.#catalogue).length < this.all.length) await this.change(items => items)
  }

  /** Stores the state in one statement. It merges nothing, so that the rows can stay where they are. */
  setChecked(itemIds, checked) {
    return this.#database.run(async connection => {
      await updateShoppingItemsChecked(connection, itemIds, checked)
      this.all = this.all.map(item => (itemIds.includes(item.id) ? { ...item, checked } : item))
    })
  }

  /** Follows `deleteRecipe`, which has already changed the stored items. */
  removeSource(recipeId) {
    this.all = this.all.map(item =>
      item.sourceRecipeIds.includes(recipeId)
        ? { ...item, sourceRecipeIds: item.sourceRecipeIds.filter(sourceId => sourceId !== recipeId) }
        : item,
    )
  }
}

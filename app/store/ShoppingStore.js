import { upsertIngredients } from '../database/ingredientRepository'
import { inflectItemName } from '../domain/shopping/itemNames'
import { collectSourceRecipeIds, getProductKey } from '../domain/shopping/mergeItems'
import { Checklist } from './shopping/Checklist'
import { getRecipeRowFields } from './shopping/itemFields'
import { linkTypedItems } from './shopping/linkTypedItems'
import { ShoppingItems } from './shopping/ShoppingItems'

/** The commands that change the shopping list. `checklist` holds its rows and checks them off. */
export class ShoppingStore {
  #dependencies

  constructor({ database, services, ingredients, recipes, settings }) {
    const catalogue = {
      getIngredient: ingredientId => ingredients.getById(ingredientId),
      matchIngredient: (name, note, unit) => ingredients.matchIngredient(name, note, unit),
    }
    const items = new ShoppingItems({ database, catalogue })
    this.#dependencies = { services, ingredients, recipes, catalogue, items }
    this.checklist = new Checklist({ items, ingredients, settings })

    recipes.addChangeListener(({ type, recipeId }) => {
      if (type !== 'deleted') return
      items.removeSource(recipeId)
      this.checklist.refresh()
    })
  }

  get uncheckedCount() {
    return this.checklist.uncheckedCount
  }

  setItems(items) {
    this.#dependencies.items.setItems(items)
    this.checklist.refresh()
  }

  dispose() {
    this.checklist.dispose()
  }

  hasRecipe(recipeId) {
    return this.checklist.snapshot.some(item => item.sourceRecipeIds.includes(recipeId))
  }

  /** Adds `rows`, which are ingredient rows of `recipe`, scaled to `servings`. */
  async addRecipeRows(recipe, rows, servings) {
    const { catalogue } = this.#dependencies
    const fieldsList = rows.map(row => getRecipeRowFields(row, servings / recipe.servings, catalogue))
    await this.#addItems(fieldsList, [recipe.id])
  }

  /** Adds the `fieldsList` of `parseTypedItems`, and returns the rows that now hold those items. */
  async addTypedItems(fieldsList) {
    await this.#addItems(fieldsList, [])
    const productKeys = fieldsList.map(getProductKey)
    return this.checklist.rows.filter(row => !row.checked && productKeys.includes(row.productKey))
  }

  /** Replaces the items of `row` with one of `amount`. */
  setAmount(row, amount) {
    const ingredient = this.#dependencies.catalogue.getIngredient(row.ingredientId)
    return this.#change(items => {
      const sourceRecipeIds = collectSourceRecipeIds(items.filter(item => row.itemIds.includes(item.id)))
      const customName = inflectItemName(row.name, row.amount, amount, ingredient)
      return items
        .filter(item => item.id === row.id || !row.itemIds.includes(item.id))
        .map(item => (item.id === row.id ? { ...item, ...amount, customName, sourceRecipeIds } : item))
    })
  }

  /** Stores the category on the row's ingredient. An unknown name becomes an ingredient, so that it is remembered. */
  async setCategory(row, shoppingCategory) {
    const { ingredients } = this.#dependencies
    if (row.ingredientId) return ingredients.update(row.ingredientId, { shoppingCategory })

    let createdIngredients
    await this.#dependencies.items.change(
      async (items, connection) => {
        const resolver = ingredients.createResolver()
        const { id } = resolver.resolveIngredient({ name: row.name })
        // Start-up deletes an unused ingredient unless it is edited.
        const edits = { shoppingCategory, isUserEdited: true }
        createdIngredients = resolver.getCreatedIngredients().map(created => ({ ...created, ...edits }))
        await upsertIngredients(connection, createdIngredients)

        const changes = { shoppingCategory, ingredientId: createdIngredients.length > 0 ? id : null }
        return items.map(item => (getProductKey(item) === row.productKey ? { ...item, ...changes } : item))
      },
      () => ingredients.cacheIngredients(createdIngredients),
    )
    this.checklist.refresh()
  }

  /** Removes `rows` and returns the function that undoes it, which has no effect a second time. */
  async removeRows(rows) {
    const itemIds = new Set(rows.flatMap(row => row.itemIds))
    let removedItems
    await this.#change(items => {
      removedItems = items.filter(item => itemIds.has(item.id))
      return items.filter(item => !itemIds.has(item.id))
    })
    return () => this.#restoreItems(removedItems.splice(0))
  }

  /** Adds `removedItems` back at their positions. Later changes stay, and an amount added since is summed. */
  #restoreItems(removedItems) {
    return this.#change(items => {
      const itemIds = new Set(items.map(item => item.id))
      const restoredItems = removedItems.filter(item => !itemIds.has(item.id)).map(item => this.#repairReferences(item))
      return [...restoredItems, ...items]
    })
  }

  #addItems(fieldsList, sourceRecipeIds) {
    const { createId } = this.#dependencies.services
    return this.#change(items => {
      const firstPosition = (items.at(-1)?.position ?? -1) + 1
      const newItems = fieldsList.map((fields, index) => ({
        ...fields,
        id: createId(),
        sourceRecipeIds,
        checked: false,
        position: firstPosition + index,
      }))
      return [...items, ...newItems.map(item => this.#repairReferences(item))]
    })
  }

  async #change(getItems) {
    const { catalogue, items } = this.#dependencies
    await items.change(storedItems => linkTypedItems(getItems(storedItems), catalogue))
    this.checklist.refresh()
  }

  /** While an item was not stored, its recipes can have been deleted and its ingredient merged into another. */
  #repairReferences(item) {
    const { catalogue, recipes } = this.#dependencies
    const isIngredientMissing = item.ingredientId !== null && !catalogue.getIngredient(item.ingredientId)
    return {
      ...item,
      ingredientId: isIngredientMissing ? (catalogue.matchIngredient(item.customName)?.id ?? null) : item.ingredientId,
      sourceRecipeIds: item.sourceRecipeIds.filter(recipeId => recipes.getSummary(recipeId)),
    }
  }
}

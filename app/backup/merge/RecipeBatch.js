import { upsertRecipes } from '../../database/recipeRepository'

const BATCH_SIZE = 100

/** Collects recipes and stores them `BATCH_SIZE` at a time. `writeDependencies` stores what they refer to. */
export class RecipeBatch {
  #connection
  #writeDependencies
  #recipes = []

  constructor(connection, writeDependencies) {
    this.#connection = connection
    this.#writeDependencies = writeDependencies
  }

  async add(recipe) {
    this.#recipes.push(recipe)
    if (this.#recipes.length === BATCH_SIZE) await this.flush()
  }

  async flush() {
    await this.#writeDependencies?.()
    await upsertRecipes(this.#connection, this.#recipes.splice(0))
  }
}

import { runInAction } from 'mobx'

import catalogue from '../data/ingredients.json'
import { Database } from '../database/Database'
import { seedDatabase } from '../database/seedDatabase'
import { selectLibrary } from '../database/selectLibrary'
import { BackupStore } from './BackupStore'
import { CalendarStore } from './CalendarStore'
import { CategoryStore } from './CategoryStore'
import { CookingStore } from './CookingStore'
import { detachInterruptedEditor } from './editor/detachInterruptedEditor'
import { HomeStore } from './HomeStore'
import { ImageStore } from './ImageStore'
import { ImportStore } from './ImportStore'
import { IngredientStore } from './IngredientStore'
import { RecipeStore } from './RecipeStore'
import { SearchStore } from './SearchStore'
import { SettingsStore } from './SettingsStore'
import { ShoppingStore } from './ShoppingStore'
import { TimerStore } from './TimerStore'

/** Creates the stores in dependency order. Each constructor takes the members that it needs from this object. */
export class RootStore {
  constructor(services) {
    this.services = services
  }

  async open() {
    this.database = await Database.open(this.services.openDatabase)
    this.settings = new SettingsStore(this)
    this.calendar = new CalendarStore(this)
    this.categories = new CategoryStore(this)
    this.ingredients = new IngredientStore(this)
    this.images = new ImageStore(this)
    this.recipes = new RecipeStore(this)
    this.home = new HomeStore(this)
    this.search = new SearchStore(this)
    this.shopping = new ShoppingStore(this)
    this.imports = new ImportStore(this)
    this.cooking = new CookingStore(this)
    this.timers = new TimerStore(this)
    this.backup = new BackupStore(this)

    try {
      await this.#load()
    } catch (error) {
      await this.close()
      throw error
    }
  }

  /** Runs `operation(connection)`, which can change any table, in a transaction, and brings memory up to date. */
  changeLibrary = async operation => {
    // The library is read before the commit, so that a failed read cannot leave memory behind the database.
    await this.database.runInTransaction(async connection => {
      await operation(connection)
      return selectLibrary(connection)
    }, this.#setLibrary)
    await this.shopping.checklist.mergeAndRefresh()
  }

  async close() {
    for (const store of [this.images, this.shopping, this.imports, this.timers, this.backup]) store.dispose()
    await this.database.close()
  }

  async #load() {
    const { createId } = this.services
    const ingredients = await this.database.run(connection => seedDatabase(connection, { catalogue, createId }))
    this.#setLibrary(await this.database.run(connection => selectLibrary(connection, ingredients)))
    await this.shopping.checklist.mergeAndRefresh()
    await detachInterruptedEditor(this)
    for (const store of [this.images, this.search, this.cooking, this.timers, this.imports]) await store.load()
  }

  /** One action, so that no screen sees a recipe without its category or ingredients. */
  #setLibrary = library =>
    runInAction(() => {
      this.settings.assignValues(library.settings)
      this.categories.setCategories(library.categories)
      this.ingredients.setIngredients(library.ingredients)
      this.recipes.setSummaries(library.summaries)
      this.shopping.setItems(library.shoppingItems)
    })
}

import { Database } from '../database/Database'
import { BackupStore } from './BackupStore'
import { CalendarStore } from './CalendarStore'
import { CategoryStore } from './CategoryStore'
import { CookingStore } from './CookingStore'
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
      await this.loadLibrary()
      for (const store of [this.images, this.search, this.cooking, this.timers, this.backup, this.imports]) {
        await store.load()
      }
    } catch (error) {
      await this.close()
      throw error
    }
  }

  /** Reads the library into memory, at start-up and after a bulk change such as a backup import. */
  loadLibrary = async () => {
    for (const store of [this.settings, this.categories, this.ingredients, this.recipes, this.shopping]) {
      await store.load()
    }
  }

  async close() {
    for (const store of [this.shopping, this.imports, this.timers, this.backup]) store.dispose()
    await this.database.close()
  }
}

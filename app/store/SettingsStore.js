import { makeObservable, observableShallow, runInAction } from 'mobx'

import { selectSettings, upsertSettings } from '../database/settingRepository'
import { getHemisphere } from '../domain/hemisphere'
import { SHOPPING_CATEGORIES } from '../domain/shoppingCategories'

export class SettingsStore {
  #database

  constructor({ database, services }) {
    this.#database = database
    this.values = {
      unitSystem: 'asWritten',
      hemisphere: getHemisphere(services.device.regionCode),
      appearance: 'system',
      shoppingCategoryOrder: SHOPPING_CATEGORIES,
      interruptedEditor: null,
    }
    makeObservable(this, { values: observableShallow })
  }

  async load() {
    this.#assignValues(await this.#database.run(selectSettings))
  }

  /** Stores `changes`, an object of JSON values by setting name. */
  async update(changes) {
    await this.#database.run(connection => upsertSettings(connection, changes))
    this.#assignValues(changes)
  }

  #assignValues(values) {
    runInAction(() => Object.assign(this.values, values))
  }
}

import { action, makeObservable, observableShallow } from 'mobx'

import { upsertSettings } from '../database/settingRepository'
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
    makeObservable(this, { values: observableShallow, assignValues: action })
  }

  /** Stores `changes`, an object of JSON values by setting name. */
  update(changes) {
    return this.#database.run(async connection => {
      await upsertSettings(connection, changes)
      this.assignValues(changes)
    })
  }

  assignValues(values) {
    Object.assign(this.values, values)
  }
}

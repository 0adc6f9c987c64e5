import { action, makeObservable, observable } from 'mobx'

import { mergeReparsedItems } from '../../domain/mergeReparsedItems'
import { moveItem } from '../../domain/moveItem'

/** The editable, ordered ingredient rows or steps of a form. Changing or moving an item confirms it. */
export class ItemList {
  items
  #removedItems = []

  constructor(items) {
    this.items = items
    makeObservable(this, {
      items: observable,
      insert: action,
      update: action,
      move: action,
      remove: action,
      confirmAll: action,
      mergeParsedItems: action,
    })
  }

  /** Inserts `newItems` after `previousItem`, by default at the end. */
  insert(newItems, previousItem = this.items.at(-1)) {
    this.items.splice(this.items.indexOf(previousItem) + 1, 0, ...newItems.map(item => ({ ...item, confirmed: true })))
  }

  update(item, changes) {
    Object.assign(item, { confirmed: true }, changes)
  }

  move(item, offset) {
    const index = this.items.indexOf(item)
    item.confirmed = true
    this.items.replace(moveItem(this.items, index, index + offset))
  }

  remove(item) {
    this.items.remove(item)
    this.#removedItems.push(item)
  }

  confirmAll() {
    for (const item of this.items) item.confirmed = true
  }

  mergeParsedItems(parsedItems) {
    this.items.replace(mergeReparsedItems({ currentItems: this.items, removedItems: this.#removedItems, parsedItems }))
  }
}

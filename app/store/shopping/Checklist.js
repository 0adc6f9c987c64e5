import { action, compareStructural, computed, makeObservable, observable, observableRef, runInAction } from 'mobx'

import { StorageError } from '../../database/StorageError'
import { completeCategoryOrder } from '../../domain/shopping/categoryOrder'
import { createGroups } from '../../domain/shopping/createGroups'
import { cachedComputed } from '../cachedComputed'

export const REORDER_DELAY_MS = 1200

/**
 * The list as it is shown. A tap changes the row's tick and the database at once, but the rows are built from a
 * snapshot of the items, which is renewed only REORDER_DELAY_MS after the last touch. So no row moves under a finger.
 */
export class Checklist {
  snapshot = []
  #dependencies
  /** `{ checked, isPending }` by row id, for the rows that were tapped since the snapshot. */
  #tapsByRowId = observable.map([], { deep: false })
  #previousRowsById = new Map()
  #timeoutId = null

  constructor({ items, ingredients, settings }) {
    this.#dependencies = { items, ingredients, settings }
    makeObservable(this, {
      snapshot: observableRef,
      categoryOrder: cachedComputed,
      groups: cachedComputed,
      rows: cachedComputed,
      uncheckedCount: computed,
      isEmpty: computed,
      isComplete: computed,
      refresh: action,
    })
  }

  get categoryOrder() {
    return completeCategoryOrder(this.#dependencies.settings.values.shoppingCategoryOrder)
  }

  /** `[{ shoppingCategory, rows }]`. An unchanged row keeps its identity, so that it is not rendered again. */
  get groups() {
    const { ingredients, settings } = this.#dependencies
    const { byId } = ingredients
    const groups = createGroups(this.snapshot, {
      getIngredient: ingredientId => byId.get(ingredientId),
      unitSystem: settings.values.unitSystem,
      categoryOrder: this.categoryOrder,
    })

    const previousRowsById = this.#previousRowsById
    this.#previousRowsById = new Map()
    const reuseRow = newRow => {
      const previousRow = previousRowsById.get(newRow.id)
      const row = compareStructural(previousRow, newRow) ? previousRow : newRow
      this.#previousRowsById.set(row.id, row)
      return row
    }
    return groups.map(group => ({ ...group, rows: group.rows.map(reuseRow) }))
  }

  get rows() {
    return this.groups.flatMap(group => group.rows)
  }

  get uncheckedCount() {
    return this.getUncheckedRows(this.rows).length
  }

  get isEmpty() {
    return this.snapshot.length === 0
  }

  /** Becomes true only after the delay, so that the last tap can still be undone in place. */
  get isComplete() {
    return this.uncheckedCount === 0 && !this.isEmpty && this.rows.every(row => row.checked)
  }

  isChecked(row) {
    return this.#tapsByRowId.get(row.id)?.checked ?? row.checked
  }

  getUncheckedRows(rows) {
    return rows.filter(row => !this.isChecked(row))
  }

  getUncheckedGroups() {
    return this.groups
      .map(group => ({ ...group, rows: this.getUncheckedRows(group.rows) }))
      .filter(group => group.rows.length > 0)
  }

  /** Inverts the tick at once and stores it. A failed write restores the tick and rejects. */
  async toggle(row) {
    const { items } = this.#dependencies
    const tap = { checked: !this.isChecked(row), isPending: true }
    runInAction(() => this.#tapsByRowId.set(row.id, tap))
    this.#scheduleReorder()
    try {
      await items.setChecked(row.itemIds, tap.checked)
    } catch (error) {
      const checked = items.all.find(item => item.id === row.id)?.checked
      if (this.#tapsByRowId.get(row.id) === tap) runInAction(() => this.#tapsByRowId.set(row.id, { checked }))
      throw error
    } finally {
      tap.isPending = false
      // A slow write can outlast the delay.
      if (this.#timeoutId === null) this.#scheduleReorder()
    }
  }

  /** Restarts a running delay. Call it when a finger lands on the list. */
  postponeReorder() {
    if (this.#timeoutId !== null) this.#scheduleReorder()
  }

  /** Shows the committed items. */
  refresh() {
    this.snapshot = this.#dependencies.items.all
    for (const [rowId, tap] of [...this.#tapsByRowId]) if (!tap.isPending) this.#tapsByRowId.delete(rowId)
  }

  /** Merges the unchecked twins and shows the result. After a failed write they stay apart until the next change. */
  async mergeAndRefresh() {
    try {
      await this.#dependencies.items.mergeTwins()
    } catch (error) {
      if (!(error instanceof StorageError)) throw error
    }
    this.refresh()
  }

  dispose() {
    clearTimeout(this.#timeoutId)
  }

  #scheduleReorder() {
    clearTimeout(this.#timeoutId)
    this.#timeoutId = setTimeout(() => {
      this.#timeoutId = null
      this.mergeAndRefresh()
    }, REORDER_DELAY_MS)
  }
}

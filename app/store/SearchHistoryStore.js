import { makeObservable, observableRef, runInAction } from 'mobx'

import { deleteSearchQueries, selectSearchQueries, upsertSearchQuery } from '../database/searchHistoryRepository'
import { toSearchText } from '../domain/search/searchText'

const MAX_QUERY_COUNT = 5

/** The recent searches, most recent first. */
export class SearchHistoryStore {
  queries = []
  #database
  #clock

  constructor({ database, services }) {
    this.#database = database
    this.#clock = services.clock
    makeObservable(this, { queries: observableRef })
  }

  async load() {
    const queries = await this.#database.run(selectSearchQueries)
    runInAction(() => (this.queries = queries))
  }

  /** Stores `query` in place of any other spelling of it. A query without a word is ignored. */
  async add(query) {
    const searchText = toSearchText(query)
    if (searchText === '') return

    await this.#database.runInTransaction(async connection => {
      const storedQueries = await selectSearchQueries(connection)
      const keptQueries = storedQueries
        .filter(other => toSearchText(other) !== searchText)
        .slice(0, MAX_QUERY_COUNT - 1)
      await deleteSearchQueries(
        connection,
        storedQueries.filter(other => !keptQueries.includes(other)),
      )
      await upsertSearchQuery(connection, query.trim(), new Date(this.#clock.getTime()).toISOString())
    })
    await this.load()
  }

  async remove(query) {
    await this.#database.run(connection => deleteSearchQueries(connection, [query]))
    await this.load()
  }
}

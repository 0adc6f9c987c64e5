import { action, computed, makeObservable, observableStruct } from 'mobx'

import { shiftMonth } from '../domain/seasons'

/** The local date. `useCalendarRefresh` keeps it current. */
export class CalendarStore {
  #clock
  #settings

  constructor({ services, settings }) {
    this.#clock = services.clock
    this.#settings = settings
    this.refresh()
    makeObservable(this, { today: observableStruct, seasonMonth: computed, refresh: action })
  }

  /** The month to look for in an ingredient's `seasonMonths`. */
  get seasonMonth() {
    return shiftMonth(this.today.month, this.#settings.values.hemisphere)
  }

  refresh() {
    const date = new Date(this.#clock.getTime())
    this.today = { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() }
  }

  getMillisecondsUntilMidnight() {
    const { year, month, day } = this.today
    return new Date(year, month - 1, day + 1).getTime() - this.#clock.getTime()
  }
}

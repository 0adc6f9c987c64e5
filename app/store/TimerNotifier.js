import { makeObservable, observableRef, runInAction } from 'mobx'

import { formatTimerName } from '../domain/cooking/formatTimer'

/** Mirrors timers to local notifications. No method rejects: a timer must run without its notification. */
export class TimerNotifier {
  permission = { isAllowed: true, isExact: true }
  hasFailed = false
  #notifications
  #recipes

  constructor({ services, recipes }) {
    this.#notifications = services.notifications
    this.#recipes = recipes
    makeObservable(this, { permission: observableRef, hasFailed: observableRef })
  }

  /** Why a timer may not ring on time: 'denied', 'failed', 'inexact' or null. */
  get warning() {
    if (!this.permission.isAllowed) return 'denied'
    if (this.hasFailed) return 'failed'
    return this.permission.isExact ? null : 'inexact'
  }

  requestPermission() {
    return this.#recordFailure(async () => {
      const { isAllowed, isExact } = await this.#notifications.requestPermission()
      runInAction(() => {
        this.permission = { isAllowed, isExact }
        this.hasFailed = false
      })
    })
  }

  schedule(timer) {
    const { id, recipeId, deadline } = timer
    const body = [formatTimerName(timer), this.#recipes.getSummary(recipeId)?.title].filter(Boolean).join('\n')
    return this.#recordFailure(() => this.#notifications.schedule({ id, title: "Time's up", body, deadline }))
  }

  cancel(timerId) {
    return this.#recordFailure(() => this.#notifications.cancel(timerId))
  }

  async #recordFailure(operation) {
    try {
      await operation()
    } catch {
      runInAction(() => (this.hasFailed = true))
    }
  }
}

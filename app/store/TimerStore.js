import { action, computed, computedStruct, makeObservable, observableRef, runInAction } from 'mobx'

import { replaceTimers, selectTimers } from '../database/timerRepository'
import {
  addMinute,
  getTickDelayMs,
  getTimerStatus,
  MINUTE_MS,
  pauseTimer,
  resumeTimer,
  sortByDeadline,
} from '../domain/cooking/timers'
import { TimerNotifier } from './TimerNotifier'

const VIBRATION_DURATION_MS = MINUTE_MS

/**
 * The cooking timers, as immutable objects. A change applies in memory first, so a timer runs even when its method
 * rejects with a StorageError. Only `now` changes while timers count down.
 */
export class TimerStore {
  all = []
  now = 0
  isSaved = true
  silencedTimerIds = []
  #database
  #services
  #tickTimeoutId

  constructor({ database, services, recipes }) {
    this.#database = database
    this.#services = services
    this.notifier = new TimerNotifier({ services, recipes })
    makeObservable(this, {
      all: observableRef,
      now: observableRef,
      isSaved: observableRef,
      silencedTimerIds: observableRef,
      sorted: computed,
      ringing: computedStruct,
      addMinute: action,
      silence: action,
    })
    recipes.addChangeListener(({ type, recipeId }) => type === 'deleted' && this.#detachRecipe(recipeId))
  }

  get sorted() {
    return sortByDeadline(this.all)
  }

  /** The finished timers that the user has not yet acknowledged. */
  get ringing() {
    return this.sorted.filter(
      timer => getTimerStatus(timer, this.now) === 'finished' && !this.silencedTimerIds.includes(timer.id),
    )
  }

  /** 'unsaved', the notifier's warning, or both. */
  get warnings() {
    return [this.notifier.warning, !this.isSaved && 'unsaved'].filter(Boolean)
  }

  async load() {
    this.#setTimers(await this.#database.run(selectTimers))
    // Android drops alarms when an app is force-stopped. Start-up does not wait, because the system can show a prompt.
    if (this.#getRunningTimers().length > 0) this.refreshNotifications()
  }

  dispose() {
    clearTimeout(this.#tickTimeoutId)
  }

  findTimer({ recipeId, stepIndex, label, durationMs }) {
    return this.all.find(
      timer =>
        timer.recipeId === recipeId &&
        timer.stepIndex === stepIndex &&
        timer.label === label &&
        timer.durationMs === durationMs,
    )
  }

  /** Starts a timer for `{ recipeId, stepIndex, label, durationMs }`, unless that timer exists. */
  async start(fields) {
    if (this.findTimer(fields)) return
    const { clock, createId } = this.#services
    const timer = { ...fields, id: createId(), deadline: clock.getTime() + fields.durationMs, pausedRemainingMs: null }
    this.#setTimers([...this.all, timer])
    await Promise.all([this.#save(), this.refreshNotifications()])
  }

  pause(timerId) {
    return this.#update(timerId, pauseTimer)
  }

  resume(timerId) {
    return this.#update(timerId, resumeTimer)
  }

  addMinute(timerId) {
    this.silencedTimerIds = this.silencedTimerIds.filter(id => id !== timerId)
    return this.#update(timerId, addMinute)
  }

  /** Cancels a timer, or dismisses a finished one. */
  async remove(timerId) {
    this.#setTimers(this.all.filter(timer => timer.id !== timerId))
    await Promise.all([this.#save(), this.notifier.cancel(timerId)])
  }

  /** Stops the alert of a ringing timer, which stays listed as finished. */
  silence(timerId) {
    this.silencedTimerIds = [...this.silencedTimerIds, timerId]
  }

  /** Asks for permission, then schedules the timers that are still running once the user has answered. */
  async refreshNotifications() {
    await this.notifier.requestPermission()
    await Promise.all(this.#getRunningTimers().map(timer => this.notifier.schedule(timer)))
  }

  #getRunningTimers() {
    const now = this.#services.clock.getTime()
    return this.all.filter(timer => getTimerStatus(timer, now) === 'running')
  }

  async #update(timerId, changeTimer) {
    const now = this.#services.clock.getTime()
    this.#setTimers(this.all.map(timer => (timer.id === timerId ? changeTimer(timer, now) : timer)))
    const runningTimer = this.#getRunningTimers().find(timer => timer.id === timerId)
    await Promise.all([
      this.#save(),
      runningTimer ? this.notifier.schedule(runningTimer) : this.notifier.cancel(timerId),
    ])
  }

  /** Mirrors the foreign key's ON DELETE SET NULL. */
  #detachRecipe(recipeId) {
    this.#setTimers(this.all.map(timer => (timer.recipeId === recipeId ? { ...timer, recipeId: null } : timer)))
  }

  /** Writes every timer, so that one successful write also repairs earlier failed ones. */
  async #save() {
    let isSaved = false
    try {
      await this.#database.runInTransaction(connection => replaceTimers(connection, this.all))
      isSaved = true
    } finally {
      runInAction(() => (this.isSaved = isSaved))
    }
  }

  #setTimers(timers) {
    const now = this.#services.clock.getTime()
    runInAction(() => {
      this.all = timers
      this.now = now
    })

    clearTimeout(this.#tickTimeoutId)
    const delayMs = getTickDelayMs(timers, now)
    if (delayMs !== null) this.#tickTimeoutId = setTimeout(() => this.#tick(), delayMs)
  }

  #tick() {
    this.#setTimers(this.all)
    const isVibrating = this.ringing.some(timer => this.now - timer.deadline < VIBRATION_DURATION_MS)
    if (isVibrating) this.#services.haptics.playSuccess()
  }
}

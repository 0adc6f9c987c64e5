import { action, makeObservable, observableRef, runInAction } from 'mobx'

import { selectSettings, upsertSettings } from '../database/settingRepository'

const RESUME_WINDOW_MS = 12 * 3_600_000
const MAX_PROGRESS_COUNT = 20
const INITIAL_PROGRESS = { stepIndex: 0, isFinished: false, checkedRowIds: [] }

/**
 * The progress of recently cooked recipes, newest first, as immutable
 * `{ recipeId, servings, stepIndex, isFinished, checkedRowIds, updatedAt }`. Changes stay in memory until `save`.
 */
export class CookingStore {
  progressList = []
  #database
  #clock

  constructor({ database, services }) {
    this.#database = database
    this.#clock = services.clock
    makeObservable(this, { progressList: observableRef, update: action })
  }

  async load() {
    const { cookingProgress = [] } = await this.#database.run(selectSettings)
    runInAction(() => (this.progressList = cookingProgress))
  }

  save() {
    return this.#database.run(connection => upsertSettings(connection, { cookingProgress: this.progressList }))
  }

  getProgress(recipeId) {
    return this.progressList.find(progress => progress.recipeId === recipeId)
  }

  /** Resumes recent, unfinished progress, and otherwise starts from the first step. */
  open(recipeId, servings) {
    const progress = this.getProgress(recipeId)
    const canResume = progress && !progress.isFinished && this.#clock.getTime() - progress.updatedAt < RESUME_WINDOW_MS
    this.update(recipeId, canResume ? { servings } : { ...INITIAL_PROGRESS, servings })
  }

  reset(recipeId) {
    this.update(recipeId, INITIAL_PROGRESS)
  }

  toggleRow(recipeId, rowId) {
    const { checkedRowIds } = this.getProgress(recipeId)
    const otherRowIds = checkedRowIds.filter(checkedRowId => checkedRowId !== rowId)
    this.update(recipeId, { checkedRowIds: checkedRowIds.includes(rowId) ? otherRowIds : [...otherRowIds, rowId] })
  }

  update(recipeId, changes) {
    const previousProgress = this.getProgress(recipeId)
    const progress = {
      ...INITIAL_PROGRESS,
      ...previousProgress,
      ...changes,
      recipeId,
      updatedAt: this.#clock.getTime(),
    }
    const otherProgress = this.progressList.filter(candidate => candidate !== previousProgress)
    this.progressList = [progress, ...otherProgress].slice(0, MAX_PROGRESS_COUNT)
  }
}

import { action, makeObservable, observableRef } from 'mobx'

import { StorageError } from '../../database/StorageError'
import { createLinkMatcher, getTitleFromLink, upgradeToHttps } from '../../domain/importLinks'
import { findLink } from '../../domain/links'
import { parsePageTitle, parseRecipeHtml } from '../../parsing'
import { DownloadError } from '../../services/web/DownloadError'
import { fetchPage } from '../../services/web/fetchPage'
import { downloadPhoto } from './downloadPhoto'

const IDLE = { status: 'idle' }

/**
 * The import of one link at a time, owned by the screen that shows it. `state` is one of:
 * - `{ status: 'idle' }` or `{ status: 'invalid' }`
 * - `{ status: 'loading', stage, url }`, where `stage` is 'page' or 'photo'
 * - `{ status: 'duplicate', recipeId }`
 * - `{ status: 'failed', errorCode, url, title, isUpgraded, pageTextDraft }`
 * - `{ status: 'ready', jobId }`
 */
export class WebImport {
  state = IDLE
  #dependencies
  /** `{ controller, jobId }` of the current attempt. */
  #attempt = null

  constructor({ images, jobs, recipes, services }) {
    this.#dependencies = { images, jobs, recipes, services }
    makeObservable(this, { state: observableRef, setState: action })
  }

  /** Imports the first link in `text`. Rejects only with a StorageError. */
  async start(text, { allowsDuplicate = false } = {}) {
    this.reset()
    const link = findLink(text)
    if (!link) return this.setState({ status: 'invalid' })

    const url = upgradeToHttps(link)
    const findKnownState = pageUrl =>
      this.#findReadyDraft(pageUrl) ?? (allowsDuplicate ? null : this.#findRecipe(pageUrl))
    const knownState = findKnownState(url)
    if (knownState) return this.setState(knownState)

    const attempt = { controller: new AbortController(), jobId: null }
    this.#attempt = attempt
    this.setState({ status: 'loading', stage: 'page', url })
    await this.#runStep(attempt, async () => {
      const { jobs, services } = this.#dependencies
      attempt.jobId = await jobs.add({ kind: 'web', inputUri: url, state: 'processing', attempts: 1 })
      try {
        const page = await fetchPage(url, { fetch: services.fetch, signal: attempt.controller.signal })
        // A short link shows its page only after the redirect.
        return findKnownState(page.url) ?? (await this.#readPage(attempt, page))
      } catch (error) {
        if (error instanceof StorageError) throw error
        const errorCode = error instanceof DownloadError ? error.code : 'no-recipe'
        return this.#failJob(attempt, { errorCode, url, title: getTitleFromLink(url), isUpgraded: url !== link })
      }
    })
  }

  /** Continues a failed import with the recipe that the page's text holds. */
  async acceptPageText() {
    const { pageTextDraft, url } = this.state
    const attempt = this.#attempt
    if (pageTextDraft) await this.#runStep(attempt, () => this.#completeJob(attempt, pageTextDraft, url))
  }

  /** Cancels the request and removes the job, unless it is ready. */
  reset() {
    const attempt = this.#attempt
    this.#attempt = null
    this.setState(IDLE)
    if (!attempt) return
    attempt.controller.abort()
    this.#removeJob(attempt)
  }

  setState(state) {
    this.state = state
  }

  /** Shows the state that `step` returns, unless `attempt` was cancelled in the meantime. */
  async #runStep(attempt, step) {
    let state = IDLE
    try {
      state = await step()
    } finally {
      const isCurrent = attempt === this.#attempt
      const isJobInUse = isCurrent && (state.status === 'failed' || state.jobId === attempt.jobId)
      if (isCurrent && state.status !== 'failed') this.#attempt = null
      if (isCurrent) this.setState(state)
      if (!isJobInUse) await this.#removeJob(attempt)
    }
  }

  #readPage(attempt, { html, url }) {
    const draft = parseRecipeHtml(html, url)
    if (draft && draft.extractionMethod !== 'page-text') return this.#completeJob(attempt, draft, url)

    const title = parsePageTitle(html) ?? getTitleFromLink(url)
    return this.#failJob(attempt, { errorCode: draft ? 'page-text' : 'no-recipe', url, title, pageTextDraft: draft })
  }

  async #completeJob({ controller, jobId }, draft, url) {
    const { images, jobs, services } = this.#dependencies
    const { signal } = controller
    if (!signal.aborted) this.setState({ status: 'loading', stage: draft.imageUrl ? 'photo' : 'page', url })
    const imageUri = draft.imageUrl ? await downloadPhoto(draft.imageUrl, { images, services, signal }) : null
    await jobs.update(jobId, { state: 'ready', error: null, inputUri: url, draft, imageUri })
    return { status: 'ready', jobId }
  }

  async #failJob({ jobId }, failure) {
    await this.#dependencies.jobs.update(jobId, { state: 'failed', error: failure.errorCode })
    return { status: 'failed', ...failure }
  }

  /** It never rejects: the next launch removes what remains. */
  async #removeJob({ jobId }) {
    await this.#dependencies.jobs.remove(job => job.id === jobId).catch(() => {})
  }

  #findReadyDraft(url) {
    const isSamePage = createLinkMatcher(url)
    const job = this.#dependencies.jobs.all.find(({ state, inputUri }) => state === 'ready' && isSamePage(inputUri))
    return job && { status: 'ready', jobId: job.id }
  }

  #findRecipe(url) {
    const isSamePage = createLinkMatcher(url)
    const summary = this.#dependencies.recipes.summaries.find(({ sourceUrl }) => isSamePage(sourceUrl))
    return summary && { status: 'duplicate', recipeId: summary.id }
  }
}

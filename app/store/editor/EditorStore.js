import { computed, makeObservable, observable, runInAction, when } from 'mobx'

import { createRecipeFromDraft } from '../../domain/createRecipeFromDraft'
import { createDraft } from '../../parsing/createDraft'
import { attemptWrite } from '../attemptWrite'
import { createFormState, createIngredientItem, createTextItem } from './formState'
import { RecipeForm } from './RecipeForm'

/**
 * One editor's recipe, from opening to saving. The second argument is the route's parameters: `recipe` for an edit,
 * `importJobId` for a review, `draft` and recipe fields for text without a job, or nothing for manual entry.
 * `formState` restores a form that the system interrupted.
 */
export class EditorStore {
  /** 'editing', 'saving', 'failed' or 'saved' */
  status = 'editing'
  savedRecipeId = null
  isServingsMissing
  isStoringPhoto = false
  #store
  #importJobId
  #baseRecipe
  #initialContent
  #hasUnstoredDraft
  #addedImageNames

  constructor(store, { recipe, importJobId, draft, formState, ...fields }) {
    this.#store = store
    this.#importJobId = importJobId
    const parsedDraft = this.job?.draft ?? draft
    this.#baseRecipe = recipe ?? this.#createRecipe(parsedDraft ?? createDraft({}), fields)
    this.#addedImageNames = [...(fields.sourceImageUris ?? [])]

    this.isEdit = Boolean(recipe)
    this.isReview = Boolean(parsedDraft) && this.#baseRecipe.source !== 'manual'
    this.isServingsMissing = this.isReview && parsedDraft.servings === null
    this.#hasUnstoredDraft = Boolean(formState) || (this.isReview && !this.job)

    this.form = new RecipeForm(formState ?? this.#createFormState(), store.services.createId)
    if (this.isReview) this.form.validate()
    this.#initialContent = JSON.stringify(this.form.getContent())
    makeObservable(this, {
      status: observable,
      isServingsMissing: observable,
      isStoringPhoto: observable,
      hasUnsavedChanges: computed,
    })
  }

  get job() {
    return this.#importJobId ? this.#store.imports.getJob(this.#importJobId) : undefined
  }

  get hasUnsavedChanges() {
    if (this.status === 'saved') return false
    return this.#hasUnstoredDraft || JSON.stringify(this.form.getContent()) !== this.#initialContent
  }

  mergeDraft(draft) {
    runInAction(() => {
      this.isServingsMissing = draft.servings === null
      this.form.mergeParsedRecipe(this.#createRecipe(draft))
    })
  }

  async setPhoto(uri) {
    runInAction(() => (this.isStoringPhoto = true))
    try {
      const imageName = await this.#store.images.storePhoto(uri)
      this.#addedImageNames.push(imageName)
      this.form.setField('imageUri', imageName)
    } finally {
      runInAction(() => (this.isStoringPhoto = false))
    }
  }

  /** Stores the form, which must be valid. A call during or after a successful save does nothing. */
  async save() {
    if (this.status === 'saving' || this.status === 'saved') return
    const content = this.form.getContent()
    runInAction(() => (this.status = 'saving'))
    await when(() => !this.isStoringPhoto)

    const { imports, recipes, services } = this.#store
    const { job } = this
    const recipe = {
      ...this.#baseRecipe,
      ...(job && getJobSource(job)),
      ...content,
      imageUri: this.form.fields.imageUri,
    }
    const isSaved = await attemptWrite(services, async () => {
      this.savedRecipeId = await (job ? imports.saveRecipe(job.id, recipe) : recipes.save(recipe))
    })
    runInAction(() => (this.status = isSaved ? 'saved' : 'failed'))
  }

  /** Deletes the images that were added in this editor and not saved. */
  close() {
    this.#store.images.deleteUnreferenced(this.#addedImageNames)
  }

  #createRecipe(draft, fields) {
    const categoryId = this.#store.categories.getDefault(draft.categoryName).id
    const jobFields = this.job && { ...getJobSource(this.job), imageUri: this.job.imageUri }
    return createRecipeFromDraft(draft, { categoryId, source: 'manual', ...jobFields, ...fields })
  }

  #createFormState() {
    const { createId } = this.#store.services
    const state = createFormState(this.#baseRecipe, createId)
    if (this.isReview) return state

    if (state.ingredients.length === 0) state.ingredients.push(createIngredientItem({ confirmed: true }, createId))
    if (state.steps.length === 0) state.steps.push(createTextItem('step', '', createId()))
    return state
  }
}

const getJobSource = job => ({
  source: job.kind,
  sourceUrl: job.kind === 'web' ? job.inputUri : null,
  sourceImageUris: [...job.pageUris],
})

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
  #imageNames
  #isClosed = false

  constructor(store, { recipe, importJobId, draft, formState, ...fields }) {
    this.#store = store
    this.#importJobId = importJobId
    const parsedDraft = this.job?.draft ?? draft
    this.#baseRecipe = recipe ?? this.#createRecipe(parsedDraft ?? createDraft({}), fields)
    this.#imageNames = [formState?.fields.imageUri, this.#baseRecipe.imageUri, ...(fields.sourceImageUris ?? [])]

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

  /** The job under review. It is undefined once it is discarded, or saved by this or another editor. */
  get job() {
    const job = this.#store.imports.getJob(this.#importJobId)
    return job?.state === 'saved' ? undefined : job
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
      this.#imageNames.push(imageName)
      this.form.setField('imageUri', imageName)
      if (this.#isClosed) this.close()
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

    let isSaved = false
    try {
      isSaved = await attemptWrite(this.#store.services, async () => {
        this.savedRecipeId = await this.#storeRecipe(content)
      })
    } finally {
      runInAction(() => (this.status = isSaved ? 'saved' : 'failed'))
    }
  }

  /** Deletes the images that this editor showed and that nothing refers to any more. */
  close() {
    this.#isClosed = true
    this.#store.images.deleteUnreferenced(this.#imageNames)
  }

  /** Applies `content` to the recipe as it is stored now, since another screen can have changed or deleted it. */
  async #storeRecipe(content) {
    const { images, imports, recipes } = this.#store
    const storedRecipe = this.isEdit ? await recipes.loadRecipe(this.#baseRecipe.id) : null
    const { job } = this
    const baseRecipe = { ...this.#baseRecipe, ...(job && getJobSource(job)) }
    const recipe = {
      ...baseRecipe,
      sourceImageUris: baseRecipe.sourceImageUris.filter(name => images.hasImage(name)),
      ...storedRecipe,
      ...content,
      imageUri: this.#chooseImageName(storedRecipe),
    }
    return job ? imports.saveRecipe(job.id, recipe) : recipes.save(recipe)
  }

  /** The stored photo stays unless this editor removed it, or replaced it with a file that still exists. */
  #chooseImageName(storedRecipe) {
    const { editedFieldNames, fields } = this.form
    const isChosen = !storedRecipe || editedFieldNames.has('imageUri')
    const isUsable = fields.imageUri === null || this.#store.images.hasImage(fields.imageUri)
    return isChosen && isUsable ? fields.imageUri : (storedRecipe?.imageUri ?? null)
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

import { action, computed, makeObservable, observable, toJS } from 'mobx'

import { MAX_PASTED_TEXT_LENGTH } from '../../domain/limits'
import { validateRecipeContent } from '../../domain/recipeSchema'
import { parseIngredientList } from '../../parsing/text/parseIngredientList'
import { parseStepList } from '../../parsing/text/parseStepList'
import { LINE_BREAK_PATTERN } from '../../parsing/text/splitRawLines'
import { isTextTooLong } from '../imports/classifyText'
import {
  createFormState,
  createIngredientItem,
  createIngredientItems,
  createTextItem,
  isBlankItem,
  readRecipeContent,
} from './formState'
import { splitTypedLine } from './ingredientInputs'
import { ItemList } from './ItemList'

/** Returns the key of `errors` for a validation issue: a field name, a list name, or the id of an ingredient row. */
function getErrorKey({ path }, content) {
  const [name, detail] = path
  if (name === 'nutrition') return detail
  return name === 'ingredients' && detail !== undefined ? content.ingredients[detail].id : name
}

/** The state of one editor: manual entry, the review of an import, or an edit. */
export class RecipeForm {
  fields
  ingredients
  steps
  editedFieldNames
  /** `{ message, inputName }` by error key. Editing an input clears its error. */
  errors = new Map()
  /** Holds the id of the expanded item. A set, so that a change notifies only the two items concerned. */
  activeIds = new Set()
  /** The id of the item whose input takes the focus when it mounts. */
  autoFocusId = null
  #createId
  #typedRowIds = new Set()

  constructor({ fields, ingredients, steps, editedFieldNames = [] }, createId) {
    this.fields = fields
    this.ingredients = new ItemList(ingredients)
    this.steps = new ItemList(steps)
    this.editedFieldNames = new Set(editedFieldNames)
    this.#createId = createId
    makeObservable(this, {
      fields: observable,
      editedFieldNames: observable,
      errors: observable,
      activeIds: observable,
      hasUnconfirmedRows: computed,
      setField: action,
      setActiveItem: action,
      addIngredient: action,
      addSection: action,
      addStep: action,
      removeItem: action,
      updateIngredient: action,
      finishIngredient: action,
      updateStep: action,
      mergeParsedRecipe: action,
      validate: action,
    })
  }

  get hasUnconfirmedRows() {
    return this.ingredients.items.some(item => item.kind === 'ingredient' && !item.confirmed)
  }

  /** Returns plain JSON from which the constructor restores this form. */
  getState() {
    return {
      fields: toJS(this.fields),
      ingredients: toJS(this.ingredients.items),
      steps: toJS(this.steps.items),
      editedFieldNames: [...this.editedFieldNames],
    }
  }

  getContent() {
    return readRecipeContent({ fields: this.fields, ingredients: this.ingredients.items, steps: this.steps.items })
  }

  setField(name, value) {
    this.fields[name] = value
    this.editedFieldNames.add(name)
    this.errors.delete(name)
  }

  setActiveItem(item) {
    this.activeIds.replace(item ? [item.id] : [])
  }

  addIngredient(previousItem) {
    this.#insertFocusedItem(this.ingredients, createIngredientItem({}, this.#createId), previousItem)
  }

  addSection() {
    this.#insertFocusedItem(this.ingredients, createTextItem('section', '', this.#createId()))
    this.ingredients.insert([createIngredientItem({}, this.#createId)])
  }

  addStep() {
    this.#insertFocusedItem(this.steps, createTextItem('step', '', this.#createId()))
  }

  removeItem(list, item) {
    list.remove(item)
    for (const errorKey of [item.id, 'ingredients', 'steps']) this.errors.delete(errorKey)
  }

  /** Applies typed `changes` to a row. A name with line breaks is a pasted list, which becomes one row per line. */
  updateIngredient(item, changes) {
    this.errors.delete(item.id)
    this.errors.delete('ingredients')
    if (LINE_BREAK_PATTERN.test(changes.name ?? '')) return this.#pasteIngredients(item, changes.name)

    const isRenamed = ['name', 'note', 'unit'].some(inputName => inputName in changes)
    this.ingredients.update(item, isRenamed ? { ...changes, ingredientId: null } : changes)
    if ('name' in changes || 'quantity' in changes) this.#typedRowIds.add(item.id)
  }

  /** Splits what was typed into a row when the user leaves it. */
  finishIngredient(item) {
    if (this.#typedRowIds.delete(item.id)) Object.assign(item, splitTypedLine(item))
  }

  /** Applies typed `text` to a step. Several lines pasted into an empty step become one step per line. */
  updateStep(item, text) {
    this.errors.delete('ingredients')
    const pastedSteps =
      isBlankItem(item) && LINE_BREAK_PATTERN.test(text) ? parseStepList(text.split(LINE_BREAK_PATTERN)) : []
    const [firstStep = { text }, ...laterSteps] = pastedSteps
    this.steps.update(item, firstStep)
    this.steps.insert(
      laterSteps.map(step => createTextItem('step', step.text, this.#createId())),
      item,
    )
  }

  /** Takes over a new parse of the source, keeping every confirmed row and step and every edited field. */
  mergeParsedRecipe(recipe) {
    const { fields, ingredients, steps } = createFormState(recipe, this.#createId)
    for (const [name, value] of Object.entries(fields)) {
      if (!this.editedFieldNames.has(name)) this.fields[name] = value
    }
    this.ingredients.mergeParsedItems(ingredients)
    this.steps.mergeParsedItems(steps)
    this.validate()
  }

  /** Shows every error on its field and returns whether the form is valid. */
  validate() {
    for (const item of this.ingredients.items) this.finishIngredient(item)
    const content = this.getContent()
    this.errors.replace(
      validateRecipeContent(content).map(issue => [
        getErrorKey(issue, content),
        { message: issue.message, inputName: issue.path.at(-1) },
      ]),
    )
    return this.errors.size === 0
  }

  #insertFocusedItem(list, item, previousItem) {
    list.insert([item], previousItem)
    this.autoFocusId = item.id
    this.setActiveItem(item)
  }

  #pasteIngredients(item, text) {
    if (isTextTooLong(text)) {
      const message = `Paste up to ${MAX_PASTED_TEXT_LENGTH.toLocaleString('en-US')} characters at a time`
      this.errors.set(item.id, { message, inputName: 'name' })
      return
    }

    const lines = text.split(LINE_BREAK_PATTERN)
    if (!isBlankItem(item)) this.updateIngredient(item, { name: lines.shift() })
    const pastedItems = createIngredientItems(parseIngredientList(lines), this.#createId)
    const replacement = isBlankItem(item) && pastedItems.find(({ kind }) => kind === 'ingredient')
    // Taking over the blank row's id keeps the focused input mounted.
    if (replacement) replacement.id = item.id
    this.ingredients.insert(pastedItems, item)
    if (replacement) this.ingredients.remove(item)
  }
}

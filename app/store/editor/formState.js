// Converts between a recipe and the editor's state. The state is plain JSON, with every input's value as text.
import { groupIngredientSections } from '../../domain/ingredientSections'
import { formatQuantityInput } from '../../domain/quantities/formatQuantity'
import { formatUnit } from '../../domain/quantities/units'
import { parseQuantity } from '../../parsing/ingredient/parseQuantity'
import { parseUnit } from '../../parsing/ingredient/parseUnit'

const TEXT_FIELDS = ['description', 'userNotes']
const NUMBER_FIELDS = ['servings', 'prepMin', 'cookMin', 'restMin']
const NUTRITION_FIELDS = ['kcal', 'proteinG', 'carbsG', 'fatG']

// NaN fails validation, which puts the rule's message on the field.
const INVALID_QUANTITY = { quantity: NaN, quantityMax: null }

const mapFields = (names, source, convert) => Object.fromEntries(names.map(name => [name, convert(source[name])]))
const formatField = value => String(value ?? '')
const readOptionalText = text => text.trim() || null
const readSingleLine = text => text.trim().replace(/\s+/g, ' ')

function readNumber(text) {
  const { quantity, quantityMax } = parseQuantity(text) ?? INVALID_QUANTITY
  return quantityMax === null ? quantity : NaN
}

export const createFields = recipe => ({
  ...mapFields(['title', ...TEXT_FIELDS, ...NUMBER_FIELDS], recipe, formatField),
  ...mapFields(NUTRITION_FIELDS, recipe.nutrition, formatField),
  categoryId: recipe.categoryId,
  imageUri: recipe.imageUri,
})

export const createIngredientInputs = ({ quantity = null, quantityMax = null, unit = null, name, note }) => ({
  quantity: formatQuantityInput({ quantity, quantityMax }),
  unit: formatUnit(unit, quantityMax ?? quantity),
  name: name ?? '',
  note: note ?? '',
})

export const createIngredientItem = (row, createId) => ({
  kind: 'ingredient',
  id: row.id ?? createId(),
  ...createIngredientInputs(row),
  ingredientId: row.ingredientId ?? null,
  sourceText: row.sourceText ?? null,
  warningCode: row.warningCode ?? null,
  confirmed: row.confirmed ?? false,
})

/** `kind` is 'section' or 'step'. */
export const createTextItem = (kind, text, id) => ({ kind, id, text, sourceText: text, confirmed: false })

/** Returns ingredient rows as one flat list, with a section item before each group. */
export function createIngredientItems(rows, createId) {
  return groupIngredientSections(rows).flatMap((section, index) => [
    ...(section.title || index > 0 ? [createTextItem('section', section.title ?? '', createId())] : []),
    ...section.rows.map(row => createIngredientItem(row, createId)),
  ])
}

export const createFormState = (recipe, createId) => ({
  fields: createFields(recipe),
  ingredients: createIngredientItems(recipe.ingredients, createId),
  steps: recipe.steps.map(step => createTextItem('step', step.text, step.id ?? createId())),
})

export function isBlankItem(item) {
  const texts = item.kind === 'ingredient' ? [item.quantity, item.unit, item.name, item.note] : [item.text]
  return texts.every(text => text.trim() === '')
}

function readIngredientRows(items) {
  const rows = []
  let sectionTitle = null
  for (const item of items) {
    if (item.kind === 'section') sectionTitle = readOptionalText(item.text)
    if (item.kind === 'section' || isBlankItem(item)) continue

    const { id, ingredientId, sourceText, confirmed } = item
    rows.push({
      ...{ id, ingredientId, sourceText, confirmed, sectionTitle },
      ...(parseQuantity(item.quantity) ?? INVALID_QUANTITY),
      unit: parseUnit(item.unit) ?? readOptionalText(item.unit),
      name: readSingleLine(item.name),
      note: readOptionalText(item.note),
    })
  }
  return rows
}

/** Returns the recipe fields that the state describes, without blank rows and steps. They may be invalid. */
export const readRecipeContent = ({ fields, ingredients, steps }) => ({
  title: readSingleLine(fields.title),
  ...mapFields(TEXT_FIELDS, fields, readOptionalText),
  ...mapFields(NUMBER_FIELDS, fields, readNumber),
  nutrition: mapFields(NUTRITION_FIELDS, fields, readNumber),
  categoryId: fields.categoryId,
  imageUri: fields.imageUri,
  ingredients: readIngredientRows(ingredients),
  steps: steps.filter(step => !isBlankItem(step)).map(({ id, text }) => ({ id, text: text.trim() })),
})

import { z } from 'zod'

import {
  MAX_ACTIVE_MINUTES,
  MAX_INGREDIENT_COUNT,
  MAX_REST_MINUTES,
  MAX_SERVINGS,
  MAX_STEP_COUNT,
  MAX_TITLE_LENGTH,
  MIN_SERVINGS,
} from './limits'

function createIntegerSchema(min, max, noun) {
  const error = `${noun} must be a whole number from ${min} to ${max.toLocaleString('en-US')}`
  return z.int({ error }).min(min, { error }).max(max, { error })
}

const createAmountSchema = error => z.number({ error }).min(0, { error }).nullable()

export const optionalTextSchema = z.string().nullable()
const quantitySchema = createAmountSchema('Enter an amount like 2, 1½ or 2-3')
const nutrientSchema = createAmountSchema('Enter a number, like 12.5')

const ingredientRowSchema = z.object({
  name: z.string().regex(/\S/, 'Name this ingredient'),
  quantity: quantitySchema,
  quantityMax: quantitySchema,
  unit: optionalTextSchema,
  note: optionalTextSchema,
  sectionTitle: optionalTextSchema,
})

/** The rules for what a cook can enter, shared by the editor and by backup import. Messages are shown on the fields. */
export const recipeContentSchema = z.object({
  title: z
    .string()
    .regex(/\S/, 'Give the recipe a title')
    .max(MAX_TITLE_LENGTH, `Shorten the title to ${MAX_TITLE_LENGTH} characters or fewer`),
  description: optionalTextSchema,
  servings: createIntegerSchema(MIN_SERVINGS, MAX_SERVINGS, 'Servings'),
  prepMin: createIntegerSchema(0, MAX_ACTIVE_MINUTES, 'Prep minutes').nullable(),
  cookMin: createIntegerSchema(0, MAX_ACTIVE_MINUTES, 'Cook minutes').nullable(),
  restMin: createIntegerSchema(0, MAX_REST_MINUTES, 'Rest minutes').nullable(),
  ingredients: z
    .array(ingredientRowSchema)
    .max(MAX_INGREDIENT_COUNT, `A recipe can have up to ${MAX_INGREDIENT_COUNT} ingredients`),
  steps: z.array(z.object({ text: z.string() })).max(MAX_STEP_COUNT, `A recipe can have up to ${MAX_STEP_COUNT} steps`),
  nutrition: z.object({ kcal: nutrientSchema, proteinG: nutrientSchema, carbsG: nutrientSchema, fatG: nutrientSchema }),
  userNotes: optionalTextSchema,
})

/** Returns `[{ path, message }]` for every rule that `recipe` breaks. */
export function validateRecipeContent(recipe) {
  const issues = recipeContentSchema.safeParse(recipe).error?.issues ?? []
  const isEmpty = recipe.ingredients.length === 0 && recipe.steps.length === 0
  return isEmpty ? [...issues, { path: ['ingredients'], message: 'Add at least one ingredient or one step' }] : issues
}

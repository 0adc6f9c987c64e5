// docs/backup-format.md describes these schemas. A released version must stay readable.
import { z } from 'zod'

import { MAX_PAGE_COUNT } from '../domain/limits'
import { optionalTextSchema, recipeContentSchema } from '../domain/recipeSchema'
import { SHOPPING_CATEGORIES } from '../domain/shoppingCategories'

export const FORMAT_NAME = 'pipkin-backup'
export const FORMAT_VERSION = 1

const idSchema = z.string().min(1)
// Stored timestamps are sorted as text, so they all need the same form.
const timestampSchema = z.iso.datetime({ offset: true }).transform(text => new Date(text).toISOString())
const shoppingCategorySchema = z.enum(SHOPPING_CATEGORIES)

export const versionSchema = z.int().min(1)

/** The user's preferences. Any other setting is state of one device, and is not exported. */
export const settingsSchema = z.object({
  unitSystem: z.enum(['asWritten', 'metric', 'imperial']),
  hemisphere: z.enum(['northern', 'southern']),
  appearance: z.enum(['system', 'light', 'dark']),
  shoppingCategoryOrder: z
    .array(shoppingCategorySchema)
    .length(SHOPPING_CATEGORIES.length)
    .refine(order => new Set(order).size === order.length),
})

export const categorySchema = z.object({ id: idSchema, name: z.string().regex(/\S/), position: z.int() })

export const ingredientSchema = z.object({
  id: idSchema,
  name: z.string(),
  displayName: z.string(),
  shoppingCategory: shoppingCategorySchema,
  seasonMonths: z.array(z.int().min(1).max(12)),
  aliases: z.array(z.string()),
  parentId: idSchema.nullable(),
  illustrationId: optionalTextSchema,
  gramsPerCup: z.number().positive().nullable(),
  isUserCreated: z.boolean(),
  isUserEdited: z.boolean(),
})

export const shoppingItemSchema = z
  .object({
    id: idSchema,
    ingredientId: idSchema.nullable(),
    customName: optionalTextSchema,
    quantity: z.number().min(0).nullable(),
    unit: optionalTextSchema,
    packageSize: optionalTextSchema,
    sourceRecipeIds: z.array(idSchema),
    checked: z.boolean(),
    shoppingCategory: shoppingCategorySchema,
    position: z.int(),
  })
  .refine(item => item.ingredientId !== null || item.customName !== null)

/** Replaces the element of a list in `recipeContentSchema` with an extended one, and keeps the list's checks. */
function extendElements(listName, shape) {
  const listSchema = recipeContentSchema.shape[listName]
  return z.array(listSchema.element.extend(shape)).check(...listSchema.def.checks)
}

export const recipeSchema = recipeContentSchema.extend({
  id: idSchema,
  categoryId: idSchema,
  imageUri: idSchema.nullable(),
  sourceImageUris: z.array(idSchema).max(MAX_PAGE_COUNT),
  source: z.enum(['photo', 'web', 'manual', 'text', 'archive']),
  sourceUrl: optionalTextSchema,
  isFavorite: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  ingredients: extendElements('ingredients', {
    id: idSchema,
    ingredientId: idSchema,
    sourceText: optionalTextSchema,
    confirmed: z.boolean(),
  }),
  steps: extendElements('steps', { id: idSchema }),
})

/** Base64, or null for an image whose file was missing at export. */
export const imageSchema = z.string().nullable()

// Maps a Paprika or Mela recipe to the same fields. All text is trimmed, and absent text is an empty string.
import { z } from 'zod'

import { removeMarkdown } from '../../parsing/text/markdown'
import { BackupError } from '../BackupError'

// Mela counts seconds from 2001-01-01 UTC.
const MELA_EPOCH_MS = Date.UTC(2001, 0, 1)
const MARKDOWN_LINK_PATTERN = /\[([^[\]]*)\]\((https?:[^()]*)\)/g

const textSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform(value =>
    String(value ?? '')
      .replace(/\r\n?|[\u2028\u2029]/g, '\n')
      .trim(),
  )
// Images are long, so they skip the line break replacement.
const base64Schema = z.string().nullish()
const flagSchema = z.union([z.boolean(), z.number()]).nullish().transform(Boolean)
const createListSchema = elementSchema =>
  z
    .array(elementSchema)
    .nullish()
    .transform(list => (list ?? []).filter(Boolean))
const createTextShape = keys => Object.fromEntries(keys.map(key => [key, textSchema]))

const splitLines = text =>
  text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)

function formatTimestamp(timeMs) {
  const date = new Date(timeMs)
  return date.getUTCFullYear() >= 1970 && date.getUTCFullYear() <= 9999 ? date.toISOString() : null
}

const paprikaSchema = z.object({
  ...createTextShape(['uid', 'name', 'description', 'notes', 'nutritional_info', 'ingredients', 'directions']),
  ...createTextShape(['servings', 'prep_time', 'cook_time', 'total_time', 'rating', 'difficulty']),
  ...createTextShape(['source', 'source_url', 'created']),
  categories: createListSchema(textSchema),
  on_favorites: flagSchema,
  photo_data: base64Schema,
  photos: createListSchema(z.object({ data: base64Schema })),
})

const readPaprikaLines = text => splitLines(text).map(line => ({ text: line, isHeading: /^[^.]{1,60}:$/.test(line) }))

function readPaprikaRecipe(recipe) {
  const photos = recipe.photos.map(photo => photo.data).filter(Boolean)
  return {
    appName: 'paprika',
    sourceId: recipe.uid,
    title: recipe.name,
    description: recipe.description,
    ingredientLines: readPaprikaLines(recipe.ingredients),
    stepLines: readPaprikaLines(recipe.directions),
    notes: recipe.notes,
    nutrition: recipe.nutritional_info,
    servings: recipe.servings,
    times: { prepMin: recipe.prep_time, cookMin: recipe.cook_time, totalMin: recipe.total_time },
    categoryNames: recipe.categories,
    link: recipe.source_url,
    isFavorite: recipe.on_favorites,
    createdAt: formatTimestamp(Date.parse(`${recipe.created.replace(' ', 'T')}Z`)),
    // `photo_data` is only a thumbnail.
    photos: photos.length > 0 ? photos : [recipe.photo_data].filter(Boolean),
    details: {
      Source: recipe.source,
      Rating: Number(recipe.rating) > 0 ? `${recipe.rating} of 5` : '',
      Difficulty: recipe.difficulty,
    },
  }
}

const melaSchema = z.object({
  ...createTextShape(['id', 'title', 'text', 'notes', 'nutrition', 'ingredients', 'instructions']),
  ...createTextShape(['yield', 'prepTime', 'cookTime', 'totalTime', 'link']),
  categories: createListSchema(textSchema),
  favorite: flagSchema,
  wantToCook: flagSchema,
  date: z.number().nullish().catch(null),
  images: createListSchema(base64Schema),
})

/** Removes the markup of one `line`, and keeps the address of a link after its text. */
const readMarkdownLine = line => removeMarkdown(line.replace(MARKDOWN_LINK_PATTERN, '$1 ($2)'))

const readMarkdownText = text => text.split('\n').map(readMarkdownLine).join('\n')

const readMelaLines = text =>
  splitLines(text).map(line => {
    const isHeading = /^#+\s*\D|^#+\s/.test(line)
    return { text: readMarkdownLine(isHeading ? line.replace(/^#+\s*/, '') : line), isHeading }
  })

const readMelaRecipe = recipe => ({
  appName: 'mela',
  sourceId: recipe.id,
  title: recipe.title,
  description: readMarkdownText(recipe.text),
  ingredientLines: readMelaLines(recipe.ingredients),
  stepLines: readMelaLines(recipe.instructions),
  notes: readMarkdownText(recipe.notes),
  nutrition: readMarkdownText(recipe.nutrition),
  servings: recipe.yield,
  times: { prepMin: recipe.prepTime, cookMin: recipe.cookTime, totalMin: recipe.totalTime },
  categoryNames: recipe.categories,
  link: recipe.link,
  isFavorite: recipe.favorite,
  createdAt: recipe.date ? formatTimestamp(MELA_EPOCH_MS + recipe.date * 1000) : null,
  photos: recipe.images,
  details: { 'Want to cook': recipe.wantToCook ? 'yes' : '' },
})

const FORMATS = [
  {
    keys: ['uid', 'name', 'directions', 'ingredients', 'source_url', 'photo_data'],
    schema: paprikaSchema.transform(readPaprikaRecipe),
  },
  {
    keys: ['title', 'instructions', 'ingredients', 'yield', 'wantToCook', 'images'],
    schema: melaSchema.transform(readMelaRecipe),
  },
]
// Any one key can be missing from a recipe, and any one can occur in unrelated JSON.
const MIN_KEY_COUNT = 2

function findFormat(keys) {
  const keyCounts = FORMATS.map(format => format.keys.filter(key => keys.includes(key)).length)
  return FORMATS[keyCounts.indexOf(Math.max(MIN_KEY_COUNT, ...keyCounts))]
}

export const hasRecipeKeys = keys => findFormat(keys) !== undefined

/** Returns the fields of the parsed JSON `value`. `details` is labelled text that a recipe here has no field for. */
export function readForeignRecipe(value) {
  const fields = findFormat(Object.keys(value ?? {}))?.schema.safeParse(value).data
  if (!fields) throw new BackupError('foreign', 'The JSON value is not a Paprika or Mela recipe')
  return fields
}

import { createRecipeFromDraft } from '../../domain/createRecipeFromDraft'
import { MAX_ACTIVE_MINUTES, MAX_REST_MINUTES, MAX_SERVINGS, MAX_TITLE_LENGTH } from '../../domain/limits'
import { resolveLink } from '../../domain/links'
import { createDraft } from '../../parsing/createDraft'
import { parseDuration } from '../../parsing/facts/duration'
import { parseNutrition } from '../../parsing/facts/nutrition'
import { parseServings } from '../../parsing/facts/servings'
import { readIngredientRows, readSteps } from './readRecipeLists'
import { shortenText } from '../shortenText'

const UNTITLED_RECIPE_TITLE = 'Untitled recipe'
const TIME_LABELS = { prepMin: 'Prep time', cookMin: 'Cook time', totalMin: 'Total time' }
// Any other yield, such as "12 muffins" or "4-6", says more than its number.
const PLAIN_SERVINGS_PATTERN = /^(?:(?:serves|servings):? ?)?\d+(?: (?:servings?|people|portions?))?$/i

const countNumbers = text => text.match(/\d+(?:[.,]\d+)?/g)?.length ?? 0

// Each reader returns `{ values, details, isAdjusted }`: the draft's fields, the labelled source text that those do not
// fully express, and whether a value had to change to meet a limit.

function readTitle({ title }) {
  const isAdjusted = shortenText(title, Infinity).length > MAX_TITLE_LENGTH
  return {
    values: { title: shortenText(title, MAX_TITLE_LENGTH) || UNTITLED_RECIPE_TITLE },
    details: isAdjusted ? { 'Full title': title } : {},
    isAdjusted,
  }
}

function readServings({ servings: text }) {
  const servings = parseServings(text)
  const isAdjusted = servings > MAX_SERVINGS
  return {
    values: { servings: isAdjusted ? MAX_SERVINGS : servings },
    details: PLAIN_SERVINGS_PATTERN.test(text) && !isAdjusted ? {} : { Yield: text },
    isAdjusted,
  }
}

/** What exceeds the limit of preparation or cooking time counts as resting time, so that the total stays. */
function readTimes({ times }) {
  const minutes = {}
  const details = {}
  let isAdjusted = false
  for (const [key, text] of Object.entries(times)) {
    minutes[key] = parseDuration(text)
    const isOverLimit = minutes[key] > (key === 'totalMin' ? MAX_REST_MINUTES : MAX_ACTIVE_MINUTES)
    if (minutes[key] === null || isOverLimit) details[TIME_LABELS[key]] = text
    isAdjusted ||= isOverLimit
  }

  const limitActiveTime = value => value && Math.min(value, MAX_ACTIVE_MINUTES)
  const totalMin = Math.max(minutes.totalMin ?? 0, (minutes.prepMin ?? 0) + (minutes.cookMin ?? 0))
  const values = {
    prepMin: limitActiveTime(minutes.prepMin),
    cookMin: limitActiveTime(minutes.cookMin),
    totalMin: Math.min(totalMin, MAX_REST_MINUTES),
  }
  return { values, details, isAdjusted }
}

function readNutrition({ nutrition: text }) {
  const nutrition = parseNutrition(text)
  const valueCount = Object.keys(nutrition).length
  const isComplete = valueCount > 0 && valueCount === countNumbers(text)
  return { values: { nutrition }, details: isComplete ? {} : { Nutrition: text } }
}

function readLists({ ingredientLines, stepLines }) {
  const { rows, omittedTexts } = readIngredientRows(ingredientLines)
  return {
    values: { ingredients: rows, steps: readSteps(stepLines) },
    details: { 'More ingredients': omittedTexts.join('\n') },
    isAdjusted: omittedTexts.length > 0,
  }
}

function formatNotes(notes, details) {
  const detailLines = Object.entries(details)
    .filter(([, text]) => text)
    .map(([label, text]) => `${label}:${text.includes('\n') ? '\n' : ' '}${text}`)
  return [notes, detailLines.join('\n')].filter(Boolean).join('\n\n') || null
}

/** A recipe needs an ingredient or a step. One that is only a link, a note or a photo gets a step that points to it. */
function getPlaceholderStepText({ link, notes, description, photos }) {
  if (link) return `See ${link}`
  if (notes) return 'See the notes.'
  if (description) return 'See the description.'
  return photos.length > 0 ? 'See the photo.' : null
}

/**
 * Converts the `fields` of another app's recipe into `{ recipe, isAdjusted }`, or null when they hold only a title.
 * The recipe meets every rule, without ids or images. Text that fits no field is appended to its notes.
 */
export function convertRecipe(fields, otherCategoryNames) {
  const readings = [readTitle, readServings, readTimes, readNutrition, readLists].map(read => read(fields))
  const draft = createDraft(Object.assign({}, ...readings.map(reading => reading.values)))
  if (draft.ingredients.length === 0 && draft.steps.length === 0) {
    const text = getPlaceholderStepText(fields)
    if (!text) return null
    draft.steps = [{ text }]
  }

  const sourceUrl = resolveLink(fields.link)
  const details = Object.assign({}, ...readings.map(reading => reading.details), fields.details, {
    From: sourceUrl ? '' : fields.link,
    Categories: otherCategoryNames.join(', '),
  })
  const recipe = createRecipeFromDraft(draft, {
    description: fields.description || null,
    source: 'archive',
    sourceUrl,
    isFavorite: fields.isFavorite,
    userNotes: formatNotes(fields.notes, details),
  })
  return { recipe, isAdjusted: readings.some(reading => reading.isAdjusted) }
}

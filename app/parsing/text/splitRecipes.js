import { continuesCapitals, hasRole, startsBlock } from './linePredicates'
import { MAX_HEADING_WORD_COUNT, MIN_HEADING_FONT_SCALE } from './roleEvidence'
import { splitIntoRuns } from './sequences'

// A component of a recipe has a smaller heading than the recipe.
const MIN_FONT_SCALE_RATIO = 0.85

function isHeading(line, previousLine, titleFontScale) {
  if (line.sectionTitle || line.words.length > MAX_HEADING_WORD_COUNT) return false
  // Where titles are capitals of the body size, the name of a dish reads as an ingredient.
  if (line.role === 'ingredient')
    return titleFontScale < MIN_HEADING_FONT_SCALE && line.isAllCapitals && !line.startsWithAmount && startsBlock(line)
  if (line.role !== 'other') return false

  const isLarge = line.fontScale >= Math.max(MIN_HEADING_FONT_SCALE, titleFontScale * MIN_FONT_SCALE_RATIO)
  if (isLarge) return line.breakBefore !== null
  if (previousLine.role === 'ingredient' || continuesCapitals(line, previousLine)) return false
  return line.isRecipeHeading || (line.precedesFacts && (line.isAllCapitals || previousLine.role !== 'other'))
}

// Steps without ingredients can be the method of the list that follows, unless that list has its own.
const endsRecipe = (part, nextPart) =>
  hasRole(part, 'step') && (hasRole(part, 'ingredient') || hasRole(nextPart, 'step'))

function hasIngredientsOnFirstPage(lines) {
  const pageLines = lines.filter(line => line.pageIndex === lines[0].pageIndex)
  return pageLines.some(
    line => line.headerKind === 'ingredients' || (line.role === 'ingredient' && line.startsWithAmount && line.hasFood),
  )
}

/**
 * Splits classified `lines` into recipes. Another recipe starts at a heading that follows steps and leads to its own
 * ingredients. The first can be the end of a recipe from the page before.
 */
export function splitRecipes(lines) {
  const titleFontScale = lines.reduce(
    (maximum, line) => (line.hasFood ? Math.max(maximum, line.fontScale) : maximum),
    1,
  )
  const parts = splitIntoRuns(lines, (line, part) => isHeading(line, part.at(-1), titleFontScale))

  let isAfterMethod = false
  const recipes = splitIntoRuns(parts, (part, previousParts) => {
    isAfterMethod ||= endsRecipe(previousParts.at(-1), part)
    const startsRecipe = isAfterMethod && hasIngredientsOnFirstPage(part)
    if (startsRecipe) isAfterMethod = false
    return startsRecipe
  })
  return recipes.map(recipeParts => recipeParts.flat())
}

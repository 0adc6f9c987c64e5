import { createLazyValue } from '../../domain/createLazyValue'
import { getNameWords, getRowDescriptors } from './ingredientName'
import { EXCLUDED_CATEGORIES_BY_FORM } from './matchingWords'
import { getNameReadings } from './nameReadings'
import { createTerm } from './nameTerm'

// A matcher is rebuilt whenever one ingredient is added or replaced, so the terms of the others are reused.
const termsByIngredient = new WeakMap()

function getIngredientTerms(ingredient) {
  if (!termsByIngredient.has(ingredient)) {
    const names = [ingredient.name, ...(ingredient.aliases ?? [])]
    termsByIngredient.set(ingredient, names.map(getNameWords).map(createTerm))
  }
  return termsByIngredient.get(ingredient)
}

function indexCandidates(ingredients) {
  const candidatesByKey = new Map()
  for (const ingredient of ingredients) {
    for (const term of getIngredientTerms(ingredient)) {
      const candidates = candidatesByKey.get(term.key)
      if (candidates) candidates.push({ ingredient, term })
      else candidatesByKey.set(term.key, [{ ingredient, term }])
    }
  }
  return candidatesByKey
}

/** A candidate is compatible when `descriptors` include all of its own and add no form that its category excludes. */
function isCompatible({ ingredient, term }, descriptors) {
  const isExcluded = descriptor =>
    EXCLUDED_CATEGORIES_BY_FORM.get(descriptor)?.includes(ingredient.shoppingCategory) &&
    !term.descriptors.includes(descriptor)

  return term.descriptors.every(descriptor => descriptors.includes(descriptor)) && !descriptors.some(isExcluded)
}

function findIngredient(candidatesByKey, term, rowDescriptors) {
  const descriptors = [...term.descriptors, ...rowDescriptors]
  let bestIngredient = null
  let bestScore = -1
  for (const candidate of candidatesByKey.get(term.key) ?? []) {
    // The most specific candidate wins. The exact spelling breaks a tie: "pepper" is a spice and "peppers" are not.
    const score = 2 * candidate.term.descriptors.length + (candidate.term.lastWord === term.lastWord ? 1 : 0)
    if (score > bestScore && isCompatible(candidate, descriptors)) {
      bestIngredient = candidate.ingredient
      bestScore = score
    }
  }
  return bestIngredient
}

/**
 * Returns `matchIngredient(name, note, unit)`, which gives the element of `ingredients` that a row denotes, or null.
 * Every word of `name` must be a descriptor or belong to the ingredient's name or alias. `note` and `unit` are
 * optional and supply further descriptors. The elements of `ingredients` must not be mutated afterwards.
 */
export function createIngredientMatcher(ingredients) {
  const getCandidatesByKey = createLazyValue(() => indexCandidates(ingredients))

  return function matchIngredient(name, note, unit) {
    if (!name) return null

    const candidatesByKey = getCandidatesByKey()
    const rowDescriptors = getRowDescriptors(note, unit)
    for (const words of getNameReadings(name)) {
      const ingredient = findIngredient(candidatesByKey, createTerm(words), rowDescriptors)
      if (ingredient) return ingredient
    }
    return null
  }
}

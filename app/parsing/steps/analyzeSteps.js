import { addTemperatureEquivalents } from '../../domain/quantities/temperatures'
import { findMentions } from './findMentions'
import { findTimers } from './findTimers'
import { indexIngredientPhrases } from './ingredientPhrases'
import { listStepAmounts } from './listStepAmounts'
import { resolveMentions } from './resolveMentions'

/** Splits `text` into `[{ text, type }]` at `spans`. The text between spans has the type 'plain'. */
function splitSegments(text, spans) {
  const segments = []
  let offset = 0
  for (const { startIndex, endIndex, type } of spans.sort((first, second) => first.startIndex - second.startIndex)) {
    if (startIndex < offset) continue
    segments.push(
      { text: text.slice(offset, startIndex), type: 'plain' },
      { text: text.slice(startIndex, endIndex), type },
    )
    offset = endIndex
  }
  return [...segments, { text: text.slice(offset), type: 'plain' }].filter(segment => segment.text)
}

function getDistinctTimers(timers) {
  const entries = timers.map(({ durationMs, label }) => [`${durationMs} ${label}`, { durationMs, label }])
  return [...new Map(entries).values()]
}

/**
 * Returns `{ segments, amounts, timers, hasStatedAmount }` for each step of a recipe. A segment's `type` is 'plain',
 * 'ingredient' or 'duration'. `hasStatedAmount` is true when the text gives an ingredient's amount, which is never
 * scaled. `catalogue` is `{ getIngredient(ingredientId), matchIngredient(name) }`.
 */
export function analyzeSteps({ ingredients, steps }, catalogue, unitSystem) {
  const texts = steps.map(step => addTemperatureEquivalents(step.text, unitSystem))
  const candidatesByKey = indexIngredientPhrases(ingredients, catalogue.getIngredient)
  const mentionsByStep = resolveMentions(texts.map(text => findMentions(text, candidatesByKey, catalogue)))
  const amountsByStep = listStepAmounts(mentionsByStep)

  return texts.map((text, stepIndex) => {
    const mentions = mentionsByStep[stepIndex]
    const timers = findTimers(text)
    return {
      segments: splitSegments(text, [
        ...mentions.map(mention => ({ ...mention, type: 'ingredient' })),
        ...timers.map(timer => ({ ...timer, type: 'duration' })),
      ]),
      amounts: amountsByStep[stepIndex],
      timers: getDistinctTimers(timers),
      hasStatedAmount: mentions.some(mention => mention.statedAmount !== null),
    }
  })
}

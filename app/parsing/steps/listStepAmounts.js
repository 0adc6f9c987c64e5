import { getNameWords } from '../ingredient/ingredientName'
import { isListedAmount } from './resolveMentions'
import { STAPLE_NOUNS } from './stepWords'

const DIVIDED_NOTE_PATTERN = /\bdivided\b/i

const isStaple = row => STAPLE_NOUNS.has(getNameWords(row.name).at(-1))

const isPortion = ({ extent, statedAmount, row }) =>
  extent === 'portion' || (statedAmount !== null && !isListedAmount(statedAmount, row))

function usesListedAmount({ row, extent, statedAmount }) {
  if (row === null || row.quantity === null || extent === 'supplement') return false
  const exceedsRow = statedAmount?.unit === row.unit && statedAmount.quantity > (row.quantityMax ?? row.quantity)
  return !exceedsRow
}

/** Returns the rows whose amount can be spread over several steps. */
function findDividedRows(mentionsByStep) {
  const dividedRows = new Set()
  const firstUsesByRow = new Map()
  mentionsByStep.forEach((mentions, stepIndex) => {
    for (const mention of mentions) {
      const { row, isDefinite } = mention
      if (!firstUsesByRow.has(row)) firstUsesByRow.set(row, { stepIndex, isDefinite })

      // "The butter" in both steps is the same butter, but "season with salt" in both is two amounts.
      const firstUse = firstUsesByRow.get(row)
      const isAddedAgain = firstUse.stepIndex < stepIndex && !(isDefinite && firstUse.isDefinite) && isStaple(row)
      if (isPortion(mention) || isAddedAgain || DIVIDED_NOTE_PATTERN.test(row.note ?? '')) dividedRows.add(row)
    }
  })
  return dividedRows
}

/**
 * Returns `[{ row, isTotal }]` for each step: the rows with a quantity that it names beyond doubt. `isTotal` marks an
 * amount that holds for the whole recipe, of which the step may need only a part.
 */
export function listStepAmounts(mentionsByStep) {
  const measuredMentionsByStep = mentionsByStep.map(mentions => mentions.filter(usesListedAmount))
  const dividedRows = findDividedRows(measuredMentionsByStep)

  return measuredMentionsByStep.map(mentions =>
    [...new Set(mentions.map(({ row }) => row))].map(row => {
      const isStatedInFull = mentions.some(
        mention => mention.row === row && mention.statedAmount && !isPortion(mention),
      )
      return { row, isTotal: dividedRows.has(row) && !isStatedInFull }
    }),
  )
}

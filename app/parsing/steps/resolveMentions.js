export const isListedAmount = (amount, row) => amount?.quantity === row.quantity && amount.unit === row.unit

const getOnlyItem = items => (items.length === 1 ? items[0] : null)

const getCertainRows = mentions => mentions.flatMap(({ rows }) => (rows.length === 1 ? rows : []))

/** Returns the row in the one section that holds all the ingredients which the step brings in. */
function findRowBySection({ rows }, { stepRows, usedRows }) {
  const titles = new Set(stepRows.filter(row => !usedRows.has(row)).map(row => row.sectionTitle))
  return titles.size === 1 ? getOnlyItem(rows.filter(row => titles.has(row.sectionTitle))) : null
}

/** "The sugar" is the caster sugar when the steps call the other sugars by their full names. */
function findRowByElimination({ rows, namedRows }, { stepRows, usedRows, recipeRows }) {
  const row = getOnlyItem(rows.filter(candidate => !recipeRows.has(candidate)))
  if (namedRows.has(row)) return row

  // In "add the brown sugar, and stir until the sugar dissolves", the short name repeats the long one.
  const canRepeatName = rows.some(candidate => stepRows.includes(candidate))
  return canRepeatName || usedRows.has(row) ? null : row
}

function findRow(mention, context) {
  return (
    getOnlyItem(mention.rows) ??
    getOnlyItem(mention.rows.filter(row => isListedAmount(mention.statedAmount, row))) ??
    findRowBySection(mention, context) ??
    findRowByElimination(mention, context)
  )
}

/** Adds `row` to each mention of each step: the ingredient row that it denotes, or null when that is ambiguous. */
export function resolveMentions(mentionsByStep) {
  const recipeRows = new Set(getCertainRows(mentionsByStep.flat()))
  const usedRows = new Set()
  return mentionsByStep.map(mentions => {
    const context = { recipeRows, usedRows, stepRows: getCertainRows(mentions) }
    const resolvedMentions = mentions.map(mention => ({ ...mention, row: findRow(mention, context) }))
    for (const { row } of resolvedMentions) usedRows.add(row)
    return resolvedMentions
  })
}

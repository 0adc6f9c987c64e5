import { readAmount } from '../../domain/quantities/text/readAmount'
import { PER_ITEM_WORDS } from '../../domain/quantities/text/vocabulary'
import { getUnit, isMeasureUnit } from '../../domain/quantities/units'
import { findClosingBracket, isOpeningBracket } from './brackets'
import { ROLES } from './tokenRoles'

const EDGE_PUNCTUATION = new Set([',', ';', ':', '.', '/', '|', '=', '-', '–', '—', '*', ')', ']', '}'])

/** Returns the runs of consecutive tokens that have the same role. */
export function groupByRole(tokens) {
  const runs = []
  for (let index = 0; index < tokens.length; index += 1) {
    if (index > 0 && tokens[index].role === tokens[index - 1].role) runs[runs.length - 1].push(tokens[index])
    else runs.push([tokens[index]])
  }
  return runs
}

const sliceText = (text, tokens, start, end) => text.slice(tokens[start].startOffset, tokens[end - 1].endOffset)

function trimEnd(tokens, start, end) {
  let trimmedEnd = end
  while (trimmedEnd > start && /^[,;:/(*–—-]$/.test(tokens[trimmedEnd - 1].word)) trimmedEnd -= 1
  return trimmedEnd
}

/** Returns the text of `run` as clauses, without the punctuation that joined it to the name or the amount. */
function splitClauses(text, run) {
  const clauses = []
  let index = 0
  while (index < run.length) {
    if (EDGE_PUNCTUATION.has(run[index].word)) {
      index += 1
      continue
    }
    const isBracketed = isOpeningBracket(run[index])
    const end = isBracketed ? findClosingBracket(run, index) : run.length
    let start = isBracketed ? index + 1 : index
    while (start < end && run[start].word === ',') start += 1
    const trimmedEnd = trimEnd(run, start, end)
    if (trimmedEnd > start) clauses.push(sliceText(text, run, start, trimmedEnd))
    index = end + 1
  }
  return clauses
}

/** In a note, a plain weight is the row's total unless the row counts packages or the weight is hyphenated. */
function needsPerItemWord(run, unitId) {
  const amount = readAmount(run, 0)
  if (!isMeasureUnit(amount?.unit) || amount.isHyphenated || getUnit(unitId)?.isPackage) return false
  return !run.some(token => PER_ITEM_WORDS.has(token.word) || token.word === 'total')
}

function formatNoteRun(text, run, unitId) {
  const clauses = splitClauses(text, run).join(', ')
  if (run[0].role === ROLES.addedAmount) return `plus ${clauses}`
  return run[0].role === ROLES.pieceSize && needsPerItemWord(run, unitId) ? `${clauses} each` : clauses
}

export function buildName(text, runs) {
  const parts = runs.filter(run => run[0].role === ROLES.name).map(run => splitClauses(text, run).join(' '))
  return parts.filter(Boolean).join(' ') || null
}

/** Joins everything that is neither the amount nor the name, in the order written. */
export function buildNote(text, runs, unitId) {
  const noteRuns = runs.filter(([{ role }]) => role !== ROLES.name && role !== ROLES.amount)
  return (
    noteRuns
      .map(run => formatNoteRun(text, run, unitId))
      .filter(Boolean)
      .join(', ') || null
  )
}

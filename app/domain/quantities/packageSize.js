import { findNoteAmounts } from './findNoteAmounts'
import { formatAmount } from './formatAmount'
import { getUnit } from './units'

/** Returns the size of one package, such as '400 g' however the note spells it, or null when the row states none. */
export function getPackageSize({ unit, note }) {
  if (!note || !getUnit(unit)?.isPackage) return null
  const size = findNoteAmounts(note, unit).find(amount => amount.kind === 'size')
  return size ? formatAmount(size) : null
}

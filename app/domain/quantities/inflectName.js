import { inflectCountedName } from '../inflection'

const isPlural = ({ quantity, quantityMax }) => (quantityMax ?? quantity) > 1

/** Returns `name` as written, unless it is counted and `displayedAmount` differs from `writtenAmount` in number. */
export function inflectName(name, writtenAmount, displayedAmount) {
  if (displayedAmount.unit || isPlural(writtenAmount) === isPlural(displayedAmount)) return name
  return inflectCountedName(name, isPlural(displayedAmount))
}

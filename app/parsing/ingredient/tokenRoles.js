/** Each step of the parser claims tokens by setting their `role`. A token that no step claims is part of the note. */
export const ROLES = {
  amount: 'amount',
  name: 'name',
  // The remaining roles are separate clauses of the note.
  secondAmount: 'secondAmount',
  addedAmount: 'addedAmount',
  pieceSize: 'pieceSize',
}

/** Sets the role of the tokens from index `start` up to, and excluding, index `end`. */
export function assignRole(tokens, start, end, role) {
  for (let index = start; index < end; index += 1) tokens[index].role = role
}

/** Returns the first index from `start` whose token fails `predicate`, or the token count. */
export function skipWhile(tokens, start, predicate) {
  let index = start
  while (index < tokens.length && predicate(tokens[index], index)) index += 1
  return index
}

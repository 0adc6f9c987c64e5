const toCount = result => (typeof result === 'number' ? result : Number(Boolean(result)))

/** Adds up the weights of the `rules`, each [weight, test]. A test returns whether it holds, or how many times. */
export function sumEvidence(rules, ...subjects) {
  let sum = 0
  for (const [weight, test] of rules) sum += weight * toCount(test(...subjects))
  return sum
}

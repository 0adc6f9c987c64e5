import fastCheck from 'fast-check'

// A fixed seed makes every property test reproducible.
fastCheck.configureGlobal({ seed: 1903 })

import { removeBullet, splitStepNumber } from './listMarkers'

/** Returns draft steps for `lines` that hold one step each, without step numbers, bullets and blank lines. */
export function parseStepList(lines) {
  return lines
    .map(line => splitStepNumber(removeBullet(line.trim())).text)
    .filter(text => /[\p{L}\p{N}]/u.test(text))
    .map(text => ({ text }))
}

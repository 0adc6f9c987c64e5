const MIN_UPRIGHT_LEGIBILITY = 10
const WORD_PATTERN = /\b[A-Z]?[a-z]*[aeiouy][a-z]+\b/g

/** Returns a score that is higher for the better of two recognitions of one image. */
export function scorePageLegibility(page) {
  return page.lines.join(' ').match(WORD_PATTERN)?.length ?? 0
}

/** Returns the clockwise rotations in degrees that are worth another recognition, likeliest first. */
export function getRotationCandidates(page) {
  const frames = (page.frames ?? []).filter(Boolean)
  const tallFrameCount = frames.filter(frame => frame.height > frame.width).length
  if (tallFrameCount > frames.length / 2) return [90, 270]
  return scorePageLegibility(page) >= MIN_UPRIGHT_LEGIBILITY ? [] : [180, 90, 270]
}

const MAX_SCALE = 6

/** Returns the size of an image with `aspectRatio` that fits inside `frame`. */
export function fitImage(frame, aspectRatio) {
  'worklet'
  const width = Math.min(frame.width, frame.height * aspectRatio)
  return { width, height: width / aspectRatio }
}

/** Limits a `{ scale, x, y }` transform, so that no edge of the zoomed `image` moves inside `frame`. */
export function clampTransform({ scale, x, y }, frame, image) {
  'worklet'
  const maxX = Math.max(0, (image.width * scale - frame.width) / 2)
  const maxY = Math.max(0, (image.height * scale - frame.height) / 2)
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) }
}

/** Returns `transform` at `targetScale`, with the content under `point` (relative to the frame's centre) unmoved. */
export function scaleAroundPoint(transform, targetScale, point) {
  'worklet'
  const scale = Math.min(MAX_SCALE, Math.max(1, targetScale))
  const ratio = scale / transform.scale
  return { scale, x: point.x - (point.x - transform.x) * ratio, y: point.y - (point.y - transform.y) * ratio }
}

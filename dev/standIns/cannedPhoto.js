const OPENING_BRACE = 0x7b

/**
 * Returns the bytes of a canned photo: JSON that describes a page in place of pixels.
 * `lines` and `frames` are recognized only after a clockwise rotation of `uprightRotation` degrees.
 * With `error`, recognition rejects with that message.
 */
export function encodeCannedPhoto(photo) {
  return new TextEncoder().encode(JSON.stringify(photo))
}

/** Returns null when `bytes` is not a canned photo. */
export function decodeCannedPhoto(bytes) {
  return bytes[0] === OPENING_BRACE ? JSON.parse(new TextDecoder().decode(bytes)) : null
}

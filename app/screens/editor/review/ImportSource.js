export function ImportSource() {
  return null
}

export function PasteTextScreen() {
  return null
}

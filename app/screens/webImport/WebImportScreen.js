export function WebImportScreen() {
  return null
}

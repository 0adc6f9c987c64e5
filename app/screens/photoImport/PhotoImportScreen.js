export function PhotoImportScreen() {
  return null
}

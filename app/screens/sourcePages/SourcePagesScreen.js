export function SourcePagesScreen() {
  return null
}

export function AddSheet() {
  return null
}

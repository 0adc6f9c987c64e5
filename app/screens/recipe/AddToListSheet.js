export function AddToListSheet() {
  return null
}

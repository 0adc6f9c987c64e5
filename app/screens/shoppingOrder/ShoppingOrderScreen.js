export function ShoppingOrderScreen() {
  return null
}

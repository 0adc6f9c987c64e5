export function IncomingShareHandler() {
  return null
}

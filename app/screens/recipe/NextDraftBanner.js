export function NextDraftBanner() {
  return null
}

export function TimerOverlay() {
  return null
}

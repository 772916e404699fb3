/** Rokad has no deep links. Ignoring them keeps another app from navigating behind the lock. */
export function redirectSystemPath(): null {
  return null
}

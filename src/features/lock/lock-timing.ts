export const LOCKOUT_MS = 30_000
const BACKGROUND_TIMEOUT_MS = 60_000

// Covers the small corrections of network time.
const CLOCK_TOLERANCE_MS = 2_000

/** One instant on both of the phone's clocks. */
export interface Timestamp {
  wallMs: number
  monotonicMs: number
}

/**
 * The monotonic clock stops while the phone sleeps and the wall clock can be set, so either one
 * reaching the timeout locks. A wall clock that fell behind was set back, which locks as well.
 */
export function shouldLock(backgroundAt: Timestamp, foregroundAt: Timestamp): boolean {
  const wallElapsedMs = foregroundAt.wallMs - backgroundAt.wallMs
  const monotonicElapsedMs = foregroundAt.monotonicMs - backgroundAt.monotonicMs
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= BACKGROUND_TIMEOUT_MS
}

/** Never more than `LOCKOUT_MS`, even when the clock was set back. */
export function getRemainingLockoutMs(lockUntil: string | null, now: Date): number {
  if (lockUntil === null) return 0
  return Math.min(LOCKOUT_MS, Math.max(0, Date.parse(lockUntil) - now.getTime()))
}

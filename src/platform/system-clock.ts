import type { Clock } from './platform'

export const systemClock: Clock = {
  getNow: () => new Date(),
  getMonotonicMs: () => performance.now(),
}

import type { AppStore } from '../platform'

/** The app links no billing library, so it can neither sell nor confirm a subscription. */
export const unavailableAppStore: AppStore = {
  getSubscription: async () => 'unavailable',
  purchase: async () => 'unavailable',
  restore: async () => 'unavailable',
}

import type { AppStore, SubscriptionResult } from '@/platform/platform'

export const STORE_STATES = ['lapsed', 'active', 'refused', 'unreachable'] as const
export type StoreState = (typeof STORE_STATES)[number]

const SUBSCRIPTION_RESULTS: Record<StoreState, SubscriptionResult> = {
  lapsed: 'inactive',
  active: 'active',
  refused: 'inactive',
  unreachable: 'unavailable',
}

/** A purchase succeeds from `lapsed`, and calls `onPurchase` to make the state `active`. */
export function createFakeAppStore(getState: () => StoreState, onPurchase: () => void): AppStore {
  const getSubscription = async (): Promise<SubscriptionResult> => SUBSCRIPTION_RESULTS[getState()]
  return {
    getSubscription,
    restore: getSubscription,
    async purchase() {
      if (getState() === 'refused') return 'refused'
      if (getState() === 'lapsed') onPurchase()
      return getSubscription()
    },
  }
}

import { millisecondsInDay } from 'date-fns/constants'

import type { ProState } from '@/db/schema'

const TRIAL_DAY_COUNT = 30

export const PRO_FEATURES = ['extraBooks', 'invoices', 'export', 'budgetAlerts'] as const
export type ProFeature = (typeof PRO_FEATURES)[number]

export interface ProStatus {
  kind: 'free' | 'trial' | 'active' | 'lapsed'
  /** The days left of a running trial, counting the current one; otherwise 0. */
  trialDayCount: number
}

export function getProStatus(
  { proActive, trialStartedAt }: Omit<ProState, 'id'>,
  now: Date,
): ProStatus {
  if (proActive) return { kind: 'active', trialDayCount: 0 }
  if (trialStartedAt === null) return { kind: 'free', trialDayCount: 0 }
  const elapsedMs = Math.max(0, now.getTime() - Date.parse(trialStartedAt))
  const trialDayCount = Math.max(0, TRIAL_DAY_COUNT - Math.floor(elapsedMs / millisecondsInDay))
  return { kind: trialDayCount > 0 ? 'trial' : 'lapsed', trialDayCount }
}

/** The one decision on access to every feature in `PRO_FEATURES`. */
export function hasProAccess(status: ProStatus): boolean {
  return status.kind === 'trial' || status.kind === 'active'
}

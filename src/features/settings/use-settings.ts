import { useActionWithToast } from '@/components/ui/toast'
import type { SellerProfile, Settings } from '@/db/schema'
import { useCommand } from '@/db/use-database'
import { createRequiredContext } from '@/lib/required-context'

import { getSellerProfile } from './seller-profile'
import { type SettingsChanges, updateSettings } from './settings-store'

export const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext')

/** For settings that apply at once, with no Save button. A failure is shown as a toast. */
export function useChangeSettings(): (changes: SettingsChanges) => Promise<void> {
  return useActionWithToast(useCommand(updateSettings)).run
}

export function useSellerProfile(): SellerProfile {
  return getSellerProfile(useSettings())
}

import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { useActionWithToast } from '@/components/ui/toast'

import { ProGateSheet } from './components/pro-gate-sheet'
import { hasProAccess, type ProFeature } from './pro-status'
import { useReadProStatus } from './use-pro'

/** Returns a function that runs `action` at once with Pro, and otherwise once Pro is unlocked. */
export function useProGate(): (feature: ProFeature, action: () => unknown) => Promise<void> {
  const readStatus = useReadProStatus()
  const openSheet = useOpenSheet()
  return useActionWithToast(async (feature: ProFeature, action: () => unknown) => {
    if (hasProAccess(await readStatus())) action()
    else openSheet(<ProGateSheet feature={feature} onUnlock={action} />)
  }).run
}

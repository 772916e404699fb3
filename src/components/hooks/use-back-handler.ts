import { useEffect, useEffectEvent } from 'react'

import { usePlatform } from '@/platform/use-platform'

/** Consumes Android's Back while mounted. The most recently mounted handler receives it. */
export function useBackHandler(onBack: () => void): void {
  const { backButton } = usePlatform()
  const handleBack = useEffectEvent(onBack)
  useEffect(() => backButton.subscribe(() => handleBack()), [backButton])
}

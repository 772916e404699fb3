import { useEffect } from 'react'

import { usePlatform } from '@/platform/use-platform'

export function useHideSplashScreen(isReady = true): void {
  const { hideSplashScreen } = usePlatform()
  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady, hideSplashScreen])
}

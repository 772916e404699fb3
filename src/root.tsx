import { ExpoRoot } from 'expo-router'
import type { ReactNode } from 'react'

import type { Platform } from '@/platform/platform'
import { PlatformContext } from '@/platform/use-platform'

const routes = require.context('./app')

export function Root({ platform }: { platform: Platform }): ReactNode {
  return (
    <PlatformContext value={platform}>
      <ExpoRoot context={routes} />
    </PlatformContext>
  )
}

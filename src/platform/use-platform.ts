import { createRequiredContext } from '@/lib/required-context'

import type { Platform } from './platform'

export const [PlatformContext, usePlatform] = createRequiredContext<Platform>('PlatformContext')

import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import type { LockState } from '@/db/schema'
import { useWrite } from '@/db/use-database'
import { createRequiredContext } from '@/lib/required-context'
import type { BiometricKind } from '@/platform/platform'
import { usePlatform } from '@/platform/use-platform'

import { verifyPin } from './pin-service'

export const [LockStateContext, useLockState] = createRequiredContext<LockState>('LockStateContext')

export function useVerifyPin(): (pin: string) => Promise<boolean> {
  const { cryptography } = usePlatform()
  const write = useWrite()
  return (pin) => verifyPin(write, cryptography, pin)
}

interface BiometricUnlock {
  /** Null when the phone has no enrolled biometric. */
  kind: BiometricKind | null
  authenticate: () => Promise<boolean>
}

export function useBiometrics(): BiometricUnlock {
  const { t } = useTranslation()
  const { biometrics } = usePlatform()
  const { data: kind = null } = useQuery({
    queryKey: ['biometric-kind'],
    queryFn: () => biometrics.getEnrolledKind(),
    staleTime: 'static',
  })
  return {
    kind,
    authenticate: () =>
      biometrics.authenticate({
        message: t('lock.biometricPrompt'),
        cancelLabel: t('lock.usePin'),
      }),
  }
}

import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useAction } from '@/components/hooks/use-action'
import { Row } from '@/components/layout/flex'
import { ErrorBanner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'

import { useBillingService, useProStatus } from '../use-pro'

/** The ways to unlock Pro. The trial leads while it is unused. */
export function ProActions({ onUnlock }: { onUnlock?: () => void }): ReactNode {
  const { t } = useTranslation()
  const billing = useBillingService()
  const canStartTrial = useProStatus().kind === 'free'
  const unlock = useAction((request: () => Promise<void>) => request().then(onUnlock))

  return (
    <>
      <ErrorBanner errorCode={unlock.errorCode} />
      <Button
        label={t(canStartTrial ? 'pro.startTrial' : 'pro.subscribe')}
        isBusy={unlock.isPending}
        onPress={() => unlock.run(canStartTrial ? billing.startTrial : billing.purchase)}
      />
      <Row>
        {canStartTrial && (
          <Button
            label={t('pro.subscribe')}
            variant="plain"
            isCompact
            isFlexible
            onPress={() => unlock.run(billing.purchase)}
          />
        )}
        <Button
          label={t('pro.restorePurchase')}
          variant="plain"
          isCompact
          isFlexible
          onPress={() => unlock.run(billing.restore)}
        />
      </Row>
    </>
  )
}

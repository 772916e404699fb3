import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useAction } from '@/components/hooks/use-action'
import { Sheet } from '@/components/sheets/sheet'
import { useSheetControls } from '@/components/sheets/sheet-provider'
import { ErrorBanner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'

export function MissingGstinSheet({
  onIssueWithoutGst,
}: {
  onIssueWithoutGst: () => Promise<void>
}): ReactNode {
  const { t } = useTranslation()
  const { closeSheet } = useSheetControls()
  const issuing = useAction(() => onIssueWithoutGst().then(closeSheet))

  function openSellerProfile(): void {
    closeSheet()
    router.navigate('/seller-profile')
  }

  const footer = (
    <>
      <ErrorBanner errorCode={issuing.errorCode} summary={t('common.saveFailed')} />
      <Button label={t('invoices.addGstin')} onPress={openSellerProfile} />
      <Button
        label={t('invoices.issueWithoutGst')}
        variant="secondary"
        isBusy={issuing.isPending}
        onPress={issuing.run}
      />
    </>
  )
  return (
    <Sheet title={t('invoices.missingGstinTitle')} footer={footer}>
      <Text color="textSecondary">{t('invoices.missingGstinMessage')}</Text>
    </Sheet>
  )
}

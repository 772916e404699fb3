import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Sheet } from '@/components/sheets/sheet'
import { useSheetControls } from '@/components/sheets/sheet-provider'
import { Text } from '@/components/ui/text'

import type { ProFeature } from '../pro-status'
import { useProStatus } from '../use-pro'
import { ProActions } from './pro-actions'
import { ProFeatureList } from './pro-feature-list'

export function ProGateSheet({
  feature,
  onUnlock,
}: {
  feature: ProFeature
  onUnlock: () => unknown
}): ReactNode {
  const { t } = useTranslation()
  const { closeSheet } = useSheetControls()
  const { kind } = useProStatus()

  function continueAction(): void {
    closeSheet()
    onUnlock()
  }

  return (
    <Sheet
      title={t(`pro.features.${feature}.gateTitle`)}
      footer={<ProActions onUnlock={continueAction} />}
    >
      <Text color="textSecondary">{t(`pro.descriptions.${kind}`)}</Text>
      <ProFeatureList highlightedFeature={feature} />
    </Sheet>
  )
}

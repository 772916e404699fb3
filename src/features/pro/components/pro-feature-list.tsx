import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Column, Row } from '@/components/layout/flex'
import type { IconName } from '@/components/ui/icon'
import { IconCircle } from '@/components/ui/icon-circle'
import { Text } from '@/components/ui/text'

import { PRO_FEATURES, type ProFeature } from '../pro-status'

const FEATURE_ICONS: Record<ProFeature, IconName> = {
  extraBooks: 'library',
  invoices: 'receipt',
  export: 'document-text',
  budgetAlerts: 'notifications',
}

export function ProFeatureList({
  highlightedFeature,
}: {
  highlightedFeature?: ProFeature
}): ReactNode {
  const { t } = useTranslation()
  return PRO_FEATURES.map((feature) => (
    <Row key={feature} accessible gap="md">
      <IconCircle icon={FEATURE_ICONS[feature]} isFilled={feature === highlightedFeature} />
      <Column isFlexible>
        <Text weight="medium">{t(`pro.features.${feature}.title`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`pro.features.${feature}.description`)}
        </Text>
      </Column>
    </Row>
  ))
}

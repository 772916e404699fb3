import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/layout/card'
import { Column } from '@/components/layout/flex'
import { Section } from '@/components/layout/section'
import { ScrollBody, StackScreen } from '@/components/layout/stack-screen'
import { createThemedStyles } from '@/components/theme/appearance'
import { Banner } from '@/components/ui/banner'
import { BrandMark } from '@/components/ui/brand-mark'
import { Text } from '@/components/ui/text'
import { RADIUS, SPACE } from '@/lib/theme'

import { useProStatus } from '../use-pro'
import { ProActions } from './pro-actions'
import { ProFeatureList } from './pro-feature-list'

export function ProScreen(): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { kind, trialDayCount } = useProStatus()
  return (
    <StackScreen title={t('pro.title')} footer={kind !== 'active' && <ProActions />}>
      <ScrollBody>
        <Column gap="sm" style={styles.hero}>
          <BrandMark />
          <Text role="heading" variant="title" color="onHeader" align="center">
            {t(`pro.statuses.${kind}`, { count: trialDayCount })}
          </Text>
          <Text color="onHeaderSecondary" align="center">
            {t(`pro.descriptions.${kind}`)}
          </Text>
        </Column>
        <Section title={t('pro.adds')}>
          <Card>
            <ProFeatureList />
          </Card>
        </Section>
        <Banner
          tone="success"
          icon="shield-checkmark"
          title={t('pro.promiseTitle')}
          message={t('pro.promiseMessage')}
        />
      </ScrollBody>
    </StackScreen>
  )
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    alignItems: 'center',
    padding: SPACE.xl,
    borderRadius: RADIUS.page,
    backgroundColor: colors.header,
  },
}))

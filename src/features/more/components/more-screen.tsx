import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/data/list-row'
import { RowCard } from '@/components/layout/card'
import { Column } from '@/components/layout/flex'
import { Section } from '@/components/layout/section'
import { SummaryHeader } from '@/components/layout/summary-header'
import { TabScrollView } from '@/components/layout/tab-scroll-view'
import { Banner } from '@/components/ui/banner'
import type { IconName } from '@/components/ui/icon'
import { IconCircle } from '@/components/ui/icon-circle'
import { isBackupOverdue } from '@/features/backup/backup-reminder'
import { useLastBackupLabel } from '@/features/backup/use-last-backup-label'
import { BookTabScreen } from '@/features/books/components/book-tab-screen'
import { useBooks, useFormatMoney } from '@/features/books/use-books'
import { useDueTotals } from '@/features/dues/use-dues'
import { useProStatus } from '@/features/pro/use-pro'
import { useSettings } from '@/features/settings/use-settings'
import { type AccentName, ACCENTS } from '@/lib/theme'
import { useClockValue } from '@/platform/today'

export function MoreScreen(): ReactNode {
  const { t } = useTranslation()
  const proStatus = useProStatus()
  const lastBackupLabel = useLastBackupLabel()
  return (
    <BookTabScreen>
      <TabScrollView>
        <DuesHeader />
        <Column hasGutters gap="lg">
          <BackupReminder />
          <RowCard>
            <LinkRow
              route="/dues"
              icon="people"
              accent="orange"
              title={t('dues.title')}
              subtitle={t('more.duesHint')}
            />
            <LinkRow
              route="/books"
              icon="library"
              accent="blue"
              title={t('books.title')}
              subtitle={t('more.booksHint')}
            />
            <LinkRow
              route="/categories"
              icon="pricetags"
              accent="purple"
              title={t('categories.title')}
              subtitle={t('more.categoriesHint')}
            />
          </RowCard>
          <Section title={t('more.yourData')}>
            <RowCard>
              <LinkRow
                route="/export"
                icon="share"
                accent="teal"
                title={t('export.title')}
                subtitle={t('more.exportHint')}
              />
              <LinkRow
                route="/import"
                icon="download"
                accent="pink"
                title={t('import.title')}
                subtitle={t('more.importHint')}
              />
              <LinkRow
                route="/backup"
                icon="shield-checkmark"
                accent="green"
                title={t('backup.title')}
                subtitle={lastBackupLabel}
              />
            </RowCard>
          </Section>
          <RowCard>
            <LinkRow
              route="/settings"
              icon="settings"
              accent="grey"
              title={t('settings.title')}
              subtitle={t('more.settingsHint')}
            />
            <LinkRow
              route="/pro"
              icon="star"
              accent="gold"
              title={t('pro.title')}
              subtitle={t(`pro.statuses.${proStatus.kind}`, { count: proStatus.trialDayCount })}
            />
          </RowCard>
        </Column>
      </TabScrollView>
    </BookTabScreen>
  )
}

function DuesHeader(): ReactNode {
  const { t } = useTranslation()
  const formatMoney = useFormatMoney()
  const receivable = useDueTotals('owed')
  const payable = useDueTotals('owe')
  return (
    <SummaryHeader
      label={t('dues.totals.owed')}
      value={receivable && formatMoney(receivable.outstandingMinor)}
      secondaryFigures={[
        {
          label: t('invoices.overdue'),
          value: receivable && formatMoney(receivable.overdueMinor),
          color: receivable?.overdueMinor ? 'onHeaderError' : 'onHeader',
        },
        { label: t('dues.totals.owe'), value: payable && formatMoney(payable.outstandingMinor) },
      ]}
    />
  )
}

function BackupReminder(): ReactNode {
  const { t } = useTranslation()
  const { lastBackupAt } = useSettings()
  const firstBook = useBooks().data?.[0]
  const isOverdue = useClockValue(
    (now) => firstBook !== undefined && isBackupOverdue(lastBackupAt, firstBook.createdAt, now),
  )
  return (
    isOverdue && (
      <Banner
        tone="info"
        icon="shield-outline"
        message={t('backup.reminder')}
        actions={[{ label: t('backup.backUpNow'), onPress: () => router.navigate('/backup') }]}
      />
    )
  )
}

interface LinkRowProps {
  route: string
  icon: IconName
  accent: AccentName
  title: string
  subtitle: string
}

function LinkRow({ route, icon, accent, title, subtitle }: LinkRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconCircle icon={icon} accent={ACCENTS[accent].light} />}
      hasChevron
      onPress={() => router.navigate(route)}
    />
  )
}

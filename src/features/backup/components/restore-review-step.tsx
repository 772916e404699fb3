import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DetailRow } from '@/components/data/detail-row'
import { useAction } from '@/components/hooks/use-action'
import { useTaskProgress } from '@/components/hooks/use-task-progress'
import { Card, RowCard } from '@/components/layout/card'
import { Section } from '@/components/layout/section'
import { ScrollBody, StackScreen } from '@/components/layout/stack-screen'
import { ConfirmSheet } from '@/components/sheets/confirm-sheet'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { useLanguage } from '@/components/theme/appearance'
import { TaskButton } from '@/components/ui/task-button'
import { Text } from '@/components/ui/text'
import type { Write } from '@/db/database'
import { BookRow } from '@/features/books/components/book-row'
import { formatDate } from '@/lib/date-format'
import { toLocalDate } from '@/lib/dates'
import { formatCount } from '@/lib/money'
import { usePlatform } from '@/platform/use-platform'

import { type BackupContents, type BackupFile, restoreBackup } from '../backup-service'

export interface RestoreFlowProps {
  /** When true, the user confirms that the phone's data will be replaced. */
  replacesData: boolean
  write: Write
  onRestored: () => void
  onBack?: () => void
}

export type OpenedBackup = BackupFile & BackupContents

export function ReviewStep({
  backup,
  replacesData,
  write,
  onRestored,
  onBack,
}: RestoreFlowProps & { backup: OpenedBackup }): ReactNode {
  const { t } = useTranslation()
  const { backupCipher } = usePlatform()
  const language = useLanguage()
  const openSheet = useOpenSheet()
  const progress = useTaskProgress()
  const restoring = useAction(() =>
    restoreBackup(write, backupCipher, backup, progress.startTask()).then(onRestored),
  )

  function confirmRestore(): void {
    openSheet(
      <ConfirmSheet
        title={t('backup.replaceTitle')}
        message={t('backup.replaceMessage')}
        confirmLabel={t('backup.replace')}
        isDestructive
        onConfirm={() => void restoring.run()}
      />,
    )
  }

  return (
    <StackScreen
      title={t('backup.restore')}
      footer={
        <TaskButton
          label={t('backup.restoreAction')}
          busyLabel={t('backup.restoring')}
          task={restoring}
          progress={progress}
          onPress={replacesData ? confirmRestore : restoring.run}
        />
      }
      onBack={onBack}
    >
      <ScrollBody>
        <Card>
          <Text role="heading" variant="title">
            {t('backup.madeOn', {
              date: formatDate(toLocalDate(new Date(backup.createdAt)), language),
            })}
          </Text>
          <DetailRow label={t('backup.entries')} value={formatCount(backup.entryCount)} />
          <DetailRow label={t('shell.tabs.invoices')} value={formatCount(backup.invoiceCount)} />
          <DetailRow label={t('dues.title')} value={formatCount(backup.dueCount)} />
        </Card>
        <Section title={t('books.title')}>
          <RowCard>
            {backup.books.map((book) => (
              <BookRow key={book.id} book={book} />
            ))}
          </RowCard>
        </Section>
      </ScrollBody>
    </StackScreen>
  )
}

import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DetailRow } from '@/components/data/detail-row'
import { EmptyState } from '@/components/data/empty-state'
import { ListRow } from '@/components/data/list-row'
import { useAction } from '@/components/hooks/use-action'
import { useForm } from '@/components/hooks/use-form'
import { useTaskProgress } from '@/components/hooks/use-task-progress'
import { Card, RowCard } from '@/components/layout/card'
import { Section } from '@/components/layout/section'
import { ScrollBody, StackScreen } from '@/components/layout/stack-screen'
import { ConfirmSheet } from '@/components/sheets/confirm-sheet'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { useLanguage } from '@/components/theme/appearance'
import { ErrorBanner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { IconCircle } from '@/components/ui/icon-circle'
import { TaskButton } from '@/components/ui/task-button'
import { Text } from '@/components/ui/text'
import type { Write } from '@/db/database'
import { BookRow } from '@/features/books/components/book-row'
import { withErrorCode } from '@/lib/app-error'
import { formatDate } from '@/lib/date-format'
import { toLocalDate } from '@/lib/dates'
import { formatCount } from '@/lib/money'
import type { PickedFile } from '@/platform/platform'
import { usePlatform } from '@/platform/use-platform'

import { passphraseSchema } from '../backup-form'
import {
  type BackupContents,
  type BackupFile,
  inspectBackup,
  restoreBackup,
} from '../backup-service'
import { PassphraseField } from './passphrase-field'

interface RestoreFlowProps {
  /** When true, the user confirms that the phone's data will be replaced. */
  replacesData: boolean
  write: Write
  onRestored: () => void
  onBack?: () => void
}

type OpenedBackup = BackupFile & BackupContents

/** Three steps: choose the file, type its passphrase, review and restore. It needs no open database. */
export function RestoreFlow(flowProps: RestoreFlowProps): ReactNode {
  const [file, setFile] = useState<PickedFile | null>(null)
  const [backup, setBackup] = useState<OpenedBackup | null>(null)
  if (backup) return <ReviewStep {...flowProps} backup={backup} onBack={() => setBackup(null)} />
  if (file) return <PassphraseStep file={file} onOpened={setBackup} onBack={() => setFile(null)} />
  return <FileStep onPicked={setFile} onBack={flowProps.onBack} />
}

function FileStep({
  onPicked,
  onBack,
}: {
  onPicked: (file: PickedFile | null) => void
  onBack?: () => void
}): ReactNode {
  const { t } = useTranslation()
  const { files } = usePlatform()
  const picking = useAction(() => withErrorCode('fileUnreadable', files.pickFile()).then(onPicked))
  const footer = (
    <>
      <ErrorBanner errorCode={picking.errorCode} />
      <Button
        label={t('backup.chooseFile')}
        icon="folder-open-outline"
        isBusy={picking.isPending}
        onPress={picking.run}
      />
    </>
  )
  return (
    <StackScreen title={t('backup.restore')} footer={footer} onBack={onBack}>
      <ScrollBody>
        <EmptyState
          icon="refresh-outline"
          title={t('backup.restoreIntroTitle')}
          message={t('backup.restoreIntroMessage')}
        />
      </ScrollBody>
    </StackScreen>
  )
}

function PassphraseStep({
  file,
  onOpened,
  onBack,
}: {
  file: PickedFile
  onOpened: (backup: OpenedBackup) => void
  onBack: () => void
}): ReactNode {
  const { t } = useTranslation()
  const { backupCipher } = usePlatform()
  const form = useForm({
    initialDraft: { passphrase: '' },
    schema: passphraseSchema,
    async onSubmit({ passphrase }) {
      const backupFile = { uri: file.uri, passphrase }
      onOpened({ ...backupFile, ...(await inspectBackup(backupCipher, backupFile)) })
    },
  })
  const footer = (
    <>
      <ErrorBanner errorCode={form.submission.errorCode} />
      <Button
        label={t('backup.open')}
        isBusy={form.submission.isPending}
        onPress={form.submission.run}
      />
    </>
  )
  return (
    <StackScreen title={t('backup.restore')} footer={footer} onBack={onBack}>
      <ScrollBody>
        <RowCard>
          <ListRow
            title={file.name}
            subtitle={t('common.chooseAnotherFile')}
            leading={<IconCircle icon="document-lock" />}
            hasChevron
            onPress={onBack}
          />
        </RowCard>
        <PassphraseField
          label={t('backup.passphrase')}
          hint={t('backup.openHint')}
          autoFocus
          {...form.getFieldProps('passphrase')}
        />
      </ScrollBody>
    </StackScreen>
  )
}

function ReviewStep({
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

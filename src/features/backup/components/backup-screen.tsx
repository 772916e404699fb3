import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/data/empty-state'
import { ListRow } from '@/components/data/list-row'
import { useForm } from '@/components/hooks/use-form'
import { useTaskProgress } from '@/components/hooks/use-task-progress'
import { RowCard } from '@/components/layout/card'
import { leaveScreen, ScrollBody, StackScreen } from '@/components/layout/stack-screen'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { IconCircle } from '@/components/ui/icon-circle'
import { TaskButton } from '@/components/ui/task-button'
import { useActionWithToast } from '@/components/ui/toast'
import { useCommand, useDatabaseSession } from '@/db/use-database'
import { updateSettings } from '@/features/settings/settings-store'
import { toLocalDate } from '@/lib/dates'
import { ACCENTS } from '@/lib/theme'
import { createOutputFile, type OutputFile, shareOutputFile } from '@/platform/documents'
import { usePlatform } from '@/platform/use-platform'

import { newPassphraseSchema } from '../backup-form'
import { createBackup } from '../backup-service'
import { useLastBackupLabel } from '../use-last-backup-label'
import { PassphraseField } from './passphrase-field'

export function BackupScreen(): ReactNode {
  const { t } = useTranslation()
  const platform = usePlatform()
  const { database, getNow } = useDatabaseSession()
  const lastBackupLabel = useLastBackupLabel()
  const progress = useTaskProgress()
  const saveSettings = useCommand(updateSettings)
  const [sharedFile, setSharedFile] = useState<OutputFile | null>(null)

  const form = useForm({
    initialDraft: { passphrase: '', confirmation: '' },
    schema: newPassphraseSchema,
    async onSubmit({ passphrase }) {
      const reportProgress = progress.startTask()
      const now = getNow()
      const file = await createOutputFile(
        platform,
        `Rokad backup ${toLocalDate(now)}`,
        'rokad',
        (uri) =>
          database.read((reader) =>
            createBackup(reader, platform.backupCipher, { uri, passphrase }, now, reportProgress),
          ),
      )
      await shareOutputFile(platform, file)
      await saveSettings({ lastBackupAt: now.toISOString() })
      setSharedFile(file)
    },
  })

  if (sharedFile) return <BackupReadyScreen file={sharedFile} />
  return (
    <StackScreen
      title={t('backup.title')}
      footer={
        <TaskButton
          label={t('backup.create')}
          busyLabel={t('backup.creating')}
          task={form.submission}
          progress={progress}
          onPress={form.submission.run}
        />
      }
    >
      <ScrollBody>
        <RowCard>
          <ListRow
            title={lastBackupLabel}
            subtitle={t('backup.introduction')}
            leading={<IconCircle icon="shield-checkmark" accent={ACCENTS.green.light} />}
          />
        </RowCard>
        <PassphraseField
          label={t('backup.passphrase')}
          hint={t('backup.passphraseHint')}
          {...form.getFieldProps('passphrase')}
        />
        <PassphraseField
          label={t('backup.confirmPassphrase')}
          {...form.getFieldProps('confirmation')}
        />
        <Banner tone="warning" icon="warning" message={t('backup.passphraseWarning')} />
      </ScrollBody>
    </StackScreen>
  )
}

/** The share sheet does not report whether the file was sent, so this asks the user to check. */
function BackupReadyScreen({ file }: { file: OutputFile }): ReactNode {
  const { t } = useTranslation()
  const platform = usePlatform()
  const sharing = useActionWithToast(() => shareOutputFile(platform, file))
  return (
    <StackScreen
      title={t('backup.title')}
      footer={<Button label={t('common.done')} onPress={leaveScreen} />}
    >
      <ScrollBody>
        <EmptyState
          icon="shield-checkmark-outline"
          tone="success"
          title={t('backup.readyTitle')}
          message={t('backup.readyMessage')}
        >
          <Button
            label={t('backup.shareAgain')}
            icon="share-outline"
            variant="secondary"
            onPress={sharing.run}
          />
        </EmptyState>
      </ScrollBody>
    </StackScreen>
  )
}

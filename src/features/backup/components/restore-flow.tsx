import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/data/empty-state'
import { ListRow } from '@/components/data/list-row'
import { useAction } from '@/components/hooks/use-action'
import { useForm } from '@/components/hooks/use-form'
import { RowCard } from '@/components/layout/card'
import { ScrollBody, StackScreen } from '@/components/layout/stack-screen'
import { ErrorBanner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { IconCircle } from '@/components/ui/icon-circle'
import { withErrorCode } from '@/lib/app-error'
import type { PickedFile } from '@/platform/platform'
import { usePlatform } from '@/platform/use-platform'

import { passphraseSchema } from '../backup-form'
import { inspectBackup } from '../backup-service'
import { PassphraseField } from './passphrase-field'
import { type OpenedBackup, type RestoreFlowProps, ReviewStep } from './restore-review-step'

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
  const { errorCode } = form.submission
  const isPassphraseWrong = errorCode === 'backupWrongPassphrase'
  const fieldProps = form.getFieldProps('passphrase')
  const footer = (
    <>
      {!isPassphraseWrong && <ErrorBanner errorCode={errorCode} />}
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
          {...fieldProps}
          error={isPassphraseWrong ? t(`errors.${errorCode}`) : fieldProps.error}
        />
      </ScrollBody>
    </StackScreen>
  )
}

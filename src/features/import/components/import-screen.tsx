import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/data/empty-state'
import { ListRow } from '@/components/data/list-row'
import { useAction } from '@/components/hooks/use-action'
import { useTaskProgress } from '@/components/hooks/use-task-progress'
import { RowCard } from '@/components/layout/card'
import { ScrollBody, StackScreen } from '@/components/layout/stack-screen'
import { IconCircle } from '@/components/ui/icon-circle'
import { TaskButton } from '@/components/ui/task-button'
import { useDatabaseSession } from '@/db/use-database'
import { useActiveBook } from '@/features/books/use-books'
import { withErrorCode } from '@/lib/app-error'
import { getMinorUnitDigits } from '@/lib/currency'
import { scaleProgress } from '@/lib/progress'
import type { PickedFile, TemporaryFiles } from '@/platform/platform'
import { usePlatform } from '@/platform/use-platform'

import { checkFileSize } from '../import-limits'
import { planImport } from '../import-service'
import { type ImportPreview, ImportPreviewScreen } from './import-preview-screen'

const ASSURANCES = [
  { key: 'formats', icon: 'document-text' },
  { key: 'preview', icon: 'eye' },
  { key: 'duplicates', icon: 'checkmark-done' },
] as const

/** The picked copy is unencrypted, so it is deleted as soon as it has been read. */
async function consumePickedFile(files: TemporaryFiles, file: PickedFile): Promise<Uint8Array> {
  try {
    checkFileSize(file.byteCount)
    return await withErrorCode('fileUnreadable', files.readBytes(file.uri))
  } finally {
    files.deleteFile(file.uri)
  }
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation()
  const { files } = usePlatform()
  const { database } = useDatabaseSession()
  const book = useActiveBook()
  const progress = useTaskProgress()
  const [preview, setPreview] = useState<ImportPreview | null>(null)

  const reading = useAction(async () => {
    const reportProgress = progress.startTask()
    const file = await withErrorCode('fileUnreadable', files.pickFile())
    if (!file) return
    const bytes = await consumePickedFile(files, file)
    const { parseEntryFile } = await import('../entry-file-parser')
    const { entries, skippedRows } = await parseEntryFile(
      bytes,
      getMinorUnitDigits(book.currency),
      { book, reportProgress: scaleProgress(reportProgress, 0, 0.8) },
    )
    const plan = await database.read((reader) =>
      planImport(reader, {
        bookId: book.id,
        entries,
        reportProgress: scaleProgress(reportProgress, 0.8, 1),
      }),
    )
    setPreview({ fileName: file.name, entries, skippedRows, plan })
  })

  if (preview) {
    return (
      <ImportPreviewScreen
        preview={preview}
        onBack={() => setPreview(null)}
        onImported={() => router.dismissTo('/')}
      />
    )
  }
  return (
    <StackScreen
      title={t('import.title')}
      footer={
        <TaskButton
          label={t('import.chooseFile')}
          busyLabel={t('import.reading')}
          icon="folder-open-outline"
          task={reading}
          progress={progress}
          onPress={reading.run}
        />
      }
    >
      <ScrollBody>
        <EmptyState
          icon="download-outline"
          title={t('import.introTitle')}
          message={t('import.introMessage', { book: book.name })}
        />
        <RowCard>
          {ASSURANCES.map(({ key, icon }) => (
            <ListRow
              key={key}
              title={t(`import.assurances.${key}.title`)}
              subtitle={t(`import.assurances.${key}.message`)}
              leading={<IconCircle icon={icon} />}
            />
          ))}
        </RowCard>
      </ScrollBody>
    </StackScreen>
  )
}

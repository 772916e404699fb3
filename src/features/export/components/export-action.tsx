import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useAction } from '@/components/hooks/use-action'
import { useTaskProgress } from '@/components/hooks/use-task-progress'
import { TaskButton } from '@/components/ui/task-button'
import { useDatabaseSession } from '@/db/use-database'
import { useProGate } from '@/features/pro/use-pro-gate'
import { shareOutputFile } from '@/platform/documents'
import { usePlatform } from '@/platform/use-platform'

import type { ExportRequest } from '../export-request'

/** The button that builds the file of `request` and opens the share sheet. */
export function ExportAction({
  request,
  isDisabled,
}: {
  request: ExportRequest
  isDisabled?: boolean
}): ReactNode {
  const { t } = useTranslation()
  const platform = usePlatform()
  const { database } = useDatabaseSession()
  const progress = useTaskProgress()
  const requirePro = useProGate()
  const exporting = useAction(async () => {
    const reportProgress = progress.startTask()
    const { createExportFile } = await import('../export-service')
    await shareOutputFile(
      platform,
      await createExportFile(database.read, platform, request, reportProgress),
    )
  })
  return (
    <TaskButton
      label={t('export.action')}
      busyLabel={t('export.preparing')}
      icon="share-outline"
      isDisabled={isDisabled}
      task={exporting}
      progress={progress}
      onPress={() => requirePro('export', exporting.run)}
    />
  )
}

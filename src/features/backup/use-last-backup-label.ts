import { useTranslation } from 'react-i18next'

import { useDateLabels } from '@/components/hooks/use-date-labels'
import { useSettings } from '@/features/settings/use-settings'
import { toLocalDate } from '@/lib/dates'

export function useLastBackupLabel(): string {
  const { t } = useTranslation()
  const { getRelativeLabel } = useDateLabels()
  const { lastBackupAt } = useSettings()
  return lastBackupAt === null
    ? t('backup.never')
    : t('backup.last', { date: getRelativeLabel(toLocalDate(new Date(lastBackupAt))) })
}

import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Sheet } from '@/components/sheets/sheet'
import { useLanguage } from '@/components/theme/appearance'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { useActiveBook } from '@/features/books/use-books'
import { formatMonth } from '@/lib/date-format'
import { getMonthRange, type Month } from '@/lib/months'

import { ExportAction } from './export-action'

const SUMMARY_KINDS = ['summaryPdf', 'summaryCsv'] as const

export function MonthExportSheet({ month }: { month: Month }): ReactNode {
  const { t } = useTranslation()
  const book = useActiveBook()
  const language = useLanguage()
  const [kind, setKind] = useState<(typeof SUMMARY_KINDS)[number]>('summaryPdf')
  return (
    <Sheet
      title={t('export.summaryTitle', { month: formatMonth(month, language) })}
      footer={
        <ExportAction request={{ kind, books: [book], range: getMonthRange(month), language }} />
      }
    >
      <Text color="textSecondary">{t('export.summaryMessage')}</Text>
      <SegmentedControl
        options={SUMMARY_KINDS}
        value={kind}
        getLabel={(option) => t(`export.kinds.${option}`)}
        onChange={setKind}
      />
    </Sheet>
  )
}

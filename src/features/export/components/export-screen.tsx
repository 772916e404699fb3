import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/data/list-row'
import { PeriodField } from '@/components/fields/period-field'
import { SelectField } from '@/components/fields/select-field'
import { RowCard } from '@/components/layout/card'
import { Section } from '@/components/layout/section'
import { ScrollBody, StackScreen } from '@/components/layout/stack-screen'
import { useLanguage } from '@/components/theme/appearance'
import { Banner } from '@/components/ui/banner'
import { IconCircle } from '@/components/ui/icon-circle'
import { Text } from '@/components/ui/text'
import { useDatabaseQuery } from '@/db/use-database'
import { useActiveBook, useBooks } from '@/features/books/use-books'
import type { DateRange } from '@/lib/dates'
import { getPeriodRange } from '@/lib/periods'
import { useToday } from '@/platform/today'

import { countExportRecords, type ExportKind, findExportProblem } from '../export-request'
import { ExportAction } from './export-action'

const FORMATS = [
  { kind: 'entriesPdf', icon: 'document-text' },
  { kind: 'entriesCsv', icon: 'grid' },
  { kind: 'invoiceRegister', icon: 'receipt' },
] as const

export function ExportScreen(): ReactNode {
  const { t } = useTranslation()
  const activeBook = useActiveBook()
  const { data: allBooks = [activeBook] } = useBooks()
  const [bookId, setBookId] = useState<string | null>(activeBook.id)
  const [range, setRange] = useState<DateRange | null>(getPeriodRange('thisMonth', useToday()))
  const [kind, setKind] = useState<ExportKind>('entriesPdf')
  const books = allBooks.filter(({ id }) => bookId === null || id === bookId)
  const request = { kind, books, range, language: useLanguage() }
  const { data: recordCount } = useDatabaseQuery(
    ['export-size', kind],
    (reader) => countExportRecords(reader, request),
    { variables: request },
  )
  const problem = recordCount === undefined ? null : findExportProblem(kind, recordCount)
  const csvAction = { label: t('export.useCsv'), onPress: () => setKind('entriesCsv') }

  const footer = (
    <>
      {problem ? (
        <Banner
          tone="warning"
          icon="information-circle"
          message={t(`errors.${problem}`)}
          actions={problem === 'pdfTooLong' ? [csvAction] : undefined}
        />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {recordCount === undefined
            ? t('common.loading')
            : t(kind === 'invoiceRegister' ? 'invoices.count' : 'entries.count', {
                count: recordCount,
              })}
        </Text>
      )}
      <ExportAction request={request} isDisabled={problem !== null} />
    </>
  )
  return (
    <StackScreen title={t('export.title')} footer={footer}>
      <ScrollBody>
        {allBooks.length > 1 && (
          <SelectField
            label={t('export.book')}
            options={[
              ...allBooks.map(({ id, name }) => ({ value: id, label: name })),
              { value: null, label: t('export.allBooks') },
            ]}
            value={bookId}
            onChange={setBookId}
          />
        )}
        <PeriodField value={range} onChange={setRange} />
        <Section title={t('export.format')}>
          <RowCard>
            {FORMATS.map((format) => (
              <ListRow
                key={format.kind}
                title={t(`export.kinds.${format.kind}`)}
                subtitle={t(`export.kindHints.${format.kind}`)}
                leading={<IconCircle icon={format.icon} isFilled={format.kind === kind} />}
                isSelected={format.kind === kind}
                onPress={() => setKind(format.kind)}
              />
            ))}
          </RowCard>
        </Section>
      </ScrollBody>
    </StackScreen>
  )
}

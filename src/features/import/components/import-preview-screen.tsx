import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import { DetailRow } from '@/components/data/detail-row'
import { ListRow } from '@/components/data/list-row'
import { useAction } from '@/components/hooks/use-action'
import { useTaskProgress } from '@/components/hooks/use-task-progress'
import { Card, CardSlice } from '@/components/layout/card'
import { ListToolbar } from '@/components/layout/list-toolbar'
import { Section } from '@/components/layout/section'
import { StackScreen } from '@/components/layout/stack-screen'
import { useLanguage } from '@/components/theme/appearance'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { TaskButton } from '@/components/ui/task-button'
import { Text } from '@/components/ui/text'
import { useShowToast } from '@/components/ui/toast'
import type { EntryType } from '@/db/schema'
import { useActiveBook, useFormatMoney } from '@/features/books/use-books'
import { useAlertingCommand } from '@/features/budgets/use-budget-alerts'
import { sumBy } from '@/lib/collections'
import { formatDateRange } from '@/lib/date-format'
import { SPACE } from '@/lib/theme'

import { importEntries, type ImportPlan } from '../import-service'
import { getDateRange, type ParsedFile } from '../parsed-file'

export interface ImportPreview extends ParsedFile {
  fileName: string
  plan: ImportPlan
}

interface ImportPreviewScreenProps {
  preview: ImportPreview
  onBack: () => void
  onImported: () => void
}

export function ImportPreviewScreen({
  preview,
  onBack,
  onImported,
}: ImportPreviewScreenProps): ReactNode {
  const { t } = useTranslation()
  const { id: bookId } = useActiveBook()
  const showToast = useShowToast()
  const progress = useTaskProgress()
  const writeEntries = useAlertingCommand(importEntries)
  const { entries, skippedRows, plan } = preview

  const importing = useAction(async () => {
    const { importedCount } = await writeEntries({
      bookId,
      entries,
      reportProgress: progress.startTask(),
    })
    showToast(t('import.imported', { count: importedCount }))
    onImported()
  })

  const footer =
    plan.newEntries.length > 0 ? (
      <TaskButton
        label={t('import.action', { count: plan.newEntries.length })}
        busyLabel={t('import.writing')}
        task={importing}
        progress={progress}
        onPress={importing.run}
      />
    ) : (
      <Button label={t('common.chooseAnotherFile')} onPress={onBack} />
    )
  return (
    <StackScreen title={t('import.previewTitle')} footer={footer} onBack={onBack}>
      <FlatList
        data={skippedRows}
        keyExtractor={(row) => String(row.rowNumber)}
        ListHeaderComponent={<ImportSummary preview={preview} />}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === skippedRows.length - 1}>
            <ListRow
              title={t('import.skippedRow', {
                number: item.rowNumber,
                reason: t(`import.skipReasons.${item.reason}`),
              })}
              subtitle={item.excerpt}
              subtitleLines={1}
            />
          </CardSlice>
        )}
      />
    </StackScreen>
  )
}

// Memoized, because it sums every entry and the screen re-renders with each step of progress.
const ImportSummary = memo(function ImportSummary({
  preview: { fileName, skippedRows, plan },
}: {
  preview: ImportPreview
}): ReactNode {
  const { t } = useTranslation()
  const book = useActiveBook()
  const language = useLanguage()
  const formatMoney = useFormatMoney()
  const { newEntries, newCategories, duplicateCount } = plan
  const range = getDateRange(newEntries)

  function formatTotal(type: EntryType): string {
    return formatMoney(sumBy(newEntries, (entry) => (entry.type === type ? entry.amountMinor : 0)))
  }

  return (
    <ListToolbar>
      <Card>
        <Text role="heading" variant="title">
          {t('import.newEntries', { count: newEntries.length })}
        </Text>
        <DetailRow label={t('common.file')} value={fileName} />
        <DetailRow label={t('export.book')} value={book.name} />
        {range && <DetailRow label={t('common.period')} value={formatDateRange(range, language)} />}
        {range && (
          <DetailRow
            label={t('entries.types.income')}
            value={formatTotal('income')}
            valueColor="incomeText"
          />
        )}
        {range && <DetailRow label={t('entries.types.expense')} value={formatTotal('expense')} />}
      </Card>
      {duplicateCount > 0 && (
        <Banner
          tone="info"
          icon="checkmark-done"
          message={t('import.duplicates', { count: duplicateCount })}
        />
      )}
      {newCategories.length > 0 && (
        <Banner
          tone="info"
          icon="pricetags"
          title={t('import.newCategories', { count: newCategories.length })}
          message={newCategories.map(({ name }) => name).join(', ')}
        />
      )}
      {skippedRows.length > 0 && (
        <Section title={t('import.skippedRows', { count: skippedRows.length })} />
      )}
    </ListToolbar>
  )
})

const styles = StyleSheet.create({ list: { paddingBottom: SPACE.lg } })

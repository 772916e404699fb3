import type { Reader } from '@/db/database'
import { getCategoryName } from '@/features/categories/category-name'
import { escapeCsvText } from '@/lib/csv'
import { getMinorUnitDigits } from '@/lib/currency'
import { formatPlainAmount } from '@/lib/money'

import type { ExportRequest, WriteRows } from './export-request'
import { getPeriodSummary } from './period-summary'

export async function writeSummaryCsv(
  reader: Reader,
  { books, range, language }: ExportRequest,
  writeRows: WriteRows,
): Promise<void> {
  await writeRows([['section', 'name', 'amount', 'currency']])
  for (const { id, currency } of books) {
    const { figures, categoryTotals } = await getPeriodSummary(reader, id, range)
    const createRow = (section: string, name: string, amountMinor: number): string[] => [
      section,
      escapeCsvText(name),
      formatPlainAmount(amountMinor, getMinorUnitDigits(currency)),
      currency,
    ]
    await writeRows([
      ...figures.map(({ label, amountMinor }) => createRow('summary', label, amountMinor)),
      ...categoryTotals.map(({ category, amountMinor }) =>
        createRow(category.kind, getCategoryName(category, language), amountMinor),
      ),
    ])
  }
}

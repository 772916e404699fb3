import type { Reader } from '@/db/database'
import type { Book } from '@/db/schema'
import { getCategoryName } from '@/features/categories/category-name'
import { getCategoryNames } from '@/features/categories/category-store'
import { listEntries } from '@/features/entries/entry-list-store'
import { formatTags } from '@/features/entries/tags'
import { formatDate, formatDateRange } from '@/lib/date-format'
import { formatMoney } from '@/lib/money'
import { html } from '@/lib/paper/html'
import { type Block, createBand, renderPaper } from '@/lib/paper/paper'
import { createTableRows, type TableColumn } from '@/lib/paper/table'
import { joinLines } from '@/lib/paper/text-metrics'

import { type ExportRequest, MAX_PDF_ENTRY_COUNT } from './export-request'
import { getPeriodSummary } from './period-summary'

function createTitledTable(title: string, columns: TableColumn[]): Block[] {
  const [firstRow, ...otherRows] = createTableRows(columns)
  if (!firstRow) return []
  return [
    { content: html`<h3 class="spaced">${title}</h3>`, height: 42 },
    { ...firstRow, keepsWithPrevious: true },
    ...otherRows,
  ]
}

function createAmountColumns(
  rows: { type: string; amountMinor: number }[],
  { currency }: Book,
): TableColumn[] {
  return Object.entries({ income: 'In', expense: 'Out' }).map(([type, title]) => ({
    title,
    texts: rows.map((row) => (row.type === type ? formatMoney(row.amountMinor, currency) : '')),
    minWidth: 100,
    isNumeric: true,
  }))
}

async function createSummaryBlocks(
  reader: Reader,
  book: Book,
  { range, language }: ExportRequest,
): Promise<Block[]> {
  const { figures, categoryTotals } = await getPeriodSummary(reader, book.id, range)
  const renderedFigures = figures.map(
    ({ label, amountMinor }) =>
      html`<div><div class="label">${label}</div><h3>${formatMoney(amountMinor, book.currency)}</h3></div>`,
  )
  const amounts = categoryTotals.map(({ category, amountMinor }) => ({
    type: category.kind,
    amountMinor,
  }))
  return [
    { content: html`<div class="panel split">${renderedFigures}</div>`, height: 86 },
    ...createTitledTable('Totals by category', [
      {
        title: 'Category',
        texts: categoryTotals.map(({ category }) => getCategoryName(category, language)),
      },
      ...createAmountColumns(amounts, book),
    ]),
  ]
}

async function createEntryBlocks(
  reader: Reader,
  book: Book,
  { range, language }: ExportRequest,
): Promise<Block[]> {
  const categoryNames = await getCategoryNames(reader, book.id, language)
  const entries = await listEntries(
    reader,
    { bookId: book.id, range },
    { direction: 'asc', cursor: null, limit: MAX_PDF_ENTRY_COUNT },
  )
  return createTitledTable('Entries', [
    { title: 'Date', texts: entries.map((entry) => formatDate(entry.date, 'en')), minWidth: 96 },
    {
      title: 'Category',
      texts: entries.map((entry) => categoryNames.get(entry.categoryId) ?? ''),
      minWidth: 124,
    },
    {
      title: 'Note',
      texts: entries.map((entry) => joinLines(`${entry.note} ${formatTags(entry.tags)}`.trim())),
    },
    ...createAmountColumns(entries, book),
  ])
}

/** Each book starts a new page with its own totals, since books may differ in currency. */
export async function renderReportPaper(reader: Reader, request: ExportRequest): Promise<string> {
  const hasEntries = request.kind === 'entriesPdf'
  const title = hasEntries ? 'Cash book' : 'Summary'
  const subtitle = request.range ? formatDateRange(request.range, 'en') : 'All dates'
  const blocks: Block[] = []
  for (const book of request.books) {
    blocks.push(
      createBand({ name: book.name, details: `Amounts in ${book.currency}`, title, subtitle }),
      ...(await createSummaryBlocks(reader, book, request)),
    )
    if (hasEntries) blocks.push(...(await createEntryBlocks(reader, book, request)))
  }
  return renderPaper(`${title}, ${subtitle}`, blocks)
}

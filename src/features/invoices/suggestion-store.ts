import { and, desc, eq, max } from 'drizzle-orm'

import type { Reader } from '@/db/database'
import { containsText, getRowId } from '@/db/expressions'
import { invoiceLines, invoices } from '@/db/schema'
import { deduplicateBy } from '@/lib/collections'
import { normalizeText } from '@/lib/text'

import type { InvoiceClient, InvoiceLine } from './invoice'
import { CLIENT_COLUMNS, LINE_COLUMNS } from './invoice-store'

export const SUGGESTION_COUNT = 8
const ITEM_SAMPLE_SIZE = 1000

/** Lists the clients whose name contains `text`, each as on its latest invoice, the most recent first. */
export async function listClientSuggestions(
  reader: Reader,
  bookId: string,
  text: string,
): Promise<InvoiceClient[]> {
  // With a single max(), SQLite takes the other columns from the row that holds the maximum.
  const latestSequence = max(getRowId(invoices))
  const rows = await reader
    .select({ client: CLIENT_COLUMNS, latestSequence })
    .from(invoices)
    .where(and(eq(invoices.bookId, bookId), containsText(invoices.clientKey, text)))
    .groupBy(invoices.clientKey)
    .orderBy(desc(latestSequence))
    .limit(SUGGESTION_COUNT)
  return rows.map((row) => row.client)
}

/** Lists the distinct items of a book's latest invoice lines, the most recent first. */
export async function listRecentItems(reader: Reader, bookId: string): Promise<InvoiceLine[]> {
  const lines = await reader
    .select(LINE_COLUMNS)
    .from(invoices)
    .innerJoin(invoiceLines, eq(invoiceLines.invoiceId, invoices.id))
    .where(eq(invoices.bookId, bookId))
    .orderBy(desc(invoices.date), desc(getRowId(invoices)))
    .limit(ITEM_SAMPLE_SIZE)
  return deduplicateBy(lines, (line) => normalizeText(line.description))
}

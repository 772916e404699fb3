import type { Reader } from '@/db/database'
import type { Cursor, Page } from '@/db/pagination'
import { getSellerProfile } from '@/features/settings/seller-profile'
import { getSettings } from '@/features/settings/settings-store'

import { resolveTaxType } from './gst-rules'
import {
  type InvoiceListItem,
  type InvoiceQuery,
  listStoredInvoicePage,
} from './invoice-list-store'
import { listStoredInvoices } from './invoice-store'
import { getDocumentTotals } from './invoice-totals'

/** Maps each of `draftIds` to its total under the current seller profile. */
async function calculateDraftTotals(
  reader: Reader,
  draftIds: string[],
): Promise<Map<string, number>> {
  if (draftIds.length === 0) return new Map()
  const seller = getSellerProfile(await getSettings(reader))
  const drafts = await listStoredInvoices(reader, draftIds)
  return new Map(
    drafts.map(({ id, content }) => {
      const taxType = resolveTaxType({ seller, content }, { isDraft: true })
      return [id, getDocumentTotals({ content, taxType }).totalMinor]
    }),
  )
}

/** Lists one page of invoices, the newest first. */
export async function listInvoicePage(
  reader: Reader,
  query: InvoiceQuery,
  cursor: Cursor | null,
): Promise<Page<InvoiceListItem>> {
  const { items, nextCursor } = await listStoredInvoicePage(reader, query, cursor)
  const draftIds = items.filter((item) => item.status === 'draft').map((draft) => draft.id)
  const draftTotals = await calculateDraftTotals(reader, draftIds)
  return {
    items: items.map((item) => ({
      ...item,
      totalMinor: draftTotals.get(item.id) ?? item.totalMinor,
    })),
    nextCursor,
  }
}

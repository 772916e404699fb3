import * as z from 'zod'

import { ENTRY_TYPES } from '@/db/schema'
import { dateSchema } from '@/lib/validation'

import type { EntryValues } from './entry-store'

export const entryFilterSchema = z.object({
  range: z.object({ startDate: dateSchema, endDate: dateSchema }).nullable(),
  type: z.enum(ENTRY_TYPES).nullable(),
  categoryId: z.string().nullable(),
})

/** Null leaves a field unfiltered. Search text is not part of it, because this is stored unencrypted. */
export type EntryFilter = z.infer<typeof entryFilterSchema>

export const EMPTY_FILTER: EntryFilter = { range: null, type: null, categoryId: null }

export function isFilterActive({ range, type, categoryId }: EntryFilter): boolean {
  return range !== null || type !== null || categoryId !== null
}

export function isHiddenByFilter(
  entry: EntryValues,
  { range, type, categoryId }: EntryFilter,
): boolean {
  return (
    (range !== null && (entry.date < range.startDate || entry.date > range.endDate)) ||
    (type !== null && entry.type !== type) ||
    (categoryId !== null && entry.categoryId !== categoryId)
  )
}

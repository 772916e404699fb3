import * as z from 'zod'

import { ENTRY_TYPES, type EntryType, MAX_NOTE_LENGTH } from '@/db/schema'
import { requiredCategorySchema } from '@/features/categories/category-form'
import { evaluateExpression } from '@/lib/calculator'
import type { CurrencyCode } from '@/lib/currency'
import { type LocalDate, toLocalDate } from '@/lib/dates'
import { formatAmountInput } from '@/lib/money'
import { createAmountSchema, createOptionalTextSchema, dateSchema } from '@/lib/validation'

import type { EntryValues } from './entry-store'

export interface EntryDraft {
  type: EntryType
  /** The calculator's text, such as `120+35`. */
  expression: string
  categoryId: string | null
  date: LocalDate
  tags: string[]
  note: string
}

export function createEntryDraft(now: Date): EntryDraft {
  return {
    type: 'expense',
    expression: '',
    categoryId: null,
    date: toLocalDate(now),
    tags: [],
    note: '',
  }
}

export function toEntryDraft(
  { type, amountMinor, categoryId, date, tags, note }: EntryValues,
  currency: CurrencyCode,
): EntryDraft {
  return {
    type,
    expression: formatAmountInput(amountMinor, currency),
    categoryId,
    date,
    tags,
    note,
  }
}

/** The draft after "Save and new". Type, category and date stay, for a run of similar entries. */
export function createFollowingDraft(draft: EntryDraft): EntryDraft {
  return { ...draft, expression: '', tags: [], note: '' }
}

export function createEntrySchema(currency: CurrencyCode): z.ZodType<EntryValues, EntryDraft> {
  return z
    .object({
      type: z.enum(ENTRY_TYPES),
      expression: createAmountSchema(currency, {
        parseText: evaluateExpression,
        invalidCode: 'expressionInvalid',
      }),
      categoryId: requiredCategorySchema,
      date: dateSchema,
      tags: z.array(z.string()),
      note: createOptionalTextSchema(MAX_NOTE_LENGTH),
    })
    .transform(({ expression, ...values }) => ({ ...values, amountMinor: expression }))
}

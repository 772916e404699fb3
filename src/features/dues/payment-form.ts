import * as z from 'zod'

import type { Category } from '@/db/schema'
import { requiredCategorySchema } from '@/features/categories/category-form'
import { sumBy } from '@/lib/collections'
import type { CurrencyCode } from '@/lib/currency'
import type { LocalDate } from '@/lib/dates'
import { formatAmountInput } from '@/lib/money'
import { createAmountSchema, dateSchema } from '@/lib/validation'

import type { Due } from './due-store'
import type { PaymentValues } from './payment-service'

export interface PaymentDraft {
  amount: string
  date: LocalDate
  recordsEntry: boolean
  entryAmount: string
  categoryId: string | null
}

/** Starts with the whole outstanding amount. `categories` are of the entry's type, the most used first. */
export function createPaymentDraft(
  dues: Due[],
  categories: Category[],
  currency: CurrencyCode,
  today: LocalDate,
): PaymentDraft {
  const amount = formatAmountInput(
    sumBy(dues, (due) => due.outstandingMinor),
    currency,
  )
  const category = categories.find(({ defaultKey }) => defaultKey === 'purchases') ?? categories[0]
  // An entry that was kept from an undone payment already stands for this money.
  const recordsEntry = dues.every((due) => due.keptEntryId === null)
  return {
    amount,
    date: today,
    recordsEntry,
    entryAmount: amount,
    categoryId: category?.id ?? null,
  }
}

/** The entry's fields are validated only while `recordsEntry` is on. */
export function createPaymentSchema(
  currency: CurrencyCode,
  entryNote: string,
): z.ZodType<PaymentValues, PaymentDraft> {
  const amountSchema = createAmountSchema(currency)
  const paymentFields = { amount: amountSchema, date: dateSchema }
  return z
    .discriminatedUnion('recordsEntry', [
      z.object({
        ...paymentFields,
        recordsEntry: z.literal(true),
        entryAmount: amountSchema,
        categoryId: requiredCategorySchema,
      }),
      z.object({
        ...paymentFields,
        recordsEntry: z.literal(false),
        entryAmount: z.string(),
        categoryId: z.string().nullable(),
      }),
    ])
    .transform((draft) => ({
      amountMinor: draft.amount,
      date: draft.date,
      entry: draft.recordsEntry
        ? { amountMinor: draft.entryAmount, categoryId: draft.categoryId, note: entryNote }
        : null,
    }))
}

import * as z from 'zod'

import { DUE_DIRECTIONS, MAX_NOTE_LENGTH } from '@/db/schema'
import type { CurrencyCode } from '@/lib/currency'
import { type LocalDate, shiftDate } from '@/lib/dates'
import { formatAmountInput } from '@/lib/money'
import {
  createAmountSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  dateSchema,
  failWith,
} from '@/lib/validation'

import { contactSchema } from './contact'
import type { DueValues } from './due-store'

export const MAX_PARTY_NAME_LENGTH = 100
const DEFAULT_CREDIT_DAY_COUNT = 7

export const partyNameSchema = createRequiredTextSchema(MAX_PARTY_NAME_LENGTH, 'nameRequired')

export type DueDraft = Omit<DueValues, 'amountMinor'> & { amount: string }

export function createDueDraft(
  { direction, party, contact }: Pick<DueValues, 'direction' | 'party' | 'contact'>,
  today: LocalDate,
): DueDraft {
  return {
    direction,
    party,
    contact,
    amount: '',
    note: '',
    date: today,
    dueDate: shiftDate(today, DEFAULT_CREDIT_DAY_COUNT),
  }
}

export function toDueDraft(
  { direction, party, contact, amountMinor, note, date, dueDate }: DueValues,
  currency: CurrencyCode,
): DueDraft {
  return {
    direction,
    party,
    contact,
    amount: formatAmountInput(amountMinor, currency),
    note,
    date,
    dueDate,
  }
}

export function createDueSchema(currency: CurrencyCode): z.ZodType<DueValues, DueDraft> {
  return z
    .object({
      direction: z.enum(DUE_DIRECTIONS),
      party: partyNameSchema,
      amount: createAmountSchema(currency),
      date: dateSchema,
      dueDate: dateSchema,
      contact: contactSchema,
      note: createOptionalTextSchema(MAX_NOTE_LENGTH),
    })
    .refine(({ date, dueDate }) => dueDate >= date, {
      ...failWith('dueDateBeforeDate'),
      path: ['dueDate'],
    })
    .transform(({ amount, ...values }) => ({ ...values, amountMinor: amount }))
}

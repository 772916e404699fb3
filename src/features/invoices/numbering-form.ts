import * as z from 'zod'

import { createOptionalTextSchema, failWith } from '@/lib/validation'

import type { InvoiceNumbering } from './invoice'

/** With the hyphen and a six-digit sequence, a number stays within Rule 46's 16 characters. */
export const MAX_PREFIX_LENGTH = 9
/** One digit fewer than a number can hold, which leaves room for the invoices that follow. */
export const MAX_SEQUENCE_LENGTH = 5

type NumberingDraft = Record<keyof InvoiceNumbering, string>

export const numberingSchema: z.ZodType<InvoiceNumbering, NumberingDraft> = z.object({
  invoicePrefix: createOptionalTextSchema(MAX_PREFIX_LENGTH)
    .toUpperCase()
    .regex(/^[A-Z0-9]([A-Z0-9/-]*[A-Z0-9])?$/, failWith('prefixInvalid')),
  nextInvoiceSequence: createOptionalTextSchema(MAX_SEQUENCE_LENGTH)
    .regex(/^0*[1-9]\d*$/, failWith('sequenceInvalid'))
    .transform(Number),
})

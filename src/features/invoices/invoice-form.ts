import * as z from 'zod'

import { contactSchema } from '@/features/dues/contact'
import { partyNameSchema } from '@/features/dues/due-form'
import { MAX_ADDRESS_LENGTH } from '@/features/settings/seller-profile'
import type { LocalDate } from '@/lib/dates'
import { STATE_CODES } from '@/lib/gst-states'
import { optionalGstinSchema } from '@/lib/gstin'
import { createOptionalTextSchema, dateSchema, failWith } from '@/lib/validation'

import {
  getDueDate,
  type InvoiceClient,
  type InvoiceContent,
  type InvoiceDetails,
  type InvoiceLine,
} from './invoice'

export const MAX_LINE_COUNT = 500
export const MAX_INVOICE_NOTES_LENGTH = 500
export const MAX_COUNTRY_LENGTH = 60

export function createInvoiceContent(today: LocalDate): InvoiceContent {
  return {
    date: today,
    dueDate: null,
    client: {
      clientName: '',
      clientContact: '',
      clientGstin: '',
      clientAddress: '',
      clientStateCode: null,
    },
    details: {
      placeOfSupply: null,
      pricesIncludeGst: false,
      exportCountry: '',
      exportWithIgst: false,
      exchangeRate: '',
      notes: '',
    },
    lines: [],
  }
}

/** A copy for a new invoice. The dates and the exchange rate belong to the original's day. */
export function duplicateInvoiceContent(content: InvoiceContent, today: LocalDate): InvoiceContent {
  return {
    ...content,
    date: today,
    dueDate: null,
    details: { ...content.details, exchangeRate: '' },
  }
}

export const clientSchema: z.ZodType<InvoiceClient, InvoiceClient> = z.object({
  clientName: partyNameSchema,
  clientContact: contactSchema,
  clientGstin: optionalGstinSchema,
  clientAddress: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
  clientStateCode: z.enum(STATE_CODES).nullable(),
})

export const detailsSchema: z.ZodType<InvoiceDetails, InvoiceDetails> = z.object({
  placeOfSupply: z.enum(STATE_CODES).nullable(),
  pricesIncludeGst: z.boolean(),
  exportCountry: createOptionalTextSchema(MAX_COUNTRY_LENGTH),
  exportWithIgst: z.boolean(),
  exchangeRate: z
    .string()
    .trim()
    .refine(
      (text) => text === '' || (/^\d{1,4}(\.\d{1,6})?$/.test(text) && Number(text) > 0),
      failWith('exchangeRateInvalid'),
    ),
  notes: createOptionalTextSchema(MAX_INVOICE_NOTES_LENGTH),
})

/** The client, the details and each line were validated by their own sheets. */
export const invoiceContentSchema: z.ZodType<InvoiceContent, InvoiceContent> = z
  .object({
    date: dateSchema,
    dueDate: dateSchema.nullable(),
    client: z
      .custom<InvoiceClient>()
      .refine((client) => client.clientName !== '', failWith('clientRequired')),
    details: z.custom<InvoiceDetails>(),
    lines: z.custom<InvoiceLine[]>(),
  })
  .refine((content) => getDueDate(content) >= content.date, {
    ...failWith('dueDateBeforeDate'),
    path: ['dueDate'],
  })

import * as z from 'zod'

import { type CurrencyCode, getMinorUnitDigits } from '@/lib/currency'
import { Decimal } from '@/lib/decimal'
import { formatAmountInput, getMaxAmountMinor } from '@/lib/money'
import {
  createAmountSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  failWith,
} from '@/lib/validation'

import type { InvoiceLine } from './invoice'
import { calculateLinePrice } from './invoice-totals'

export const MAX_DESCRIPTION_LENGTH = 300
export const MAX_UNIT_LENGTH = 10

const QUANTITY_PATTERN = /^\d{0,7}(\.\d{0,3})?$/
const OPTIONAL_HSN_CODE_PATTERN = /^(\d{4}|\d{6}|\d{8})?$/

export type LineDraft = Omit<InvoiceLine, 'unitPriceMinor'> & { unitPrice: string }

export function createLineDraft(gstRate: number): LineDraft {
  return { description: '', quantity: '1', unitPrice: '', gstRate, hsnCode: '', unit: '' }
}

export function toLineDraft(
  { unitPriceMinor, ...line }: InvoiceLine,
  currency: CurrencyCode,
): LineDraft {
  return { ...line, unitPrice: formatAmountInput(unitPriceMinor, currency) }
}

export function createLineSchema(currency: CurrencyCode): z.ZodType<InvoiceLine, LineDraft> {
  const maxAmountMinor = getMaxAmountMinor(getMinorUnitDigits(currency))
  return z
    .object({
      description: createRequiredTextSchema(MAX_DESCRIPTION_LENGTH, 'descriptionRequired'),
      quantity: z
        .string()
        .trim()
        .refine(
          (text) => QUANTITY_PATTERN.test(text) && Number(text) > 0,
          failWith('quantityInvalid'),
        ),
      unitPrice: createAmountSchema(currency, { allowZero: true }),
      gstRate: z.number(),
      hsnCode: z.string().trim().regex(OPTIONAL_HSN_CODE_PATTERN, failWith('hsnCodeInvalid')),
      unit: createOptionalTextSchema(MAX_UNIT_LENGTH),
    })
    .transform(({ unitPrice, quantity, ...line }) => ({
      ...line,
      quantity: new Decimal(quantity).toFixed(),
      unitPriceMinor: unitPrice,
    }))
    .pipe(
      z.custom<InvoiceLine>().refine((line) => calculateLinePrice(line) <= maxAmountMinor, {
        ...failWith('lineTooLarge'),
        path: ['unitPrice'],
      }),
    )
}

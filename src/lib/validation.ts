import * as z from 'zod'

import type validationMessages from '@/locales/en/validation.json'

import { type CurrencyCode, getMinorUnitDigits } from './currency'
import { isSupportedDate } from './dates'
import { getMaxAmountMinor, parseAmount } from './money'

/** Schemas carry these codes as their messages; the form shows the translation. */
export type ValidationCode = keyof typeof validationMessages

export type FieldErrors<Draft> = Partial<Record<keyof Draft, ValidationCode>>

export type ValidationResult<Draft, Values> =
  { isValid: true; values: Values } | { isValid: false; errors: FieldErrors<Draft> }

/** Type-checks a validation code for use as the message parameter of a zod check. */
export function failWith(code: ValidationCode): { message: ValidationCode } {
  return { message: code }
}

/** Parses `draft`, keeping the first error of each field in the order of the schema. */
export function validateDraft<Draft, Values>(
  schema: z.ZodType<Values, Draft>,
  draft: Draft,
): ValidationResult<Draft, Values> {
  const result = schema.safeParse(draft)
  if (result.success) return { isValid: true, values: result.data }
  const errors: FieldErrors<Draft> = {}
  for (const issue of result.error.issues) {
    errors[issue.path[0] as keyof Draft] ??= issue.message as ValidationCode
  }
  return { isValid: false, errors }
}

export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, failWith('textTooLong'))
}

export function createRequiredTextSchema(
  maxLength: number,
  emptyCode: ValidationCode,
): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, failWith(emptyCode))
}

export const dateSchema = z.string().refine(isSupportedDate, failWith('dateOutOfRange'))

interface AmountSchemaOptions {
  allowZero?: boolean
  parseText?: (text: string, minorUnitDigits: number) => number | null
  invalidCode?: ValidationCode
}

/** Turns typed text into minor units, above zero and up to the largest single amount. */
export function createAmountSchema(
  currency: CurrencyCode,
  {
    allowZero = false,
    parseText = parseAmount,
    invalidCode = 'amountInvalid',
  }: AmountSchemaOptions = {},
): z.ZodType<number, string> {
  const minorUnitDigits = getMinorUnitDigits(currency)
  return z
    .string()
    .trim()
    .min(1, failWith('amountRequired'))
    .transform((text) => parseText(text, minorUnitDigits))
    .pipe(
      z
        .number(failWith(invalidCode))
        .min(allowZero ? 0 : 1, failWith('amountNotPositive'))
        .max(getMaxAmountMinor(minorUnitDigits), failWith('amountTooLarge')),
    )
}

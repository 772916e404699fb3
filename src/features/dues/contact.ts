import * as z from 'zod'

import { createOptionalTextSchema, failWith } from '@/lib/validation'

import { normalizePhoneNumber } from './phone-number'

export const MAX_CONTACT_LENGTH = 100

export function isEmailAddress(contact: string): boolean {
  return z.regexes.email.test(contact)
}

/** A phone number, an e-mail address or nothing. */
export const contactSchema = createOptionalTextSchema(MAX_CONTACT_LENGTH).refine(
  (contact) => contact === '' || isEmailAddress(contact) || normalizePhoneNumber(contact) !== null,
  failWith('contactInvalid'),
)

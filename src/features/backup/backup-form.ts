import * as z from 'zod'

import { failWith } from '@/lib/validation'

const MIN_PASSPHRASE_LENGTH = 8

// Outer spaces are dropped, since a keyboard may add one unseen.
export const newPassphraseSchema = z
  .object({
    passphrase: z.string().trim().min(MIN_PASSPHRASE_LENGTH, failWith('passphraseTooShort')),
    confirmation: z.string().trim(),
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    ...failWith('passphraseMismatch'),
    path: ['confirmation'],
  })

export const passphraseSchema = z.object({
  passphrase: z.string().trim().min(1, failWith('passphraseRequired')),
})

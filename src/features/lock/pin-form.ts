import * as z from 'zod'

import { failWith } from '@/lib/validation'

export const MIN_PIN_LENGTH = 4
export const MAX_PIN_LENGTH = 6

const pinSchema = z
  .string()
  .regex(new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`), failWith('pinLength'))

export const currentPinSchema = z.object({ pin: pinSchema })

export const newPinSchema = z
  .object({ pin: pinSchema, confirmation: z.string() })
  .refine(({ pin, confirmation }) => pin === confirmation, {
    ...failWith('pinMismatch'),
    path: ['confirmation'],
  })

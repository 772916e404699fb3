import * as z from 'zod'

import { type Book, MAX_BOOK_NAME_LENGTH } from '@/db/schema'
import { CURRENCY_CODES } from '@/lib/currency'
import { createRequiredTextSchema } from '@/lib/validation'

export type BookDraft = Pick<Book, 'name' | 'currency' | 'color'>

export const bookSchema: z.ZodType<BookDraft, BookDraft> = z.object({
  name: createRequiredTextSchema(MAX_BOOK_NAME_LENGTH, 'nameRequired'),
  currency: z.enum(CURRENCY_CODES),
  color: z.string(),
})

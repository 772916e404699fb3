import * as z from 'zod'

import { type Category, CATEGORY_ICONS, MAX_CATEGORY_NAME_LENGTH } from '@/db/schema'
import { createRequiredTextSchema, failWith } from '@/lib/validation'

export type CategoryDraft = Pick<Category, 'name' | 'icon' | 'color'>

/** The category field of another form, which starts with none chosen. */
export const requiredCategorySchema = z
  .string()
  .nullable()
  .pipe(z.string(failWith('categoryRequired')))

export const categorySchema: z.ZodType<CategoryDraft, CategoryDraft> = z.object({
  name: createRequiredTextSchema(MAX_CATEGORY_NAME_LENGTH, 'nameRequired'),
  icon: z.enum(CATEGORY_ICONS),
  color: z.string(),
})

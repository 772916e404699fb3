import * as z from 'zod'

import { requiredCategorySchema } from '@/features/categories/category-form'
import type { CurrencyCode } from '@/lib/currency'
import { createAmountSchema } from '@/lib/validation'

export interface BudgetDraft {
  categoryId: string | null
  limit: string
}

export function createBudgetSchema(
  currency: CurrencyCode,
): z.ZodType<{ categoryId: string; limit: number }, BudgetDraft> {
  return z.object({ limit: createAmountSchema(currency), categoryId: requiredCategorySchema })
}

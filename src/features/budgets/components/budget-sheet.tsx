import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { AmountField } from '@/components/fields/amount-field'
import { useForm } from '@/components/hooks/use-form'
import { ConfirmSheet } from '@/components/sheets/confirm-sheet'
import { FormSheet } from '@/components/sheets/form-sheet'
import { useOpenSheet, useSheetControls } from '@/components/sheets/sheet-provider'
import { useLanguage } from '@/components/theme/appearance'
import type { Category } from '@/db/schema'
import { useCommand } from '@/db/use-database'
import { useActiveBook } from '@/features/books/use-books'
import { CategoryChipsField } from '@/features/categories/components/category-chips-field'
import { useCategoryName } from '@/features/categories/use-categories'
import { formatMonth } from '@/lib/date-format'
import { formatAmountInput } from '@/lib/money'
import type { Month } from '@/lib/months'

import { createBudgetSchema } from '../budget-form'
import { type BudgetStatus, deleteBudget, setBudgetLimit } from '../budget-store'
import { useAlertPermission } from '../use-budget-alerts'

interface BudgetSheetProps {
  month: Month
  /** The budget to edit. Without it, the sheet adds one for one of `categories`. */
  budget?: BudgetStatus
  categories?: Category[]
}

export function BudgetSheet({ month, budget, categories = [] }: BudgetSheetProps): ReactNode {
  const { t } = useTranslation()
  const { id: bookId, currency } = useActiveBook()
  const monthName = formatMonth(month, useLanguage())
  const getName = useCategoryName()
  const openSheet = useOpenSheet()
  const { closeSheet } = useSheetControls()
  const { permission, requestPermission } = useAlertPermission()
  const saveBudget = useCommand(setBudgetLimit)
  const removeBudget = useCommand(deleteBudget)

  const form = useForm({
    initialDraft: {
      categoryId: budget?.category.id ?? null,
      limit: budget ? formatAmountInput(budget.limitMinor, currency) : '',
    },
    schema: useMemo(() => createBudgetSchema(currency), [currency]),
    async onSubmit({ categoryId, limit }) {
      await saveBudget({ bookId, categoryId, month, limitMinor: limit })
      closeSheet()
      // If the request fails, the banner on Budgets offers it again.
      if (!budget && permission === 'undetermined') requestPermission().catch(() => undefined)
    },
  })

  function confirmRemoval(categoryId: string): void {
    openSheet(
      <ConfirmSheet
        title={t('budgets.removeTitle')}
        message={t('budgets.removeMessage', { month: monthName })}
        confirmLabel={t('common.remove')}
        isDestructive
        onConfirm={() => removeBudget({ bookId, categoryId, month }).then(closeSheet)}
      />,
    )
  }

  return (
    <FormSheet
      title={
        budget ? t('budgets.editTitle', { category: getName(budget.category) }) : t('budgets.add')
      }
      form={form}
      deleteAction={
        budget && { label: t('budgets.remove'), onPress: () => confirmRemoval(budget.category.id) }
      }
    >
      {!budget && (
        <CategoryChipsField categories={categories} {...form.getFieldProps('categoryId')} />
      )}
      <AmountField
        label={t('budgets.limit')}
        hint={t('budgets.limitHint', { month: monthName })}
        currency={currency}
        autoFocus={budget !== undefined}
        {...form.getFieldProps('limit')}
      />
    </FormSheet>
  )
}

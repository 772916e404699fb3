import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { joinDetails } from '@/components/data/list-row'
import { ErrorState } from '@/components/data/empty-state'
import { SwitchField } from '@/components/data/switch-row'
import { AmountField } from '@/components/fields/amount-field'
import { DateField } from '@/components/fields/date-field'
import { FieldPair } from '@/components/fields/field-pair'
import { SelectField } from '@/components/fields/select-field'
import { useForm } from '@/components/hooks/use-form'
import { FormSheet } from '@/components/sheets/form-sheet'
import { Sheet } from '@/components/sheets/sheet'
import { useSheetControls } from '@/components/sheets/sheet-provider'
import { Text } from '@/components/ui/text'
import { useShowToast } from '@/components/ui/toast'
import type { Category } from '@/db/schema'
import { useActiveBook, useFormatMoney } from '@/features/books/use-books'
import { useAlertingCommand } from '@/features/budgets/use-budget-alerts'
import { useCategories, useCategoryOptions } from '@/features/categories/use-categories'
import { sumBy } from '@/lib/collections'
import { useToday } from '@/platform/today'
import { usePlatform } from '@/platform/use-platform'

import type { Due } from '../due-store'
import { createPaymentDraft, createPaymentSchema } from '../payment-form'
import { PAYMENT_ENTRY_TYPES, recordPayment } from '../payment-service'

interface PaymentSheetProps {
  /** One due, or all open dues of one party in one direction. */
  dues: [Due, ...Due[]]
}

/** Records a payment. Settle on Dues and Mark paid on an invoice both open this sheet. */
export function PaymentSheet({ dues }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation()
  const categoriesQuery = useCategories()
  const entryType = PAYMENT_ENTRY_TYPES[dues[0].direction]
  if (categoriesQuery.data) {
    return (
      <PaymentForm
        dues={dues}
        categories={categoriesQuery.data.filter(
          ({ kind, archived }) => kind === entryType && !archived,
        )}
      />
    )
  }
  return (
    categoriesQuery.error && (
      <Sheet title={t('dues.settle')}>
        <ErrorState error={categoriesQuery.error} onRetry={categoriesQuery.refetch} />
      </Sheet>
    )
  )
}

function PaymentForm({
  dues,
  categories,
}: PaymentSheetProps & { categories: Category[] }): ReactNode {
  const { t } = useTranslation()
  const { haptics } = usePlatform()
  const { currency } = useActiveBook()
  const { closeSheet } = useSheetControls()
  const formatMoney = useFormatMoney()
  const showToast = useShowToast()
  const categoryOptions = useCategoryOptions(categories)
  const savePayment = useAlertingCommand(recordPayment)
  const [{ id, bookId, party, partyKey, direction, invoiceNumber }] = dues
  const isSingleDue = dues.length === 1
  const entryNote = joinDetails(party, isSingleDue && invoiceNumber)

  const form = useForm({
    initialDraft: createPaymentDraft(dues, categories, currency, useToday()),
    schema: useMemo(() => createPaymentSchema(currency, entryNote), [currency, entryNote]),
    async onSubmit(values) {
      await savePayment({
        ...values,
        target: { bookId, partyKey, direction, dueId: isSingleDue ? id : undefined },
      })
      haptics.playSuccess()
      showToast(t('dues.paymentSaved', { amount: formatMoney(values.amountMinor) }))
      closeSheet()
    },
  })

  return (
    <FormSheet
      title={t(`dues.paymentTitles.${direction}`, { party })}
      form={form}
      submitLabel={t('dues.recordPayment')}
    >
      <Text color="textSecondary">
        {t(isSingleDue ? 'dues.paymentHint' : 'dues.partyPaymentHint', {
          amount: formatMoney(sumBy(dues, (due) => due.outstandingMinor)),
        })}
      </Text>
      <FieldPair>
        <AmountField
          label={t('common.amount')}
          currency={currency}
          {...form.getFieldProps('amount')}
          onChange={(amount) => form.updateDraft({ amount, entryAmount: amount })}
        />
        <DateField label={t('common.date')} {...form.getFieldProps('date')} />
      </FieldPair>
      <SwitchField
        title={t(`dues.recordEntry.${direction}`)}
        subtitle={dues.some((due) => due.keptEntryId !== null) ? t('dues.entryKept') : undefined}
        {...form.getFieldProps('recordsEntry')}
      />
      {form.draft.recordsEntry && (
        <SelectField
          label={t('categories.category')}
          options={categoryOptions}
          {...form.getFieldProps('categoryId')}
        />
      )}
      {form.draft.recordsEntry && dues.some((due) => due.invoiceId !== null) && (
        <AmountField
          label={t('dues.entryAmount')}
          hint={t('dues.entryAmountHint')}
          currency={currency}
          {...form.getFieldProps('entryAmount')}
        />
      )}
    </FormSheet>
  )
}

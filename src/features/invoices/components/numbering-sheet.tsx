import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { TextField } from '@/components/fields/text-field'
import { FormSheet, useSheetForm } from '@/components/sheets/form-sheet'
import { useCommand } from '@/db/use-database'
import { useActiveBook } from '@/features/books/use-books'

import { formatNextInvoiceNumber } from '../invoice'
import { MAX_PREFIX_LENGTH, prefixSchema } from '../invoice-form'
import { setInvoicePrefix } from '../invoice-service'

export function PrefixSheet(): ReactNode {
  const { t } = useTranslation()
  const book = useActiveBook()
  const savePrefix = useCommand(setInvoicePrefix)
  const form = useSheetForm({
    initialDraft: { prefix: book.invoicePrefix },
    schema: prefixSchema,
    onSubmit: ({ prefix }) => savePrefix({ bookId: book.id, prefix }),
  })
  const nextNumber = formatNextInvoiceNumber({
    ...book,
    invoicePrefix: form.draft.prefix.trim().toUpperCase(),
  })

  return (
    <FormSheet title={t('invoices.changePrefix')} form={form}>
      <TextField
        label={t('invoices.prefix')}
        hint={t('invoices.prefixHint', { number: nextNumber })}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_PREFIX_LENGTH}
        {...form.getFieldProps('prefix')}
      />
    </FormSheet>
  )
}

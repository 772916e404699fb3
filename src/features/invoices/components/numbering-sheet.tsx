import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FieldPair } from '@/components/fields/field-pair'
import { TextField } from '@/components/fields/text-field'
import { FormSheet, useSheetForm } from '@/components/sheets/form-sheet'
import { Text } from '@/components/ui/text'
import { useCommand } from '@/db/use-database'
import { useActiveBook } from '@/features/books/use-books'
import { validateDraft } from '@/lib/validation'

import { formatNextInvoiceNumber } from '../invoice'
import { MAX_PREFIX_LENGTH, MAX_SEQUENCE_LENGTH, numberingSchema } from '../numbering-form'
import { setInvoiceNumbering } from '../numbering-service'

export function NumberingSheet(): ReactNode {
  const { t } = useTranslation()
  const { id: bookId, invoicePrefix, nextInvoiceSequence } = useActiveBook()
  const saveNumbering = useCommand(setInvoiceNumbering)
  const form = useSheetForm({
    initialDraft: { invoicePrefix, nextInvoiceSequence: String(nextInvoiceSequence) },
    schema: numberingSchema,
    onSubmit: (numbering) => saveNumbering({ bookId, ...numbering }),
  })
  const preview = validateDraft(numberingSchema, form.draft)

  return (
    <FormSheet title={t('invoices.changeNumbering')} form={form}>
      <FieldPair>
        <TextField
          label={t('invoices.prefix')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_PREFIX_LENGTH}
          {...form.getFieldProps('invoicePrefix')}
        />
        <TextField
          label={t('invoices.nextNumber')}
          inputMode="numeric"
          maxLength={MAX_SEQUENCE_LENGTH}
          selectTextOnFocus
          {...form.getFieldProps('nextInvoiceSequence')}
        />
      </FieldPair>
      <Text variant="caption" color="textSecondary">
        {preview.isValid
          ? t('invoices.numberingPreview', { number: formatNextInvoiceNumber(preview.values) })
          : t('invoices.numberingHint')}
      </Text>
    </FormSheet>
  )
}

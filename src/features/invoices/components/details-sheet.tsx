import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SwitchField } from '@/components/data/switch-row'
import { AmountField } from '@/components/fields/amount-field'
import { TextField } from '@/components/fields/text-field'
import { FormSheet, useSheetForm } from '@/components/sheets/form-sheet'
import { useActiveBook } from '@/features/books/use-books'
import type { FieldErrors } from '@/lib/validation'

import { isExport } from '../gst-rules'
import type { InvoiceDetails, InvoiceDocument } from '../invoice'
import { detailsSchema, MAX_COUNTRY_LENGTH, MAX_INVOICE_NOTES_LENGTH } from '../invoice-form'
import { StateField } from './state-field'

interface DetailsSheetProps {
  document: InvoiceDocument
  initialErrors?: FieldErrors<InvoiceDetails>
  onSave: (details: InvoiceDetails) => void
}

export function DetailsSheet({
  document: { seller, content },
  initialErrors,
  onSave,
}: DetailsSheetProps): ReactNode {
  const { t } = useTranslation()
  const { currency } = useActiveBook()
  const form = useSheetForm({
    initialDraft: content.details,
    initialErrors,
    schema: detailsSchema,
    onSubmit: onSave,
  })

  return (
    <FormSheet title={t('invoices.moreDetails')} form={form}>
      <SwitchField
        title={t('invoices.pricesIncludeGst')}
        subtitle={t('invoices.pricesIncludeGstHint')}
        {...form.getFieldProps('pricesIncludeGst')}
      />
      <StateField
        label={t('invoices.placeOfSupply')}
        hint={t('invoices.placeOfSupplyHint')}
        noneLabel={t('invoices.followClient')}
        {...form.getFieldProps('placeOfSupply')}
      />
      {isExport({ seller, content: { ...content, details: form.draft } }) && (
        <>
          <TextField
            label={t('invoices.exportCountry')}
            autoCapitalize="words"
            maxLength={MAX_COUNTRY_LENGTH}
            {...form.getFieldProps('exportCountry')}
          />
          <SwitchField
            title={t('invoices.exportWithIgst')}
            subtitle={t('invoices.exportWithIgstHint')}
            {...form.getFieldProps('exportWithIgst')}
          />
        </>
      )}
      {currency !== 'INR' && (
        <AmountField
          label={t('invoices.exchangeRate')}
          hint={t('invoices.exchangeRateHint', { currency })}
          currency="INR"
          {...form.getFieldProps('exchangeRate')}
        />
      )}
      <TextField
        label={t('invoices.notes')}
        placeholder={t('invoices.notesPlaceholder')}
        multiline
        maxLength={MAX_INVOICE_NOTES_LENGTH}
        {...form.getFieldProps('notes')}
      />
    </FormSheet>
  )
}

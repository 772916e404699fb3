import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { AmountField } from '@/components/fields/amount-field'
import { Field } from '@/components/fields/field'
import { FieldPair } from '@/components/fields/field-pair'
import { SuggestingField } from '@/components/fields/suggesting-field'
import { TextField } from '@/components/fields/text-field'
import { FormSheet, useSheetForm } from '@/components/sheets/form-sheet'
import { useSheetControls } from '@/components/sheets/sheet-provider'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { useActiveBook } from '@/features/books/use-books'
import { useSellerProfile } from '@/features/settings/use-settings'
import type { FieldErrors } from '@/lib/validation'

import { isRegistered, listGstRates } from '../gst-rules'
import type { InvoiceDocument, InvoiceLine } from '../invoice'
import { isBusinessSupply } from '../issue-requirements'
import {
  createLineDraft,
  createLineSchema,
  type LineDraft,
  MAX_DESCRIPTION_LENGTH,
  MAX_UNIT_LENGTH,
  toLineDraft,
} from '../line-form'
import { useItemSuggestions } from '../use-invoices'

const COMMON_GST_RATE = 18

interface LineSheetProps {
  document: InvoiceDocument
  /** The index of the line to edit. The index after the last line adds one. */
  lineIndex: number
  initialErrors?: FieldErrors<LineDraft>
  onSave: (lines: InvoiceLine[]) => void
}

export function LineSheet({
  document: {
    seller,
    taxType,
    content: { client, lines },
  },
  lineIndex,
  initialErrors,
  onSave,
}: LineSheetProps): ReactNode {
  const { t } = useTranslation()
  const { currency } = useActiveBook()
  const { hasSpecialRates } = useSellerProfile()
  const { closeSheet } = useSheetControls()
  const line = lines[lineIndex]
  const defaultRate = lines.at(-1)?.gstRate ?? (isRegistered(seller) ? COMMON_GST_RATE : 0)
  const form = useSheetForm({
    initialDraft: line ? toLineDraft(line, currency) : createLineDraft(defaultRate),
    initialErrors,
    schema: useMemo(() => createLineSchema(currency), [currency]),
    onSubmit: (savedLine) => onSave(lines.toSpliced(lineIndex, 1, savedLine)),
  })
  const suggestions = useItemSuggestions(form.draft.description)

  function removeLine(): void {
    onSave(lines.toSpliced(lineIndex, 1))
    closeSheet()
  }

  return (
    <FormSheet
      title={t(line ? 'invoices.editItem' : 'invoices.addItem')}
      form={form}
      deleteAction={line && { label: t('invoices.removeItem'), onPress: removeLine }}
    >
      <SuggestingField
        label={t('invoices.description')}
        autoFocus={!line}
        maxLength={MAX_DESCRIPTION_LENGTH}
        suggestions={suggestions}
        getText={({ description }) => description}
        onSuggestionPress={(item) =>
          form.updateDraft({ ...toLineDraft(item, currency), quantity: form.draft.quantity })
        }
        {...form.getFieldProps('description')}
      />
      <FieldPair>
        <TextField
          label={t('invoices.quantity')}
          inputMode="decimal"
          maxLength={11}
          selectTextOnFocus
          {...form.getFieldProps('quantity')}
        />
        <AmountField
          label={t('invoices.unitPrice')}
          currency={currency}
          {...form.getFieldProps('unitPrice')}
        />
      </FieldPair>
      {taxType !== 'none' && (
        <Field label={t('invoices.gstRate')}>
          <ChipGroup>
            {listGstRates(hasSpecialRates, form.draft.gstRate).map((gstRate) => (
              <Chip
                key={gstRate}
                label={`${gstRate}%`}
                isSelected={gstRate === form.draft.gstRate}
                onPress={() => form.updateDraft({ gstRate })}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <FieldPair>
        <TextField
          label={t('invoices.hsnCode')}
          placeholder={t(isBusinessSupply(seller, client) ? 'common.required' : 'common.optional')}
          inputMode="numeric"
          maxLength={8}
          {...form.getFieldProps('hsnCode')}
        />
        <TextField
          label={t('invoices.unit')}
          placeholder={t('invoices.unitPlaceholder')}
          autoCapitalize="none"
          maxLength={MAX_UNIT_LENGTH}
          {...form.getFieldProps('unit')}
        />
      </FieldPair>
    </FormSheet>
  )
}

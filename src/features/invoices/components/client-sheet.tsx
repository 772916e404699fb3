import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { GstinField } from '@/components/fields/gstin-field'
import { SuggestingField } from '@/components/fields/suggesting-field'
import { TextField } from '@/components/fields/text-field'
import { FormSheet, useSheetForm } from '@/components/sheets/form-sheet'
import { ContactField } from '@/features/dues/components/contact-field'
import { MAX_PARTY_NAME_LENGTH } from '@/features/dues/due-form'
import { MAX_ADDRESS_LENGTH } from '@/features/settings/seller-profile'
import { parseGstin } from '@/lib/gstin'
import type { FieldErrors } from '@/lib/validation'

import type { InvoiceClient, InvoiceDocument } from '../invoice'
import { clientSchema } from '../invoice-form'
import { isBusinessSupply } from '../issue-requirements'
import { useClientSuggestions } from '../use-invoices'
import { StateField } from './state-field'

interface ClientSheetProps {
  document: InvoiceDocument
  initialErrors?: FieldErrors<InvoiceClient>
  onSave: (client: InvoiceClient) => void
}

export function ClientSheet({
  document: {
    seller,
    content: { client },
  },
  initialErrors,
  onSave,
}: ClientSheetProps): ReactNode {
  const { t } = useTranslation()
  const form = useSheetForm({
    initialDraft: client,
    initialErrors,
    schema: clientSchema,
    onSubmit: onSave,
  })
  const suggestions = useClientSuggestions(form.draft.clientName)
  const gstinState = parseGstin(form.draft.clientGstin)?.stateCode

  return (
    <FormSheet title={t('invoices.billTo')} form={form}>
      <SuggestingField
        label={t('invoices.clientName')}
        autoCapitalize="words"
        autoFocus={client.clientName === ''}
        maxLength={MAX_PARTY_NAME_LENGTH}
        suggestions={suggestions}
        getText={({ clientName }) => clientName}
        onSuggestionPress={form.updateDraft}
        {...form.getFieldProps('clientName')}
      />
      <ContactField {...form.getFieldProps('clientContact')} />
      <GstinField
        label={t('invoices.clientGstin')}
        placeholder={t('common.optional')}
        hint={gstinState && t(`states.${gstinState}`)}
        {...form.getFieldProps('clientGstin')}
      />
      <TextField
        label={t('invoices.clientAddress')}
        placeholder={isBusinessSupply(seller, form.draft) ? t('common.required') : undefined}
        multiline
        maxLength={MAX_ADDRESS_LENGTH}
        {...form.getFieldProps('clientAddress')}
      />
      {!gstinState && (
        <StateField
          label={t('invoices.clientState')}
          noneLabel={t('invoices.stateNotSet')}
          {...form.getFieldProps('clientStateCode')}
        />
      )}
    </FormSheet>
  )
}

import { router } from 'expo-router'
import { type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScrollView } from 'react-native'

import { joinDetails, ListRow } from '@/components/data/list-row'
import { DateField } from '@/components/fields/date-field'
import { FieldError } from '@/components/fields/field'
import { FieldPair } from '@/components/fields/field-pair'
import type { FormFields } from '@/components/hooks/use-form'
import { RowCard } from '@/components/layout/card'
import { Section } from '@/components/layout/section'
import { ScrollBody } from '@/components/layout/stack-screen'
import { IconCircle } from '@/components/ui/icon-circle'
import { ACCENTS } from '@/lib/theme'

import { getSellerState } from '../gst-rules'
import { getDueDate, type InvoiceContent, type InvoiceDocument } from '../invoice'
import type { InvoiceTotals } from '../invoice-totals'
import type { EditorSheets } from '../use-editor-sheets'
import { AddRow, ClientRow, LinesCard } from './invoice-rows'

interface InvoiceEditorBodyProps {
  form: FormFields<InvoiceContent>
  document: InvoiceDocument
  totals: InvoiceTotals
  sheets: EditorSheets
}

export function InvoiceEditorBody({
  form,
  document,
  totals,
  sheets,
}: InvoiceEditorBodyProps): ReactNode {
  const { t } = useTranslation()
  const { seller, status, content } = document
  const sellerState = getSellerState(seller)
  const isDraft = status === 'draft'
  const detailsSummary = joinDetails(
    content.details.pricesIncludeGst && t('invoices.pricesIncludeGst'),
    content.details.notes,
  )
  const clientError = form.getFieldProps('client').error
  const hasError = (clientError ?? form.getFieldProps('dueDate').error) !== undefined

  // No text field takes the focus here, and the fields that can be invalid are all at the top.
  const scrollRef = useRef<ScrollView>(null)
  useEffect(() => {
    if (hasError) scrollRef.current?.scrollTo({ y: 0 })
  }, [hasError])

  return (
    <ScrollBody ref={scrollRef}>
      <Section title={t('invoices.from')}>
        <RowCard>
          <ListRow
            title={seller.name}
            subtitle={
              sellerState
                ? joinDetails(seller.gstin, t(`states.${sellerState}`))
                : t(isDraft ? 'invoices.addSellerDetails' : 'invoices.noGstin')
            }
            leading={<IconCircle icon="storefront" accent={ACCENTS.grey.light} />}
            hasChevron={isDraft}
            onPress={isDraft ? () => router.navigate('/seller-profile') : undefined}
          />
        </RowCard>
      </Section>
      <Section title={t('invoices.billTo')}>
        <RowCard>
          {content.client.clientName === '' ? (
            <AddRow label={t('invoices.addClient')} onPress={sheets.editClient} />
          ) : (
            <ClientRow document={document} onPress={sheets.editClient} />
          )}
        </RowCard>
        <FieldError error={clientError} />
      </Section>
      <FieldPair>
        <DateField label={t('common.date')} {...form.getFieldProps('date')} />
        <DateField
          label={t('dues.dueDate')}
          {...form.getFieldProps('dueDate')}
          value={getDueDate(content)}
        />
      </FieldPair>
      <Section title={t('invoices.items')}>
        <LinesCard document={document} totals={totals} onLinePress={sheets.editLine} />
      </Section>
      <RowCard>
        <ListRow
          title={t('invoices.moreDetails')}
          subtitle={detailsSummary || t('invoices.moreDetailsHint')}
          subtitleLines={2}
          hasChevron
          onPress={sheets.editDetails}
        />
      </RowCard>
    </ScrollBody>
  )
}

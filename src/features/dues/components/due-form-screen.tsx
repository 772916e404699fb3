import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryScreen } from '@/components/data/query-view'
import { AmountField } from '@/components/fields/amount-field'
import { DateField } from '@/components/fields/date-field'
import { FieldPair } from '@/components/fields/field-pair'
import { SuggestingField } from '@/components/fields/suggesting-field'
import { TextField } from '@/components/fields/text-field'
import { useFormExit } from '@/components/hooks/use-discard-guard'
import { useForm } from '@/components/hooks/use-form'
import { FormScreen } from '@/components/layout/form-screen'
import { DeleteButton } from '@/components/ui/delete-button'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { DUE_DIRECTIONS, type DueDirection, MAX_NOTE_LENGTH } from '@/db/schema'
import { useCommand } from '@/db/use-database'
import { useActiveBook, useFormatMoney } from '@/features/books/use-books'
import { useToday } from '@/platform/today'

import {
  createDueDraft,
  createDueSchema,
  type DueDraft,
  MAX_PARTY_NAME_LENGTH,
  toDueDraft,
} from '../due-form'
import { removeDue, saveDue } from '../due-service'
import type { Due } from '../due-store'
import { useDue, usePartySuggestions } from '../use-dues'
import { ContactField } from './contact-field'

/** With `partyDueId`, the new due starts with that due's party, contact and direction. */
export function NewDueScreen(): ReactNode {
  const today = useToday()
  const { direction = 'owed', partyDueId } = useLocalSearchParams<{
    direction?: DueDirection
    partyDueId?: string
  }>()
  if (partyDueId) return <NewPartyDue partyDueId={partyDueId} />
  return <DueForm initialDraft={createDueDraft({ direction, party: '', contact: '' }, today)} />
}

function NewPartyDue({ partyDueId }: { partyDueId: string }): ReactNode {
  const { t } = useTranslation()
  const today = useToday()
  return (
    <QueryScreen title={t('dues.new')} query={useDue(partyDueId)}>
      {(due) => <DueForm initialDraft={createDueDraft(due, today)} />}
    </QueryScreen>
  )
}

export function EditDueScreen(): ReactNode {
  const { t } = useTranslation()
  const { currency } = useActiveBook()
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <QueryScreen title={t('dues.edit')} query={useDue(id)}>
      {(due) => <DueForm due={due} initialDraft={toDueDraft(due, currency)} />}
    </QueryScreen>
  )
}

function DueForm({ due, initialDraft }: { due?: Due; initialDraft: DueDraft }): ReactNode {
  const { t } = useTranslation()
  const { id: bookId, currency } = useActiveBook()
  const formatMoney = useFormatMoney()
  const writeDue = useCommand(saveDue)
  const deleteDue = useCommand(removeDue)
  const exit = useFormExit()
  const form = useForm({
    initialDraft,
    schema: useMemo(() => createDueSchema(currency), [currency]),
    onSubmit: (values) => writeDue({ bookId, dueId: due?.id, values }).then(() => exit.leave()),
  })
  const suggestions = usePartySuggestions(form.draft.party)

  const deleteButton = due && (
    <DeleteButton
      label={t('dues.delete')}
      title={t('dues.deleteTitle')}
      message={t(due.paidMinor > 0 ? 'dues.deletePaidMessage' : 'dues.deleteMessage')}
      onConfirm={() => deleteDue(due.id).then(() => exit.leave())}
    />
  )
  return (
    <FormScreen
      title={t(due ? 'dues.edit' : 'dues.new')}
      form={form}
      exit={exit}
      headerActions={deleteButton}
    >
      <SegmentedControl
        options={DUE_DIRECTIONS}
        getLabel={(option) => t(`dues.directions.${option}`)}
        {...form.getFieldProps('direction')}
      />
      <SuggestingField
        label={t('dues.party')}
        autoCapitalize="words"
        maxLength={MAX_PARTY_NAME_LENGTH}
        suggestions={suggestions}
        getText={({ party }) => party}
        onSuggestionPress={({ party, contact }) => form.updateDraft({ party, contact })}
        {...form.getFieldProps('party')}
      />
      <AmountField
        label={t('common.amount')}
        hint={
          due?.paidMinor ? t('dues.alreadyPaid', { amount: formatMoney(due.paidMinor) }) : undefined
        }
        currency={currency}
        {...form.getFieldProps('amount')}
      />
      <FieldPair>
        <DateField label={t('common.date')} {...form.getFieldProps('date')} />
        <DateField label={t('dues.dueDate')} {...form.getFieldProps('dueDate')} />
      </FieldPair>
      <ContactField {...form.getFieldProps('contact')} />
      <TextField
        label={t('common.note')}
        placeholder={t('common.optional')}
        maxLength={MAX_NOTE_LENGTH}
        {...form.getFieldProps('note')}
      />
    </FormScreen>
  )
}

import { router, useLocalSearchParams } from 'expo-router'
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
import { leaveScreen } from '@/components/layout/stack-screen'
import { DeleteButton } from '@/components/ui/delete-button'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { useShowToast } from '@/components/ui/toast'
import { DUE_DIRECTIONS, type DueDirection, MAX_NOTE_LENGTH } from '@/db/schema'
import { useCommand } from '@/db/use-database'
import { useActiveBook, useFormatMoney } from '@/features/books/use-books'
import { createId } from '@/lib/id'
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

function returnToDueList(direction: DueDirection): void {
  router.dismissTo({ pathname: '/dues', params: { direction, visitId: createId() } })
}

/** With `partyDueId`, the new due starts with that due's party, contact and direction. */
export function NewDueScreen(): ReactNode {
  const today = useToday()
  const { direction = 'owed', partyDueId } = useLocalSearchParams<{
    direction?: DueDirection
    partyDueId?: string
  }>()
  if (partyDueId) return <NewPartyDue partyDueId={partyDueId} />
  return (
    <DueForm
      initialDraft={createDueDraft({ direction, party: '', contact: '' }, today)}
      onSaved={returnToDueList}
    />
  )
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

interface DueFormProps {
  /** Absent for a new due. */
  due?: Due
  initialDraft: DueDraft
  onSaved?: (direction: DueDirection) => void
}

function DueForm({ due, initialDraft, onSaved = leaveScreen }: DueFormProps): ReactNode {
  const { t } = useTranslation()
  const { id: bookId, currency } = useActiveBook()
  const formatMoney = useFormatMoney()
  const showToast = useShowToast()
  const writeDue = useCommand(saveDue)
  const deleteDue = useCommand(removeDue)
  const exit = useFormExit()
  const form = useForm({
    initialDraft,
    schema: useMemo(() => createDueSchema(currency), [currency]),
    async onSubmit(values) {
      await writeDue({ bookId, dueId: due?.id, values })
      showToast(t('dues.saved', { amount: formatMoney(values.amountMinor) }))
      exit.leave(() => onSaved(values.direction))
    },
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
        autoFocus={initialDraft.party === ''}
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
        autoFocus={!due && initialDraft.party !== ''}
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

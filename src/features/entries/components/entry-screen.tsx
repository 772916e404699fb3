import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'

import { QueryScreen } from '@/components/data/query-view'
import { FieldError } from '@/components/fields/field'
import { useDiscardGuard, useFormExit } from '@/components/hooks/use-discard-guard'
import { useForm } from '@/components/hooks/use-form'
import { useIsShortScreen } from '@/components/hooks/use-is-short-screen'
import { useKeyboardVisible } from '@/components/hooks/use-keyboard-visible'
import { Row } from '@/components/layout/flex'
import { StackScreen } from '@/components/layout/stack-screen'
import { ErrorBanner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { DeleteButton } from '@/components/ui/delete-button'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { useShowToast } from '@/components/ui/toast'
import { ENTRY_TYPES, type EntryType } from '@/db/schema'
import { useCommand } from '@/db/use-database'
import { useActiveBook, useFormatMoney } from '@/features/books/use-books'
import { useAlertingCommand } from '@/features/budgets/use-budget-alerts'
import { applyKey, type CalculatorKey } from '@/lib/calculator'
import { SPACE } from '@/lib/theme'
import { usePlatform } from '@/platform/use-platform'

import { EMPTY_FILTER, isHiddenByFilter } from '../entry-filter'
import {
  createEntryDraft,
  createEntrySchema,
  createFollowingDraft,
  toEntryDraft,
} from '../entry-form'
import { saveEntry } from '../entry-service'
import { deleteEntry, type Entry } from '../entry-store'
import { useEntry } from '../use-entries'
import { useEntryFilter } from '../use-entry-filter'
import { AmountDisplay } from './amount-display'
import { CalculatorKeypad } from './calculator-keypad'
import { CategoryPicker } from './category-picker'
import { EntryDetailsRow } from './entry-details-row'

export function NewEntryScreen(): ReactNode {
  return <EntryEditor />
}

export function EditEntryScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <QueryScreen title={t('entries.edit')} query={useEntry(id)}>
      {(entry) => <EntryEditor entry={entry} />}
    </QueryScreen>
  )
}

type AfterSave = 'leave' | 'startNew'

function EntryEditor({ entry }: { entry?: Entry }): ReactNode {
  const { t } = useTranslation()
  const { clock, haptics } = usePlatform()
  const { id: bookId, currency } = useActiveBook()
  const formatMoney = useFormatMoney()
  const showToast = useShowToast()
  const writeEntry = useAlertingCommand(saveEntry)
  const removeEntry = useCommand(deleteEntry)
  const isCompact = useIsShortScreen()
  const isKeyboardVisible = useKeyboardVisible()
  const exit = useFormExit()
  const [filter = EMPTY_FILTER, setFilter] = useEntryFilter()

  const form = useForm({
    initialDraft: entry ? toEntryDraft(entry, currency) : createEntryDraft(clock.getNow()),
    schema: useMemo(() => createEntrySchema(currency), [currency]),
    async onSubmit(values, { draft, resetDraft }, afterSave: AfterSave) {
      // The screen still takes taps while it slides away after a save.
      if (exit.hasLeft()) return
      await writeEntry({ bookId, entryId: entry?.id, values })
      haptics.playSuccess()
      // A new entry that is missing from the Day Book would look unsaved.
      if (!entry && isHiddenByFilter(values, filter)) setFilter(EMPTY_FILTER)
      if (afterSave === 'leave') return exit.leave()
      showToast(t('entries.saved', { amount: formatMoney(values.amountMinor) }))
      resetDraft(createFollowingDraft(draft))
    },
  })
  const { draft, updateDraft, updateField, submission } = form
  useDiscardGuard(form.hasChanges, exit)

  const pressKey = useCallback(
    (key: CalculatorKey) => updateField('expression', (expression) => applyKey(expression, key)),
    [updateField],
  )
  const selectCategory = useCallback(
    (categoryId: string) => updateDraft({ categoryId }),
    [updateDraft],
  )

  function selectType(type: EntryType): void {
    if (type !== draft.type) updateDraft({ type, categoryId: null })
  }

  // The keyboard hides the keypad and the categories, which a validation error may point to.
  function submitEntry(afterSave: AfterSave): void {
    Keyboard.dismiss()
    void submission.run(afterSave)
  }

  const deleteButton = entry && (
    <DeleteButton
      label={t('entries.delete')}
      title={t('entries.deleteTitle')}
      message={t('entries.deleteMessage')}
      onConfirm={() => removeEntry(entry.id).then(() => exit.leave())}
    />
  )
  const footer = (
    <>
      <ErrorBanner errorCode={submission.errorCode} summary={t('entries.saveFailed')} />
      {!isKeyboardVisible && <CalculatorKeypad isCompact={isCompact} onKeyPress={pressKey} />}
      <Row gap="sm">
        {!entry && (
          <Button
            label={t('entries.saveAndNew')}
            variant="secondary"
            isFlexible
            onPress={() => submitEntry('startNew')}
          />
        )}
        <Button label={t('common.save')} isFlexible onPress={() => submitEntry('leave')} />
      </Row>
    </>
  )

  return (
    <StackScreen
      title={t(entry ? 'entries.edit' : 'entries.new')}
      isForm
      headerActions={deleteButton}
      footer={footer}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.body}
      >
        <SegmentedControl
          options={ENTRY_TYPES}
          value={draft.type}
          getLabel={(type) => t(`entries.types.${type}`)}
          onChange={selectType}
        />
        <AmountDisplay
          expression={draft.expression}
          type={draft.type}
          error={form.getFieldProps('expression').error}
        />
        <View>
          {!isKeyboardVisible && (
            <CategoryPicker
              type={draft.type}
              selectedId={draft.categoryId}
              isCompact={isCompact}
              onSelect={selectCategory}
            />
          )}
          <FieldError error={form.getFieldProps('categoryId').error} align="center" />
        </View>
        <EntryDetailsRow form={form} isTypingNote={isKeyboardVisible} />
      </ScrollView>
    </StackScreen>
  )
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
  },
})

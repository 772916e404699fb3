import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FormSheet, useSheetForm } from '@/components/sheets/form-sheet'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import type { Book } from '@/db/schema'
import { useCommand, useDatabaseQuery } from '@/db/use-database'
import { useProGate } from '@/features/pro/use-pro-gate'
import { useSettings } from '@/features/settings/use-settings'
import { getAccentByIndex } from '@/lib/theme'

import { bookSchema } from '../book-form'
import { createBook, editBook } from '../book-service'
import { hasRecords } from '../book-store'
import { useBooks } from '../use-books'
import { BookFields } from './book-fields'

function NewBookSheet({ color }: { color: string }): ReactNode {
  const { t } = useTranslation()
  const saveBook = useCommand(createBook)
  const form = useSheetForm({
    initialDraft: { name: '', currency: useSettings().defaultCurrency, color },
    schema: bookSchema,
    onSubmit: (draft) => saveBook(draft),
  })
  return (
    <FormSheet title={t('books.new')} form={form} submitLabel={t('books.create')}>
      <BookFields form={form} />
    </FormSheet>
  )
}

/** Every book after the first is a Pro feature. */
export function useOpenNewBookSheet(): () => Promise<void> {
  const openSheet = useOpenSheet()
  const requirePro = useProGate()
  const bookCount = useBooks().data?.length ?? 0
  return () =>
    requirePro('extraBooks', () => openSheet(<NewBookSheet color={getAccentByIndex(bookCount)} />))
}

export function EditBookSheet({ book: { id, name, currency, color } }: { book: Book }): ReactNode {
  const { t } = useTranslation()
  const saveBook = useCommand(editBook)
  const { data: isCurrencyFixed = true } = useDatabaseQuery(['book-has-records', id], (reader) =>
    hasRecords(reader, id),
  )
  const form = useSheetForm({
    initialDraft: { name, currency, color },
    schema: bookSchema,
    onSubmit: (draft) => saveBook({ id, ...draft }),
  })
  return (
    <FormSheet title={t('books.edit')} form={form}>
      <BookFields form={form} isCurrencyFixed={isCurrencyFixed} />
    </FormSheet>
  )
}

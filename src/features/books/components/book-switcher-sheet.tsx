import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/data/query-view'
import { Row } from '@/components/layout/flex'
import { Sheet } from '@/components/sheets/sheet'
import { useSheetControls } from '@/components/sheets/sheet-provider'
import { Button } from '@/components/ui/button'
import { useActionWithToast } from '@/components/ui/toast'
import { useCommand } from '@/db/use-database'

import { activateBook } from '../book-service'
import { useActiveBook, useBooks } from '../use-books'
import { BookRow } from './book-row'
import { useOpenNewBookSheet } from './book-sheets'

export function BookSwitcherSheet(): ReactNode {
  const { t } = useTranslation()
  const { closeSheet } = useSheetControls()
  const activeBook = useActiveBook()
  const booksQuery = useBooks()
  const openNewBookSheet = useOpenNewBookSheet()
  const switchBook = useCommand(activateBook, { changesOnlyAppData: true })
  const activation = useActionWithToast((bookId: string) => switchBook(bookId).then(closeSheet))

  function closeAndRun(action: () => unknown): void {
    closeSheet()
    action()
  }

  const footer = (
    <Row gap="sm">
      <Button
        label={t('books.manage')}
        variant="secondary"
        isFlexible
        onPress={() => closeAndRun(() => router.navigate('/books'))}
      />
      <Button
        label={t('books.new')}
        icon="add"
        isFlexible
        onPress={() => closeAndRun(openNewBookSheet)}
      />
    </Row>
  )
  return (
    <Sheet title={t('books.yourBooks')} layout="rows" footer={footer}>
      <QueryView query={booksQuery}>
        {(books) =>
          books
            .filter((book) => !book.archived)
            .map((book) => (
              <BookRow
                key={book.id}
                book={book}
                isSelected={book.id === activeBook.id}
                onPress={() => activation.run(book.id)}
              />
            ))
        }
      </QueryView>
    </Sheet>
  )
}

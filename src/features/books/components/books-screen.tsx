import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/data/query-view'
import { RowCard } from '@/components/layout/card'
import { Section } from '@/components/layout/section'
import { ScrollBody, StackScreen } from '@/components/layout/stack-screen'
import { MenuSheet } from '@/components/sheets/menu-sheet'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { TypedConfirmSheet } from '@/components/sheets/typed-confirm-sheet'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useActionWithToast } from '@/components/ui/toast'
import { useCommand } from '@/db/use-database'

import { removeBook, setBookArchived } from '../book-service'
import type { BookSummary } from '../book-store'
import { useBooks } from '../use-books'
import { BookRow } from './book-row'
import { EditBookSheet, useOpenNewBookSheet } from './book-sheets'

export function BooksScreen(): ReactNode {
  const { t } = useTranslation()
  const booksQuery = useBooks()
  const openNewBookSheet = useOpenNewBookSheet()
  return (
    <StackScreen
      title={t('books.title')}
      footer={<Button label={t('books.new')} icon="add" onPress={openNewBookSheet} />}
    >
      <QueryView query={booksQuery}>{(books) => <BookList books={books} />}</QueryView>
    </StackScreen>
  )
}

function BookList({ books }: { books: BookSummary[] }): ReactNode {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  const deleteBook = useCommand(removeBook)
  const archiving = useActionWithToast(useCommand(setBookArchived))
  const openBooks = books.filter((book) => !book.archived)
  const archivedBooks = books.filter((book) => book.archived)

  function confirmDelete({ id, name }: BookSummary): void {
    openSheet(
      <TypedConfirmSheet
        title={t('books.deleteTitle', { name })}
        message={t('books.deleteMessage')}
        expectedText={name}
        confirmLabel={t('books.delete')}
        onConfirm={() => deleteBook(id)}
      />,
    )
  }

  function openMenu(book: BookSummary): void {
    const isLastBook = !book.archived && openBooks.length === 1
    openSheet(
      <MenuSheet
        title={book.name}
        items={[
          {
            label: t('books.edit'),
            icon: 'create-outline',
            onPress: () => openSheet(<EditBookSheet book={book} />),
          },
          {
            label: t(book.archived ? 'common.unarchive' : 'common.archive'),
            icon: 'archive-outline',
            isHidden: isLastBook,
            onPress: () => archiving.run({ id: book.id, archived: !book.archived }),
          },
          {
            label: t('books.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            isHidden: isLastBook,
            onPress: () => confirmDelete(book),
          },
        ]}
      />,
    )
  }

  function renderBook(book: BookSummary): ReactNode {
    return (
      <BookRow
        key={book.id}
        book={book}
        trailing={<Icon name="ellipsis-vertical" size={18} color="textSecondary" />}
        onPress={() => openMenu(book)}
      />
    )
  }

  return (
    <ScrollBody>
      <RowCard>{openBooks.map(renderBook)}</RowCard>
      <Text variant="caption" color="textSecondary">
        {t(openBooks.length === 1 ? 'errors.lastBook' : 'books.archiveHint')}
      </Text>
      {archivedBooks.length > 0 && (
        <Section title={t('common.archived')}>
          <RowCard>{archivedBooks.map(renderBook)}</RowCard>
        </Section>
      )}
    </ScrollBody>
  )
}

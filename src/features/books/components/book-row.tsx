import type { ReactNode } from 'react'

import { ListRow, type ListRowProps } from '@/components/data/list-row'
import { IconCircle } from '@/components/ui/icon-circle'
import { formatMoney } from '@/lib/money'

import type { BookSummary } from '../book-store'

interface BookRowProps extends Pick<ListRowProps, 'isSelected' | 'trailing' | 'onPress'> {
  book: BookSummary
}

export function BookRow({ book, ...rowProps }: BookRowProps): ReactNode {
  return (
    <ListRow
      title={book.name}
      subtitle={book.currency}
      value={formatMoney(book.balanceMinor, book.currency)}
      leading={<IconCircle icon={book.archived ? 'archive' : 'book'} accent={book.color} />}
      {...rowProps}
    />
  )
}

import type { ReactNode } from 'react'

import { StackScreen } from '../layout/stack-screen'
import { ErrorState } from './empty-state'
import { LoadingState } from './loading-state'

export interface QueryState<Data> {
  data: Data | undefined
  error: Error | null
  refetch: () => unknown
}

interface QueryViewProps<Data> {
  query: QueryState<Data>
  children: (data: Data) => ReactNode
}

/** Draws the loading and error states of a query, and `children` once it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />
  return query.data === undefined ? <LoadingState /> : children(query.data)
}

/**
 * For a screen whose header and footer depend on the data. Once it has data it stays mounted,
 * so that a failed re-read never discards a form.
 */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryViewProps<Data> & { title: string }): ReactNode {
  if (query.data !== undefined) return children(query.data)
  return (
    <StackScreen title={title}>
      <QueryView query={query}>{children}</QueryView>
    </StackScreen>
  )
}

import {
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useCallback } from 'react'

import { createRequiredContext } from '@/lib/required-context'

import type { Database, Reader, Transaction, Write } from './database'
import type { Cursor, Page } from './pagination'

interface DatabaseSession {
  database: Database
  getNow: () => Date
  /** Deletes the database, its key, cached files and preferences, then starts the app afresh. */
  eraseAllData: () => Promise<void>
}

export const [DatabaseContext, useDatabaseSession] =
  createRequiredContext<DatabaseSession>('DatabaseContext')

/** The key of the query for the settings, the lock and Pro state, and the active book. */
export const APP_DATA_KEY = 'app-data'

interface ReadOptions {
  /**
   * Arguments that narrow the data under `key`, such as a filter or a month. While only they
   * change, the previous result stays on screen. A new `key`, such as another book, never shows it.
   */
  variables?: unknown
}

interface KeyOptions {
  queryKey: QueryKey
  placeholderData: <Data>(
    previousData: Data | undefined,
    previousQuery?: { queryKey: QueryKey },
  ) => Data | undefined
}

function getKeyOptions(key: string[], variables: unknown): KeyOptions {
  const scope = key.join('/')
  return {
    queryKey: [scope, variables],
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[0] === scope ? previousData : undefined,
  }
}

/** Reads from the database, and again after every write. */
export function useDatabaseQuery<Data>(
  key: string[],
  read: (reader: Reader) => Promise<Data>,
  { variables }: ReadOptions = {},
): UseQueryResult<Data> {
  const { database } = useDatabaseSession()
  return useQuery({ ...getKeyOptions(key, variables), queryFn: () => database.read(read) })
}

export interface PagedQuery<Item> {
  data: Item[] | undefined
  error: Error | null
  refetch: () => void
  loadNextPage: () => void
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items)
}

export function usePagedQuery<Item>(
  key: string[],
  readPage: (reader: Reader, cursor: Cursor | null) => Promise<Page<Item>>,
  { variables }: ReadOptions = {},
): PagedQuery<Item> {
  const { database } = useDatabaseSession()
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...getKeyOptions(key, variables),
    queryFn: ({ pageParam }) => database.read((reader) => readPage(reader, pageParam)),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (lastPage: Page<Item>) => lastPage.nextCursor,
    select: flattenPages<Item>,
  })
  const loadNextPage = useCallback(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false })
  }, [hasNextPage, fetchNextPage])
  return { data, error, refetch, loadNextPage }
}

interface WriteOptions {
  /** Skips re-reading every other query. */
  changesOnlyAppData?: boolean
}

/**
 * Returns a function that runs `work` in one transaction and then re-reads every query; reads are
 * cheap, so nothing tracks which are stale. It waits only for the app data, which guards routes.
 */
export function useWrite({ changesOnlyAppData = false }: WriteOptions = {}): Write {
  const { database, getNow } = useDatabaseSession()
  const queryClient = useQueryClient()
  return useCallback(
    async (work) => {
      const result = await database.write((transaction) => work(transaction, getNow()))
      await queryClient.invalidateQueries({ queryKey: [APP_DATA_KEY] })
      if (!changesOnlyAppData) {
        void queryClient.invalidateQueries({
          predicate: (query) => query.queryKey[0] !== APP_DATA_KEY,
        })
      }
      return result
    },
    [database, getNow, queryClient, changesOnlyAppData],
  )
}

/** Binds a service function to `useWrite`, leaving its input as the only argument. */
export function useCommand<Input, Result>(
  command: (transaction: Transaction, input: Input, now: Date) => Promise<Result>,
  options?: WriteOptions,
): (input: Input) => Promise<Result> {
  const write = useWrite(options)
  return useCallback(
    (input) => write((transaction, now) => command(transaction, input, now)),
    [write, command],
  )
}

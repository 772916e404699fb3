import { useQuery, useQueryClient } from '@tanstack/react-query'

import { useActiveBook } from '@/features/books/use-books'
import type { PreferenceStore } from '@/platform/platform'
import { usePlatform } from '@/platform/use-platform'

import { EMPTY_FILTER, type EntryFilter, entryFilterSchema } from './entry-filter'

// A remembered filter is a convenience, so a failure to read or write it is not shown.

async function readFilter(preferences: PreferenceStore, storageKey: string): Promise<EntryFilter> {
  try {
    const storedText = await preferences.getItem(storageKey)
    return storedText === null ? EMPTY_FILTER : entryFilterSchema.parse(JSON.parse(storedText))
  } catch {
    return EMPTY_FILTER
  }
}

/** The active book's Day Book filter, undefined until it is read, and its setter. */
export function useEntryFilter(): [EntryFilter | undefined, (filter: EntryFilter) => void] {
  const { preferences } = usePlatform()
  const queryClient = useQueryClient()
  const storageKey = `entry-filter/${useActiveBook().id}`
  const { data } = useQuery({
    queryKey: [storageKey],
    queryFn: () => readFilter(preferences, storageKey),
    staleTime: 'static',
  })

  function setFilter(filter: EntryFilter): void {
    queryClient.setQueryData([storageKey], filter)
    preferences.setItem(storageKey, JSON.stringify(filter)).catch(() => undefined)
  }

  return [data, setFilter]
}

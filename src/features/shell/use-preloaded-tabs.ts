import { useQueryClient } from '@tanstack/react-query'
import { useFocusEffect } from 'expo-router'
import { startTransition, useCallback, useState } from 'react'

import { useActiveBook } from '@/features/books/use-books'

// Longer than a tab takes to draw, so that a tap waits behind one tab at most.
const PRELOAD_INTERVAL_MS = 1000

const NO_ROUTE_NAMES: string[] = []

/**
 * Returns a growing prefix of `routeNames`, which starts again for each book. It does not grow
 * while a query runs or another screen covers the tabs, so that the user's own work comes first.
 */
export function usePreloadedTabs(routeNames: string[]): string[] {
  const { id: bookId } = useActiveBook()
  const queryClient = useQueryClient()
  const [progress, setProgress] = useState({ bookId, preloadedNames: NO_ROUTE_NAMES })
  const preloadedNames = progress.bookId === bookId ? progress.preloadedNames : NO_ROUTE_NAMES

  useFocusEffect(
    useCallback(() => {
      if (preloadedNames.length === routeNames.length) return
      const nextProgress = {
        bookId,
        preloadedNames: routeNames.slice(0, preloadedNames.length + 1),
      }
      const interval = setInterval(() => {
        if (queryClient.isFetching() === 0) startTransition(() => setProgress(nextProgress))
      }, PRELOAD_INTERVAL_MS)
      return () => clearInterval(interval)
    }, [bookId, preloadedNames, routeNames, queryClient]),
  )
  return preloadedNames
}

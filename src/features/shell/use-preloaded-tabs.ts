import { useFocusEffect } from 'expo-router'
import { startTransition, useCallback, useState } from 'react'

import { useActiveBook } from '@/features/books/use-books'

// Longer than a tab takes to draw, so that a tap waits behind one tab at most.
const PRELOAD_INTERVAL_MS = 1000

const NO_ROUTE_NAMES: string[] = []

/**
 * Returns a growing prefix of `routeNames`, which starts again for each book. It does not grow
 * while another screen covers the tabs, so that typing in a form is never delayed.
 */
export function usePreloadedTabs(routeNames: string[]): string[] {
  const { id: bookId } = useActiveBook()
  const [progress, setProgress] = useState({ bookId, preloadedNames: NO_ROUTE_NAMES })
  const preloadedNames = progress.bookId === bookId ? progress.preloadedNames : NO_ROUTE_NAMES

  useFocusEffect(
    useCallback(() => {
      if (preloadedNames.length === routeNames.length) return
      const nextProgress = {
        bookId,
        preloadedNames: routeNames.slice(0, preloadedNames.length + 1),
      }
      const preloadNextTab = (): void => startTransition(() => setProgress(nextProgress))
      const timeout = setTimeout(preloadNextTab, PRELOAD_INTERVAL_MS)
      return () => clearTimeout(timeout)
    }, [bookId, preloadedNames, routeNames]),
  )
  return preloadedNames
}

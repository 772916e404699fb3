import { lazy, type ReactNode, Suspense } from 'react'
import type * as ChartKit from 'react-native-chart-kit/v2'

import { useHasBeenFocused } from '@/components/hooks/use-has-been-focused'

export type ChartLibrary = typeof ChartKit

interface LazyChartProps {
  children: (library: ChartLibrary) => ReactNode
}

const LoadedChart = lazy(async () => {
  const library = await import('react-native-chart-kit/v2')
  return { default: ({ children }: LazyChartProps) => children(library) }
})

/** Loads the chart library once the screen has been visited, and passes it to `children`. */
export function LazyChart({ children }: LazyChartProps): ReactNode {
  const hasBeenFocused = useHasBeenFocused()
  // The boundary mounts first, because React holds a newly shown fallback for 300 ms.
  return <Suspense>{hasBeenFocused && <LoadedChart>{children}</LoadedChart>}</Suspense>
}

import type { CategoryTotal } from '@/features/entries/category-totals'

const MAX_SLICE_COUNT = 6
const AXIS_STEP_MULTIPLES = [1, 2, 2.5, 5]

/** Splits ranked totals into those with a slice of their own and those that share the last one. */
export function splitSmallestTotals(rankedTotals: CategoryTotal[]): {
  largest: CategoryTotal[]
  smallest: CategoryTotal[]
} {
  const ownSliceCount =
    rankedTotals.length > MAX_SLICE_COUNT ? MAX_SLICE_COUNT - 1 : MAX_SLICE_COUNT
  return {
    largest: rankedTotals.slice(0, ownSliceCount),
    smallest: rankedTotals.slice(ownSliceCount),
  }
}

/** Formats a whole percentage. A part of the total is never shown as 0% or as 100%. */
export function formatShare(amountMinor: number, totalMinor: number): string {
  const percent = Math.round((amountMinor * 100) / totalMinor)
  if (percent === 0) return '<1%'
  return percent === 100 && amountMinor < totalMinor ? '>99%' : `${percent}%`
}

export interface Axis {
  min: number
  max: number
  tickCount: number
}

/** Returns an axis with round ticks that includes zero and every value. */
export function getAxis(values: number[], minStep: number): Axis {
  const [lowest, highest] = [Math.min(0, ...values), Math.max(0, ...values)]
  const roughStep = Math.max(minStep, (highest - lowest) / 3)
  const magnitude = 10 ** Math.floor(Math.log10(roughStep))
  const step =
    magnitude * (AXIS_STEP_MULTIPLES.find((multiple) => multiple * magnitude >= roughStep) ?? 10)
  const min = Math.floor(lowest / step) * step
  const max = Math.max(min + step, Math.ceil(highest / step) * step)
  return { min, max, tickCount: (max - min) / step + 1 }
}

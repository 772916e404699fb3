/**
 * Receives the completed fraction (0 to 1) of a long task. The task awaits it between batches,
 * which lets the screen draw, and it rejects with `cancelled` once the user has cancelled.
 */
export type ReportProgress = (completedFraction: number) => Promise<void>

export const ignoreProgress: ReportProgress = () => Promise.resolve()

/** Rows per statement in bulk reads and writes. */
export const BATCH_SIZE = 2000

/** Maps the progress of one step onto the range from `start` to `end` of the whole task. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (completedFraction) => reportProgress(start + completedFraction * (end - start))
}

export async function processInBatches<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  processBatch: (batch: Item[]) => Promise<void> | void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await reportProgress(startIndex / items.length)
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE))
  }
}

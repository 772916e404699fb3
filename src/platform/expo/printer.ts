import { File } from 'expo-file-system'
import * as Print from 'expo-print'

import { createTaskQueue } from '@/lib/task-queue'

import type { Printer } from '../platform'

// The default page is US Letter. The documents draw their own margins.
const A4_PAGE = { width: 595, height: 842 }
const RENDER_TIMEOUT_MS = 120_000

function renderPdf(html: string): Promise<Print.FilePrintResult> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`printToFileAsync did not settle within ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    )
    Print.printToFileAsync({ html, ...A4_PAGE })
      .finally(() => clearTimeout(timeout))
      .then(resolve, reject)
  })
}

/** iOS rejects when the user closes the print dialog without printing. */
function isDialogDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE'
}

export function createExpoPrinter(): Printer {
  // Concurrent renders can hang on Android.
  const enqueueTask = createTaskQueue()

  return {
    async writePdf(html, uri) {
      const result = await enqueueTask(() => renderPdf(html))
      await new File(result.uri).move(new File(uri))
    },

    async previewPdf(uri) {
      try {
        await Print.printAsync({ uri })
      } catch (error) {
        if (!isDialogDismissal(error)) throw error
      }
    },
  }
}

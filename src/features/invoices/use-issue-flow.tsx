import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/sheets/confirm-sheet'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { useLanguage } from '@/components/theme/appearance'
import { useDatabaseSession } from '@/db/use-database'
import { useActiveBook } from '@/features/books/use-books'
import { formatDate } from '@/lib/date-format'

import { MissingGstinSheet } from './components/missing-gstin-sheet'
import type { InvoiceContent, InvoiceDocument } from './invoice'
import { findLatestIssueDate } from './invoice-store'
import { findIssueProblem, removeGst } from './issue-requirements'
import type { EditorSheets } from './use-editor-sheets'

/**
 * Returns a function that leads the user to whatever the law still requires of `document`,
 * and calls `commit` once nothing is missing.
 */
export function useIssueFlow(
  document: InvoiceDocument,
  sheets: EditorSheets,
  commit: (content: InvoiceContent) => Promise<void>,
): () => Promise<void> {
  const { t } = useTranslation()
  const { database } = useDatabaseSession()
  const { id: bookId, currency } = useActiveBook()
  const language = useLanguage()
  const openSheet = useOpenSheet()

  async function commitInDateOrder(content: InvoiceContent): Promise<void> {
    const previousDate = await database.read((reader) => findLatestIssueDate(reader, bookId))
    if (document.status !== 'draft' || previousDate === null || content.date >= previousDate) {
      return commit(content)
    }
    openSheet(
      <ConfirmSheet
        title={t('invoices.earlierDateTitle')}
        message={t('invoices.earlierDateMessage', { date: formatDate(previousDate, language) })}
        confirmLabel={t('invoices.issueAnyway')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => commit(content)}
      />,
    )
  }

  return async () => {
    const problem = findIssueProblem(document, currency)
    if (problem === null) return commitInDateOrder(document.content)
    switch (problem.kind) {
      case 'noLines':
        return sheets.editLine(0, { description: 'linesRequired' })
      case 'gstWithoutGstin':
        return openSheet(
          <MissingGstinSheet
            onIssueWithoutGst={() => commitInDateOrder(removeGst(document.content))}
          />,
        )
      case 'details':
        return sheets.editDetails(problem.errors)
      case 'client':
        return sheets.editClient(problem.errors)
      case 'hsnCode':
        return sheets.editLine(problem.lineIndex, { hsnCode: 'hsnCodeRequired' })
    }
  }
}

import { useOpenSheet } from '@/components/sheets/sheet-provider'
import type { FieldErrors } from '@/lib/validation'

import { ClientSheet } from './components/client-sheet'
import { DetailsSheet } from './components/details-sheet'
import { LineSheet } from './components/line-sheet'
import type { InvoiceClient, InvoiceContent, InvoiceDetails, InvoiceDocument } from './invoice'
import type { LineDraft } from './line-form'

/** Each function opens the sheet of one part of an invoice, optionally with errors already shown. */
export interface EditorSheets {
  editClient: (errors?: FieldErrors<InvoiceClient>) => void
  editDetails: (errors?: FieldErrors<InvoiceDetails>) => void
  editLine: (lineIndex: number, errors?: FieldErrors<LineDraft>) => void
}

export function useEditorSheets(
  document: InvoiceDocument,
  updateContent: (changes: Partial<InvoiceContent>) => void,
): EditorSheets {
  const openSheet = useOpenSheet()
  return {
    editClient: (errors) =>
      openSheet(
        <ClientSheet
          document={document}
          initialErrors={errors}
          onSave={(client) => updateContent({ client })}
        />,
      ),
    editDetails: (errors) =>
      openSheet(
        <DetailsSheet
          document={document}
          initialErrors={errors}
          onSave={(details) => updateContent({ details })}
        />,
      ),
    editLine: (lineIndex, errors) =>
      openSheet(
        <LineSheet
          document={document}
          lineIndex={lineIndex}
          initialErrors={errors}
          onSave={(lines) => updateContent({ lines })}
        />,
      ),
  }
}

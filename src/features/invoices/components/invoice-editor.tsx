import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDiscardGuard, useFormExit } from '@/components/hooks/use-discard-guard'
import { type SubmitControls, useForm } from '@/components/hooks/use-form'
import { Row } from '@/components/layout/flex'
import { StackScreen } from '@/components/layout/stack-screen'
import { ConfirmSheet } from '@/components/sheets/confirm-sheet'
import type { MenuItem } from '@/components/sheets/menu-sheet'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { ErrorBanner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { useShowToast } from '@/components/ui/toast'
import { useCommand } from '@/db/use-database'
import { useActiveBook } from '@/features/books/use-books'
import { useProGate } from '@/features/pro/use-pro-gate'
import { useSellerProfile } from '@/features/settings/use-settings'
import { createId } from '@/lib/id'
import { usePlatform } from '@/platform/use-platform'

import type { Invoice, InvoiceContent } from '../invoice'
import { createDraftDocument, createIssuedDocument } from '../invoice-document'
import { invoiceContentSchema } from '../invoice-form'
import { correctInvoice, deleteDraft, issueInvoice, saveDraft } from '../invoice-service'
import { getDocumentTotals } from '../invoice-totals'
import { useEditorSheets } from '../use-editor-sheets'
import { useIssueFlow } from '../use-issue-flow'
import { InvoiceEditorBody } from './invoice-editor-body'
import { InvoiceHeaderActions } from './invoice-header-actions'
import { NumberingSheet } from './numbering-sheet'
import { PreviewButton, ShareButton } from './pdf-actions'
import { TotalsBar } from './totals-bar'

interface InvoiceEditorProps {
  /** The saved draft to edit or the issued invoice to correct. Absent for a new invoice. */
  initialInvoice?: Invoice
  initialContent: InvoiceContent
}

type SubmitAction = (controls: SubmitControls<InvoiceContent>) => Promise<void>

export function InvoiceEditor({ initialInvoice, initialContent }: InvoiceEditorProps): ReactNode {
  const { t } = useTranslation()
  const { haptics } = usePlatform()
  const book = useActiveBook()
  const profile = useSellerProfile()
  const openSheet = useOpenSheet()
  const showToast = useShowToast()
  const requirePro = useProGate()
  const exit = useFormExit()
  const [id] = useState(() => initialInvoice?.id ?? createId())
  const [isSaved, setIsSaved] = useState(initialInvoice !== undefined)
  const [correctedInvoice] = useState(
    initialInvoice?.status === 'draft' ? undefined : initialInvoice,
  )
  const writeDraft = useCommand(saveDraft)
  const writeIssuedInvoice = useCommand(correctedInvoice ? correctInvoice : issueInvoice)
  const removeDraft = useCommand(deleteDraft)

  const form = useForm({
    initialDraft: initialContent,
    schema: invoiceContentSchema,
    onSubmit: (_content, controls, action: SubmitAction) => action(controls),
  })
  const { draft: content, hasChanges, submission } = form
  const document = correctedInvoice
    ? createIssuedDocument(correctedInvoice, content)
    : createDraftDocument(content, profile, book)
  const totals = getDocumentTotals(document)
  const sheets = useEditorSheets(document, form.updateDraft)
  useDiscardGuard(hasChanges, exit)

  const startIssue = useIssueFlow(document, sheets, async (finalContent) => {
    await writeIssuedInvoice({ id, bookId: book.id, content: finalContent })
    haptics.playSuccess()
    showToast(
      t(correctedInvoice ? 'invoices.corrected' : 'invoices.issued', { number: document.number }),
    )
    if (correctedInvoice) exit.leave()
    else exit.leave(() => router.replace(`/invoice/${id}`))
  })

  const saveAsDraft: SubmitAction = async ({ resetDraft }) => {
    await writeDraft({ id, bookId: book.id, content })
    resetDraft(content)
    setIsSaved(true)
    showToast(t('invoices.draftSaved'))
  }

  function confirmDelete(): void {
    openSheet(
      <ConfirmSheet
        title={t('invoices.deleteDraftTitle')}
        message={t('invoices.deleteDraftMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => removeDraft(id).then(() => exit.leave())}
      />,
    )
  }

  const draftMenuItems: MenuItem[] = [
    {
      label: t('invoices.changeNumbering'),
      icon: 'text-outline',
      onPress: () => openSheet(<NumberingSheet />),
    },
    {
      label: t('invoices.deleteDraft'),
      icon: 'trash-outline',
      isDestructive: true,
      isHidden: !isSaved,
      onPress: confirmDelete,
    },
  ]
  const draftButtons = (
    <>
      {isSaved && !hasChanges ? (
        <ShareButton document={document} />
      ) : (
        <Button
          label={t('common.save')}
          variant="secondary"
          isFlexible
          onPress={() => submission.run(saveAsDraft)}
        />
      )}
      <Button
        label={t('invoices.issue')}
        isFlexible
        onPress={() => requirePro('invoices', () => submission.run(startIssue))}
      />
    </>
  )
  const footer = (
    <>
      <ErrorBanner errorCode={submission.errorCode} summary={t('common.saveFailed')} />
      <TotalsBar totals={totals} />
      <Row gap="sm">
        <PreviewButton document={document} />
        {correctedInvoice ? (
          <Button
            label={t('invoices.saveCorrection')}
            isFlexible
            onPress={() => submission.run(startIssue)}
          />
        ) : (
          draftButtons
        )}
      </Row>
    </>
  )

  return (
    <StackScreen
      title={document.number}
      isForm={correctedInvoice !== undefined}
      headerActions={
        !correctedInvoice && (
          <InvoiceHeaderActions
            document={document}
            savedId={isSaved ? id : null}
            menuItems={draftMenuItems}
          />
        )
      }
      footer={footer}
    >
      <InvoiceEditorBody form={form} document={document} totals={totals} sheets={sheets} />
    </StackScreen>
  )
}

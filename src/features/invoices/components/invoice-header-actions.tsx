import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { type MenuItem, MenuSheet } from '@/components/sheets/menu-sheet'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { IconButton } from '@/components/ui/icon-button'
import { useProGate } from '@/features/pro/use-pro-gate'

import { getDueDate, type InvoiceDocument } from '../invoice'
import { InvoiceBadge } from './invoice-badge'

interface InvoiceHeaderActionsProps {
  document: InvoiceDocument
  /** Null while the invoice is unsaved, when there is nothing to duplicate. */
  savedId: string | null
  menuItems: MenuItem[]
}

/** The status badge and the menu, which always starts with Duplicate. */
export function InvoiceHeaderActions({
  document,
  savedId,
  menuItems,
}: InvoiceHeaderActionsProps): ReactNode {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  const requirePro = useProGate()
  const duplicateItem: MenuItem = {
    label: t('invoices.duplicate'),
    icon: 'copy-outline',
    isHidden: savedId === null,
    onPress: () =>
      requirePro('invoices', () =>
        router.push({ pathname: '/invoice/new', params: { sourceId: savedId } }),
      ),
  }
  return (
    <>
      <InvoiceBadge status={document.status} dueDate={getDueDate(document.content)} />
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.moreActions')}
        onPress={() =>
          openSheet(<MenuSheet title={document.number} items={[duplicateItem, ...menuItems]} />)
        }
      />
    </>
  )
}

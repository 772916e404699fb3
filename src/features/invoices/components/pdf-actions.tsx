import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Column, Row } from '@/components/layout/flex'
import { SendSheet } from '@/components/sheets/send-sheet'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { IconCircle } from '@/components/ui/icon-circle'
import { Text } from '@/components/ui/text'
import { useActionWithToast } from '@/components/ui/toast'
import { useActiveBook } from '@/features/books/use-books'
import { createFileName } from '@/lib/text'
import { usePlatform } from '@/platform/use-platform'

import type { InvoiceDocument } from '../invoice'
import { previewInvoice, SHARE_CHANNELS, shareInvoice } from '../invoice-sharing'

export function PreviewButton({ document }: { document: InvoiceDocument }): ReactNode {
  const { t } = useTranslation()
  const platform = usePlatform()
  const { currency } = useActiveBook()
  const preview = useActionWithToast(() => previewInvoice(platform, document, currency))
  return (
    <IconButton
      icon="eye-outline"
      variant="tonal"
      label={t('invoices.preview')}
      isBusy={preview.isPending}
      onPress={preview.run}
    />
  )
}

export function ShareButton({
  document,
  isPrimary,
}: {
  document: InvoiceDocument
  isPrimary?: boolean
}): ReactNode {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  return (
    <Button
      label={t('invoices.share')}
      variant={isPrimary ? 'primary' : 'secondary'}
      isFlexible
      onPress={() => openSheet(<ShareInvoiceSheet document={document} />)}
    />
  )
}

function ShareInvoiceSheet({ document }: { document: InvoiceDocument }): ReactNode {
  const { t } = useTranslation()
  const platform = usePlatform()
  const { currency } = useActiveBook()
  return (
    <SendSheet
      title={t('invoices.shareTitle', { client: document.content.client.clientName })}
      channels={SHARE_CHANNELS}
      onSend={(channel) => shareInvoice(platform, document, currency, channel)}
    >
      <Row gap="md">
        <IconCircle icon="document-text" isFilled />
        <Column isFlexible>
          <Text weight="medium">{createFileName(document.number, 'pdf')}</Text>
          <Text variant="caption" color="textSecondary">
            {t(document.status === 'draft' ? 'invoices.shareDraftHint' : 'invoices.shareHint')}
          </Text>
        </Column>
      </Row>
    </SendSheet>
  )
}

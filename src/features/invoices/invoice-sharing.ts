import { isEmailAddress } from '@/features/dues/contact'
import { WHATSAPP_URL } from '@/features/dues/reminder'
import { withErrorCode } from '@/lib/app-error'
import type { CurrencyCode } from '@/lib/currency'
import { createPdfFile, type OutputFile, shareOutputFile } from '@/platform/documents'
import type { MailMessage, Platform } from '@/platform/platform'

import { getDocumentTitle } from './gst-rules'
import type { InvoiceDocument } from './invoice'

export const SHARE_CHANNELS = ['whatsApp', 'email', 'shareSheet'] as const
type ShareChannel = (typeof SHARE_CHANNELS)[number]

async function createInvoicePdf(
  platform: Platform,
  document: InvoiceDocument,
  currency: CurrencyCode,
): Promise<OutputFile> {
  const { renderInvoicePaper } = await import('./paper/invoice-paper')
  return createPdfFile(platform, document.number, renderInvoicePaper(document, currency))
}

// The message is in English, like the invoice that it carries.
function createMailMessage(
  { seller, number, content: { client } }: InvoiceDocument,
  attachmentUri: string,
): MailMessage {
  const documentName = `${getDocumentTitle(seller)} ${number}`
  return {
    recipients: isEmailAddress(client.clientContact) ? [client.clientContact] : [],
    subject: `${documentName} from ${seller.name}`,
    body: `Dear ${client.clientName},\n\nPlease find ${documentName} attached.\n\nThank you,\n${seller.name}`,
    attachmentUri,
  }
}

export async function previewInvoice(
  platform: Platform,
  document: InvoiceDocument,
  currency: CurrencyCode,
): Promise<void> {
  const { uri } = await createInvoicePdf(platform, document, currency)
  await withErrorCode('printFailed', platform.printer.previewPdf(uri))
}

/** Hands the PDF to `channel`. Returns false when the phone has no app for that channel. */
export async function shareInvoice(
  platform: Platform,
  document: InvoiceDocument,
  currency: CurrencyCode,
  channel: ShareChannel,
): Promise<boolean> {
  if (channel === 'whatsApp' && !(await platform.appLinks.canOpenUrl(WHATSAPP_URL))) return false
  if (channel === 'email' && !(await platform.sharing.canComposeMail())) return false
  const file = await createInvoicePdf(platform, document, currency)
  if (channel === 'email') {
    await withErrorCode(
      'shareFailed',
      platform.sharing.composeMail(createMailMessage(document, file.uri)),
    )
  } else {
    // A WhatsApp link cannot carry a file, so WhatsApp is reached through the share sheet too.
    await shareOutputFile(platform, file)
  }
  return true
}

import type { CurrencyCode } from '@/lib/currency'
import { formatDate } from '@/lib/date-format'
import { i18n } from '@/lib/i18n'
import type { Language } from '@/lib/language'
import { formatMoney } from '@/lib/money'
import type { AppLinks } from '@/platform/platform'

import { isEmailAddress } from './contact'
import type { Due } from './due-store'
import { normalizePhoneNumber } from './phone-number'

export const REMINDER_CHANNELS = ['whatsApp', 'sms', 'email'] as const
export type ReminderChannel = (typeof REMINDER_CHANNELS)[number]

export const WHATSAPP_URL = 'whatsapp://send'

export interface Reminder {
  contact: string
  subject: string
  text: string
}

export type RemindedDue = Pick<Due, 'contact' | 'outstandingMinor' | 'dueDate' | 'invoiceNumber'>

/** Treats a party's dues as one: their total, by the last of their due dates. */
export function combineDues(dues: RemindedDue[]): RemindedDue {
  return dues.reduce((combined, due) => ({
    contact: due.contact || combined.contact,
    outstandingMinor: combined.outstandingMinor + due.outstandingMinor,
    dueDate: due.dueDate > combined.dueDate ? due.dueDate : combined.dueDate,
    invoiceNumber: null,
  }))
}

export function createReminder(
  due: RemindedDue,
  currency: CurrencyCode,
  language: Language,
): Reminder {
  const t = i18n.getFixedT(language)
  const text = t(due.invoiceNumber === null ? 'dues.reminder' : 'dues.invoiceReminder', {
    amount: formatMoney(due.outstandingMinor, currency, { trimFraction: true }),
    date: formatDate(due.dueDate, language, 'dayMonth'),
    number: due.invoiceNumber,
  })
  return { contact: due.contact, subject: t('dues.reminderSubject'), text }
}

/** When the contact does not suit `channel`, the URL has no recipient and the other app asks for one. */
export function createReminderUrl(
  channel: ReminderChannel,
  { contact, subject, text }: Reminder,
  smsBodySeparator: AppLinks['smsBodySeparator'],
): string {
  const phoneNumber = normalizePhoneNumber(contact)
  const body = encodeURIComponent(text)
  switch (channel) {
    case 'whatsApp':
      return `${WHATSAPP_URL}?${phoneNumber ? `phone=${phoneNumber}&` : ''}text=${body}`
    case 'sms':
      return `sms:${phoneNumber ? `+${phoneNumber}` : ''}${smsBodySeparator}body=${body}`
    case 'email': {
      const recipient = isEmailAddress(contact)
        ? encodeURIComponent(contact).replace('%40', '@')
        : ''
      return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${body}`
    }
  }
}

/** Opens the channel's app with the reminder filled in. Returns false when the phone has no such app. */
export async function openReminder(
  appLinks: AppLinks,
  channel: ReminderChannel,
  reminder: Reminder,
): Promise<boolean> {
  const url = createReminderUrl(channel, reminder, appLinks.smsBodySeparator)
  try {
    if (!(await appLinks.canOpenUrl(url))) return false
    await appLinks.openUrl(url)
    return true
  } catch {
    // `openUrl` rejects for an app that is installed but disabled.
    return false
  }
}

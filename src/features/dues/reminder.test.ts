import { expect, it } from 'vitest'

import { combineDues, createReminder, createReminderUrl, openReminder } from './reminder'

const DUE = {
  contact: '98765 43210',
  outstandingMinor: 2500_00,
  dueDate: '2027-08-12',
  invoiceNumber: 'INV-0007',
}
const REMINDER = { contact: '98765 43210', subject: 'Due', text: 'Pay now' }

it.each([
  [{}, 'Reminder: ₹2,500 due on 12 Aug for invoice INV-0007.'],
  [{ invoiceNumber: null }, 'Reminder: ₹2,500 due on 12 Aug.'],
  [
    { invoiceNumber: 'A/1', outstandingMinor: 2500_50 },
    'Reminder: ₹2,500.50 due on 12 Aug for invoice A/1.',
  ],
])('words the reminder for %j', (overrides, expected) => {
  expect(createReminder({ ...DUE, ...overrides }, 'INR', 'en').text).toBe(expected)
})

it('words the reminder in Hindi', () => {
  expect(createReminder(DUE, 'INR', 'hi').text).toBe(
    'याद दिला दें: बिल INV-0007 के ₹2,500 बाकी हैं, भुगतान की तारीख 12 अगस्त है।',
  )
})

it('combines dues into their total by the last due date', () => {
  const laterDue = {
    contact: '',
    outstandingMinor: 500_00,
    dueDate: '2027-09-01',
    invoiceNumber: null,
  }
  expect(combineDues([DUE, laterDue])).toEqual({
    ...laterDue,
    contact: DUE.contact,
    outstandingMinor: 3000_00,
  })
})

it.each([
  ['whatsApp', '98765 43210', '?', 'whatsapp://send?phone=919876543210&text=Pay%20now'],
  ['whatsApp', '', '?', 'whatsapp://send?text=Pay%20now'],
  ['sms', '98765 43210', '?', 'sms:+919876543210?body=Pay%20now'],
  ['sms', '98765 43210', '&', 'sms:+919876543210&body=Pay%20now'],
  ['email', 'a+b@example.com', '?', 'mailto:a%2Bb@example.com?subject=Due&body=Pay%20now'],
  ['email', '98765 43210', '?', 'mailto:?subject=Due&body=Pay%20now'],
])(
  'builds the %s URL for contact "%s" and separator %s',
  (channel, contact, separator, expected) => {
    expect(createReminderUrl(channel, { ...REMINDER, contact }, separator)).toBe(expected)
  },
)

it('keeps reserved characters and Hindi intact in a URL', () => {
  const text = 'A&B #1 50% + उधार'
  expect(
    new URL(createReminderUrl('whatsApp', { ...REMINDER, text }, '?')).searchParams.get('text'),
  ).toBe(text)
})

it('treats a rejected openUrl as a missing app', async () => {
  const appLinks = {
    smsBodySeparator: '?',
    canOpenUrl: async () => true,
    openUrl: () => Promise.reject(new Error('No activity')),
  }
  expect(await openReminder(appLinks, 'whatsApp', REMINDER)).toBe(false)
})

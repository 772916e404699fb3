import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SendSheet } from '@/components/sheets/send-sheet'
import { useLanguage } from '@/components/theme/appearance'
import { Text } from '@/components/ui/text'
import { useActiveBook } from '@/features/books/use-books'
import { usePlatform } from '@/platform/use-platform'

import type { Due } from '../due-store'
import { combineDues, createReminder, openReminder, REMINDER_CHANNELS } from '../reminder'

export function ReminderSheet({ dues }: { dues: [Due, ...Due[]] }): ReactNode {
  const { t } = useTranslation()
  const { appLinks } = usePlatform()
  const reminder = createReminder(combineDues(dues), useActiveBook().currency, useLanguage())
  return (
    <SendSheet
      title={t('dues.remindTitle', { party: dues[0].party })}
      channels={REMINDER_CHANNELS}
      onSend={(channel) => openReminder(appLinks, channel, reminder)}
    >
      <Text>{reminder.text}</Text>
    </SendSheet>
  )
}

import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { TypedConfirmSheet } from '@/components/sheets/typed-confirm-sheet'

interface EraseDataSheetProps {
  title: string
  message: string
  onErase: () => Promise<void>
}

export function EraseDataSheet({ title, message, onErase }: EraseDataSheetProps): ReactNode {
  const { t } = useTranslation()
  return (
    <TypedConfirmSheet
      title={title}
      message={message}
      expectedText={t('lock.eraseWord')}
      confirmLabel={t('lock.eraseEverything')}
      onConfirm={onErase}
    />
  )
}

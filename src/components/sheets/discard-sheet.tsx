import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from './confirm-sheet'

export function DiscardSheet({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation()
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
    />
  )
}

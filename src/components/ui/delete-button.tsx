import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet, type ConfirmSheetProps } from '../sheets/confirm-sheet'
import { useOpenSheet } from '../sheets/sheet-provider'
import { IconButton } from './icon-button'

type DeleteButtonProps = Pick<ConfirmSheetProps, 'title' | 'message' | 'onConfirm'> & {
  label: string
}

/** A header button that deletes after a confirm step. */
export function DeleteButton({ label, ...sheetProps }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  return (
    <IconButton
      icon="trash-outline"
      color="error"
      label={label}
      onPress={() =>
        openSheet(<ConfirmSheet {...sheetProps} confirmLabel={t('common.delete')} isDestructive />)
      }
    />
  )
}

import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useAction } from '../hooks/use-action'
import { Row } from '../layout/flex'
import { ErrorBanner } from '../ui/banner'
import { Button } from '../ui/button'
import { Text } from '../ui/text'
import { Sheet } from './sheet'
import { useSheetControls } from './sheet-provider'

export interface ConfirmSheetProps extends PropsWithChildren {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isConfirmDisabled?: boolean
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation()
  const { closeSheet } = useSheetControls()
  const confirmation = useAction(async () => {
    await onConfirm()
    closeSheet()
  })

  const footer = (
    <>
      <ErrorBanner errorCode={confirmation.errorCode} />
      <Row gap="sm">
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          isFlexible
          onPress={closeSheet}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isFlexible
          isBusy={confirmation.isPending}
          isDisabled={isConfirmDisabled}
          onPress={confirmation.run}
        />
      </Row>
    </>
  )
  return (
    <Sheet title={title} footer={footer}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  )
}

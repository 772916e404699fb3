import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { type Form, type FormOptions, useForm } from '../hooks/use-form'
import { Row } from '../layout/flex'
import { ErrorBanner } from '../ui/banner'
import { Button } from '../ui/button'
import { IconButton } from '../ui/icon-button'
import { DiscardSheet } from './discard-sheet'
import { Sheet } from './sheet'
import { useOpenSheet, useSheetControls } from './sheet-provider'

interface FormSheetProps extends PropsWithChildren {
  title: string
  form: Pick<Form<object>, 'hasChanges' | 'submission'>
  submitLabel?: string
  deleteAction?: { label: string; onPress: () => unknown }
}

/** `useForm` for a sheet that closes once `onSubmit` has succeeded. */
export function useSheetForm<Draft extends object, Values>({
  onSubmit,
  ...options
}: FormOptions<Draft, Values, []>): Form<Draft> {
  const { closeSheet } = useSheetControls()
  return useForm<Draft, Values>({
    ...options,
    async onSubmit(values, controls) {
      await onSubmit(values, controls)
      closeSheet()
    },
  })
}

/** A sheet with a pinned submit button. It asks before a changed form is dismissed. */
export function FormSheet({
  title,
  form: { hasChanges, submission },
  submitLabel,
  deleteAction,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  const { closeSheet } = useSheetControls()

  function dismissForm(): void {
    if (hasChanges) openSheet(<DiscardSheet onDiscard={closeSheet} />)
    else closeSheet()
  }

  const footer = (
    <>
      <ErrorBanner errorCode={submission.errorCode} summary={t('common.saveFailed')} />
      <Row gap="sm">
        {deleteAction && (
          <IconButton {...deleteAction} icon="trash-outline" color="error" variant="outlined" />
        )}
        <Button
          label={submitLabel ?? t('common.save')}
          isFlexible
          isBusy={submission.isPending}
          onPress={submission.run}
        />
      </Row>
    </>
  )
  return (
    <Sheet title={title} footer={footer} onDismiss={dismissForm}>
      {children}
    </Sheet>
  )
}

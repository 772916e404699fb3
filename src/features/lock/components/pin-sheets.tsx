import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { TextField, type TextFieldProps } from '@/components/fields/text-field'
import { useForm } from '@/components/hooks/use-form'
import { FormSheet, useSheetForm } from '@/components/sheets/form-sheet'
import { Sheet } from '@/components/sheets/sheet'
import { useSheetControls } from '@/components/sheets/sheet-provider'
import { Banner } from '@/components/ui/banner'
import { usePlatform } from '@/platform/use-platform'

import type { LockChanges } from '../lock-store'
import { currentPinSchema, MAX_PIN_LENGTH, newPinSchema } from '../pin-form'
import { createPinCredentials } from '../pin-service'
import { useLockState, useVerifyPin } from '../use-lock'
import { LockoutCountdown } from './lockout-countdown'

function PinField(fieldProps: TextFieldProps): ReactNode {
  return (
    <TextField secureTextEntry inputMode="numeric" maxLength={MAX_PIN_LENGTH} {...fieldProps} />
  )
}

/** Asks for a new PIN twice and hands its salt and hash to `onCreate`. */
export function NewPinSheet({
  onCreate,
}: {
  onCreate: (credentials: LockChanges) => unknown
}): ReactNode {
  const { t } = useTranslation()
  const { cryptography } = usePlatform()
  const form = useSheetForm({
    initialDraft: { pin: '', confirmation: '' },
    schema: newPinSchema,
    onSubmit: ({ pin }) => createPinCredentials(cryptography, pin).then(onCreate),
  })
  return (
    <FormSheet title={t('lock.choosePin')} form={form} submitLabel={t('lock.savePin')}>
      <PinField
        label={t('lock.newPin')}
        hint={t('lock.pinHint')}
        autoFocus
        {...form.getFieldProps('pin')}
      />
      <PinField label={t('lock.confirmPin')} {...form.getFieldProps('confirmation')} />
      <Banner tone="warning" icon="warning" message={t('lock.pinWarning')} />
    </FormSheet>
  )
}

interface CurrentPinSheetProps {
  title: string
  submitLabel: string
  onVerified: () => unknown
}

/** Asks for the current PIN. Its attempts count toward the same limit as the lock screen's. */
export function CurrentPinSheet({
  title,
  submitLabel,
  onVerified,
}: CurrentPinSheetProps): ReactNode {
  const { t } = useTranslation()
  const { closeSheet } = useSheetControls()
  const { lockUntil } = useLockState()
  const verifyPin = useVerifyPin()
  const form = useForm({
    initialDraft: { pin: '' },
    schema: currentPinSchema,
    async onSubmit({ pin }, { resetDraft, showErrors }) {
      if (await verifyPin(pin)) {
        await onVerified()
        closeSheet()
      } else {
        resetDraft({ pin: '' })
        showErrors({ pin: 'pinWrong' })
      }
    },
  })

  if (lockUntil !== null && !form.submission.isPending) {
    return (
      <Sheet title={title}>
        <LockoutCountdown lockUntil={lockUntil} color="error" />
      </Sheet>
    )
  }
  return (
    <FormSheet title={title} form={form} submitLabel={submitLabel}>
      <PinField label={t('lock.currentPin')} autoFocus {...form.getFieldProps('pin')} />
    </FormSheet>
  )
}

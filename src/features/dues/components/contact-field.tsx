import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { TextField } from '@/components/fields/text-field'
import type { FieldProps } from '@/components/hooks/use-form'

import { MAX_CONTACT_LENGTH } from '../contact'

export function ContactField(fieldProps: FieldProps<string>): ReactNode {
  const { t } = useTranslation()
  return (
    <TextField
      label={t('dues.contact')}
      hint={t('dues.contactHint')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_CONTACT_LENGTH}
      {...fieldProps}
    />
  )
}

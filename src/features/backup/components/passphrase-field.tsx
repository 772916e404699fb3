import type { ReactNode } from 'react'

import { TextField, type TextFieldProps } from '@/components/fields/text-field'

export function PassphraseField(fieldProps: TextFieldProps): ReactNode {
  return <TextField secureTextEntry autoCapitalize="none" autoCorrect={false} {...fieldProps} />
}

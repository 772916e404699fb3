import type { ReactNode } from 'react'

import { type CurrencyCode, getCurrencySymbol } from '@/lib/currency'

import { TextField, type TextFieldProps } from './text-field'

export function AmountField({
  currency,
  ...fieldProps
}: TextFieldProps & { currency: CurrencyCode }): ReactNode {
  return (
    <TextField
      prefix={getCurrencySymbol(currency).trim()}
      inputMode="decimal"
      maxLength={18}
      selectTextOnFocus
      {...fieldProps}
    />
  )
}

import type { ReactNode } from 'react'
import { formatWithMask } from 'react-native-mask-input'

import { GSTIN_LENGTH } from '@/lib/gstin'

import { TextField, type TextFieldProps } from './text-field'

// Every position takes a letter or a digit, so a mistyped character gets an error instead of
// vanishing. Upper-casing while typing duplicates letters on Android; the schema does it on save.
const GSTIN_MASK = Array.from({ length: GSTIN_LENGTH }, () => /[A-Za-z0-9]/)

const PASTED_LABEL_PATTERN = /^\s*GST(IN)?\b\D*(?=\d)/i

export function GstinField({ onChange, ...fieldProps }: TextFieldProps): ReactNode {
  function applyMask(text: string): void {
    onChange(
      formatWithMask({ text: text.replace(PASTED_LABEL_PATTERN, ''), mask: GSTIN_MASK }).masked,
    )
  }
  return (
    <TextField
      autoCapitalize="characters"
      autoCorrect={false}
      {...fieldProps}
      onChange={applyMask}
    />
  )
}

import { type ReactNode, useEffect, useRef, useState } from 'react'
import { type TextInput, type TextInputProps, View } from 'react-native'

import type { FieldProps } from '../hooks/use-form'
import { Text } from '../ui/text'
import { Field, type FieldLabels, useFieldStyles } from './field'
import { Input } from './input'

export interface TextFieldProps
  extends FieldLabels, FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  prefix?: string
}

export function TextField({
  label,
  hint,
  error,
  focusRequest,
  prefix,
  onChange,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useFieldStyles()
  const inputRef = useRef<TextInput>(null)
  const [isFocused, setIsFocused] = useState(false)

  // A scroll view brings a newly focused input into view, which reveals the error.
  useEffect(() => {
    if (focusRequest) inputRef.current?.focus()
  }, [focusRequest])

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        {prefix !== undefined && (
          <Text aria-hidden weight="medium" color="textSecondary">
            {prefix}
          </Text>
        )}
        <Input
          ref={inputRef}
          aria-label={label}
          {...inputProps}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
    </Field>
  )
}

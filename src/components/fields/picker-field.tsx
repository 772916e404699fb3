import type { ReactNode } from 'react'

import { Icon, type IconName } from '../ui/icon'
import { Text } from '../ui/text'
import { Touchable } from '../ui/touchable'
import { Field, type FieldLabels, useFieldStyles } from './field'

interface PickerFieldProps extends FieldLabels {
  text: string
  icon?: IconName
  onPress: () => void
}

/** Looks like a text field and opens a sheet. */
export function PickerField({
  label,
  hint,
  error,
  text,
  icon = 'chevron-down',
  onPress,
}: PickerFieldProps): ReactNode {
  const styles = useFieldStyles()
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={[styles.box, error !== undefined && styles.invalidBox]}
        onPress={onPress}
      >
        <Text numberOfLines={2} style={styles.value}>
          {text}
        </Text>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
    </Field>
  )
}

import type { ReactNode } from 'react'

import type { FieldProps } from '../hooks/use-form'
import { OptionSheet, type OptionSheetProps } from '../sheets/option-sheet'
import { useOpenSheet } from '../sheets/sheet-provider'
import type { FieldLabels } from './field'
import { PickerField } from './picker-field'

type SelectFieldProps<Value> = FieldLabels &
  FieldProps<Value> &
  Pick<OptionSheetProps<Value>, 'options' | 'searchLabel'>

export function SelectField<Value extends string | null>({
  label,
  hint,
  error,
  value,
  options,
  searchLabel,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  const openSheet = useOpenSheet()
  return (
    <PickerField
      label={label}
      hint={hint}
      error={error}
      text={options.find((option) => option.value === value)?.label ?? ''}
      onPress={() =>
        openSheet(
          <OptionSheet
            title={label}
            options={options}
            selectedValue={value}
            searchLabel={searchLabel}
            onSelect={onChange}
          />,
        )
      }
    />
  )
}

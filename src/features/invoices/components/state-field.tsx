import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { FieldLabels } from '@/components/fields/field'
import { SelectField } from '@/components/fields/select-field'
import type { FieldProps } from '@/components/hooks/use-form'
import { STATE_CODES, type StateCode } from '@/lib/gst-states'

/** Picks a state or "Outside India". The first option, `noneLabel`, picks none. */
export function StateField({
  noneLabel,
  ...fieldProps
}: FieldLabels & FieldProps<StateCode | null> & { noneLabel: string }): ReactNode {
  const { t } = useTranslation()
  const stateOptions = STATE_CODES.map((code) => ({
    value: code,
    label: t(`states.${code}`),
  })).sort((left, right) => (left.label < right.label ? -1 : 1))
  return (
    <SelectField
      options={[{ value: null, label: noneLabel }, ...stateOptions]}
      searchLabel={t('invoices.searchStates')}
      {...fieldProps}
    />
  )
}

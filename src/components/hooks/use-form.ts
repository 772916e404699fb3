import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { ZodType } from 'zod'

import { type FieldErrors, validateDraft, type ValidationCode } from '@/lib/validation'

import { type Action, useAction } from './use-action'

export interface FieldProps<Value> {
  value: Value
  onChange: (value: Value) => void
  error?: string
  /** Changes to a new positive number when this is the first invalid field of a submit. */
  focusRequest?: number
}

export interface FormFields<Draft> {
  draft: Draft
  updateDraft: (changes: Partial<Draft>) => void
  getFieldProps: <Name extends keyof Draft>(name: Name) => FieldProps<Draft[Name]>
}

export interface SubmitControls<Draft> {
  /** The draft that was submitted. */
  draft: Draft
  /** Replaces the draft and treats it as unchanged. */
  resetDraft: (draft: Draft) => void
  showErrors: (errors: FieldErrors<Draft>) => void
}

export interface Form<Draft, Arguments extends unknown[] = []> extends FormFields<Draft> {
  hasChanges: boolean
  /** Derives a field from its latest value, so that rapid changes are not lost between renders. */
  updateField: <Name extends keyof Draft>(
    name: Name,
    getValue: (current: Draft[Name]) => Draft[Name],
  ) => void
  /** Validates the draft, then calls `onSubmit` with the parsed values and the given arguments. */
  submission: Action<Arguments>
}

export interface FormOptions<Draft, Values, Arguments extends unknown[]> {
  initialDraft: Draft
  initialErrors?: FieldErrors<Draft>
  schema: ZodType<Values, Draft>
  onSubmit: (
    values: Values,
    controls: SubmitControls<Draft>,
    ...submitArguments: Arguments
  ) => unknown
}

export function useForm<Draft extends object, Values, Arguments extends unknown[] = []>({
  initialDraft,
  initialErrors = {},
  schema,
  onSubmit,
}: FormOptions<Draft, Values, Arguments>): Form<Draft, Arguments> {
  const { t } = useTranslation()
  const [savedDraft, setSavedDraft] = useState(initialDraft)
  const [draft, setDraft] = useState(initialDraft)
  const [errors, setErrors] = useState(initialErrors)
  const [focus, setFocus] = useState({ fieldName: Object.keys(initialErrors)[0], request: 1 })

  function showErrors(fieldErrors: FieldErrors<Draft>): void {
    setErrors(fieldErrors)
    setFocus(({ request }) => ({ fieldName: Object.keys(fieldErrors)[0], request: request + 1 }))
  }

  const updateField = useCallback<Form<Draft>['updateField']>((name, getValue) => {
    setDraft((current) => ({ ...current, [name]: getValue(current[name]) }))
    setErrors((current) => ({ ...current, [name]: undefined }))
  }, [])

  const updateDraft = useCallback(
    (changes: Partial<Draft>) => {
      for (const [name, value] of Object.entries(changes)) {
        updateField(name as keyof Draft, () => value as Draft[keyof Draft])
      }
    },
    [updateField],
  )

  function resetDraft(nextDraft: Draft): void {
    setSavedDraft(nextDraft)
    setDraft(nextDraft)
    setErrors({})
  }

  function getFieldProps<Name extends keyof Draft>(name: Name): FieldProps<Draft[Name]> {
    const errorCode: ValidationCode | undefined = errors[name]
    return {
      value: draft[name],
      onChange: (value) => updateField(name, () => value),
      error: errorCode && t(`validation.${errorCode}`),
      focusRequest: focus.fieldName === name ? focus.request : 0,
    }
  }

  const submission = useAction(async (...submitArguments: Arguments) => {
    const result = validateDraft(schema, draft)
    showErrors(result.isValid ? {} : result.errors)
    if (result.isValid) {
      await onSubmit(result.values, { draft, resetDraft, showErrors }, ...submitArguments)
    }
  })

  const hasChanges = JSON.stringify(draft) !== JSON.stringify(savedDraft)
  return { draft, hasChanges, updateDraft, updateField, getFieldProps, submission }
}

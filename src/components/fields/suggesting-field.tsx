import { type ReactNode, useState } from 'react'

import { Column } from '../layout/flex'
import { Chip, ChipRow } from '../ui/chip'
import { TextField, type TextFieldProps } from './text-field'

interface SuggestingFieldProps<Suggestion> extends TextFieldProps {
  suggestions: Suggestion[]
  getText: (suggestion: Suggestion) => string
  onSuggestionPress: (suggestion: Suggestion) => void
}

/** A text field with a row of earlier values. The row disappears once one of them is filled in. */
export function SuggestingField<Suggestion>({
  suggestions,
  getText,
  onSuggestionPress,
  ...fieldProps
}: SuggestingFieldProps<Suggestion>): ReactNode {
  const [acceptedText, setAcceptedText] = useState(fieldProps.value || null)

  function acceptSuggestion(suggestion: Suggestion): void {
    setAcceptedText(getText(suggestion))
    onSuggestionPress(suggestion)
  }

  return (
    <Column gap="sm">
      <TextField {...fieldProps} />
      {suggestions.length > 0 && fieldProps.value !== acceptedText && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={getText(suggestion)}
              label={getText(suggestion)}
              icon="time-outline"
              onPress={() => acceptSuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  )
}

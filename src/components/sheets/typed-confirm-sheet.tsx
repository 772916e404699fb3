import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { normalizeText } from '@/lib/text'

import { TextField } from '../fields/text-field'
import { ConfirmSheet, type ConfirmSheetProps } from './confirm-sheet'

/** Confirms a deletion that cannot be undone, once the user has typed `expectedText`. */
export function TypedConfirmSheet({
  expectedText,
  ...sheetProps
}: ConfirmSheetProps & { expectedText: string }): ReactNode {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      isConfirmDisabled={normalizeText(text) !== normalizeText(expectedText)}
    >
      <TextField
        label={t('common.typeToConfirm', { text: expectedText })}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChange={setText}
      />
    </ConfirmSheet>
  )
}

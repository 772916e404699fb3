import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FieldError } from '@/components/fields/field'
import { FittedText } from '@/components/ui/fitted-text'
import { Text } from '@/components/ui/text'
import type { EntryType } from '@/db/schema'
import { useActiveBook, useFormatMoney } from '@/features/books/use-books'
import { evaluateExpression, formatExpression } from '@/lib/calculator'
import { getMinorUnitDigits } from '@/lib/currency'

const NO_VALUE_TEXT = '—'

interface AmountDisplayProps {
  expression: string
  type: EntryType
  error: string | undefined
}

/** The calculator's expression above its live result. */
export function AmountDisplay({ expression, type, error }: AmountDisplayProps): ReactNode {
  const { t } = useTranslation()
  const { currency } = useActiveBook()
  const formatMoney = useFormatMoney()
  const amountMinor = evaluateExpression(expression || '0', getMinorUnitDigits(currency))
  const amountText = amountMinor === null ? NO_VALUE_TEXT : formatMoney(amountMinor)
  const amountColor = type === 'income' ? 'incomeText' : 'text'

  return (
    <View>
      <View accessible aria-live="polite" aria-label={`${t('common.amount')}: ${amountText}`}>
        <Text color="textSecondary" align="center" numberOfLines={1} ellipsizeMode="head">
          {formatExpression(expression) || t('common.amount')}
        </Text>
        <FittedText
          variant="display"
          align="center"
          color={expression === '' ? 'textSecondary' : amountColor}
        >
          {amountText}
        </FittedText>
      </View>
      <FieldError error={error} align="center" />
    </View>
  )
}

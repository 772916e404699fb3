import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Column, Row, SplitRow } from '@/components/layout/flex'
import { Text } from '@/components/ui/text'
import { useFormatMoney } from '@/features/books/use-books'

import { getNetMinor, type Totals } from '../totals'

/** In, out and net of a day or of a filter. */
export function TotalsHeader({ title, totals }: { title: string; totals: Totals }): ReactNode {
  const { t } = useTranslation()
  const formatMoney = useFormatMoney()
  const netMinor = getNetMinor(totals)
  const netText = formatMoney(netMinor, { showPlus: true })
  const flowText = t('entries.inAndOut', {
    income: formatMoney(totals.incomeMinor),
    expense: formatMoney(totals.expenseMinor),
  })
  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}. ${flowText}. ${t('entries.net')} ${netText}`}
    >
      <SplitRow>
        <Text weight="semibold">{title}</Text>
        <Text weight="semibold" color={netMinor > 0 ? 'incomeText' : 'text'}>
          {netText}
        </Text>
      </SplitRow>
      <Row gap="md" style={styles.details}>
        <Column isFlexible>
          <Text variant="micro" color="textSecondary">
            {flowText}
          </Text>
        </Column>
        <Text variant="micro" color="textSecondary">
          {t('entries.net')}
        </Text>
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({ details: { alignItems: 'flex-start' } })

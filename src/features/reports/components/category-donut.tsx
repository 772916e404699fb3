import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/components/theme/appearance'
import { FittedText } from '@/components/ui/fitted-text'
import { Text } from '@/components/ui/text'
import { useActiveBook } from '@/features/books/use-books'
import { sumBy } from '@/lib/collections'
import { formatCompactMoney } from '@/lib/money'

import { formatShare } from '../chart-data'
import { useChartTheme } from '../use-chart-theme'
import { LazyChart } from './lazy-chart'

const DONUT_SIZE = 144

// A type alias, because the chart's data constraint rejects interfaces.
export type Slice = { label: string; amountMinor: number; color: string }

export function CategoryDonut({
  slices,
  totalLabel,
}: {
  slices: Slice[]
  totalLabel: string
}): ReactNode {
  const { colors } = useTheme()
  const { currency } = useActiveBook()
  const chartTheme = useChartTheme()
  const totalMinor = sumBy(slices, (slice) => slice.amountMinor)
  const summary = slices
    .map((slice) => `${slice.label} ${formatShare(slice.amountMinor, totalMinor)}`)
    .join(', ')

  return (
    <View style={styles.donut}>
      <LazyChart>
        {({ DonutChart }) => (
          <DonutChart
            data={slices}
            valueKey="amountMinor"
            labelKey="label"
            colorKey="color"
            width={DONUT_SIZE}
            height={DONUT_SIZE}
            innerRadiusRatio={0.7}
            legend={false}
            sliceSeparator={{ visible: slices.length > 1, color: colors.surface, width: 2 }}
            theme={chartTheme}
            accessibilityLabel={`${totalLabel}: ${summary}`}
          />
        )}
      </LazyChart>
      <View aria-hidden style={styles.center}>
        <Text variant="micro" color="textSecondary" align="center" allowFontScaling={false}>
          {totalLabel}
        </Text>
        <FittedText variant="heading" align="center">
          {formatCompactMoney(totalMinor, currency)}
        </FittedText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding that the chart draws around its ring.
  donut: {
    width: DONUT_SIZE,
    height: DONUT_SIZE,
    margin: -6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  center: { position: 'absolute', width: DONUT_SIZE / 2 },
})

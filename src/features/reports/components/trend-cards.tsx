import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { CartesianChartTheme } from 'react-native-chart-kit/v2'

import { useLayoutWidth } from '@/components/hooks/use-layout-width'
import { Card } from '@/components/layout/card'
import { Row, SplitRow } from '@/components/layout/flex'
import { useLanguage, useTheme } from '@/components/theme/appearance'
import { Circle } from '@/components/ui/icon-circle'
import { Text } from '@/components/ui/text'
import { useActiveBook, useFormatMoney } from '@/features/books/use-books'
import { getNetMinor, type MonthTotals } from '@/features/entries/totals'
import { formatMonth } from '@/lib/date-format'
import { formatCompactMoney } from '@/lib/money'
import { SPACE } from '@/lib/theme'

import { getAxis } from '../chart-data'
import { useChartTheme } from '../use-chart-theme'
import { type ChartLibrary, LazyChart } from './lazy-chart'

const CHART_HEIGHT = 176
const MIN_AXIS_STEP_MINOR = 1000

interface TrendCardProps {
  trend: MonthTotals[]
}

interface ChartFrameProps extends TrendCardProps {
  /** Describes one month's values for screen readers. */
  describeMonth: (totals: MonthTotals) => string
  children: (library: ChartLibrary, chartProps: SharedChartProps) => ReactNode
}

interface SharedChartProps {
  width: number
  height: number
  theme: CartesianChartTheme
  legend: false
  showHorizontalGridLines: true
  formatXLabel: (month: unknown) => string
  formatYLabel: (amountMinor: number) => string
}

/** Measures the chart's width, supplies the props that both charts share, and holds the text summary. */
function ChartFrame({ trend, describeMonth, children }: ChartFrameProps): ReactNode {
  const { currency } = useActiveBook()
  const language = useLanguage()
  const theme = useChartTheme()
  const [width, handleLayout] = useLayoutWidth()
  const summary = trend
    .map((totals) => `${formatMonth(totals.month, language)}: ${describeMonth(totals)}`)
    .join('; ')
  const chartProps: SharedChartProps = {
    width,
    height: CHART_HEIGHT,
    theme,
    legend: false,
    showHorizontalGridLines: true,
    formatXLabel: (month) => formatMonth(String(month), language, 'month'),
    formatYLabel: (amountMinor) =>
      amountMinor === 0 ? '0' : formatCompactMoney(amountMinor, currency),
  }

  return (
    <View accessible role="img" aria-label={summary} style={styles.frame} onLayout={handleLayout}>
      <View aria-hidden>
        <LazyChart>{(library) => width > 0 && children(library, chartProps)}</LazyChart>
      </View>
    </View>
  )
}

export function MonthBarsCard({ trend }: TrendCardProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const formatMoney = useFormatMoney()
  const axis = getAxis(
    trend.flatMap((totals) => [totals.incomeMinor, totals.expenseMinor]),
    MIN_AXIS_STEP_MINOR,
  )
  const series = [
    { yKey: 'incomeMinor' as const, label: t('entries.types.income'), color: colors.incomeFill },
    { yKey: 'expenseMinor' as const, label: t('entries.types.expense'), color: colors.expenseFill },
  ]

  return (
    <Card>
      <SplitRow>
        <Text role="heading" variant="heading">
          {t('reports.lastSixMonths')}
        </Text>
        <Row aria-hidden gap="md">
          {series.map(({ label, color }) => (
            <Row key={label} gap="xs">
              <Circle size={10} color={color} />
              <Text variant="micro" color="textSecondary">
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      </SplitRow>
      <ChartFrame
        trend={trend}
        describeMonth={(totals) =>
          t('entries.inAndOut', {
            income: formatMoney(totals.incomeMinor),
            expense: formatMoney(totals.expenseMinor),
          })
        }
      >
        {({ BarChart }, chartProps) => (
          <BarChart
            {...chartProps}
            testID="month-bars"
            data={trend.map((totals) => ({ ...totals }))}
            xKey="month"
            series={series}
            mode="grouped"
            labelStrategy="show"
            barRadius={4}
            barWidthRatio={0.66}
            yDomain={[axis.min, axis.max]}
            yTickCount={axis.tickCount}
          />
        )}
      </ChartFrame>
    </Card>
  )
}

export function NetTrendCard({ trend }: TrendCardProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const formatMoney = useFormatMoney({ showPlus: true })
  const axis = getAxis(trend.map(getNetMinor), MIN_AXIS_STEP_MINOR)

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('reports.netTrend')}
      </Text>
      <ChartFrame
        trend={trend}
        describeMonth={(totals) => `${t('entries.net')} ${formatMoney(getNetMinor(totals))}`}
      >
        {({ LineChart }, chartProps) => (
          <LineChart
            {...chartProps}
            data={trend.map((totals) => ({ month: totals.month, netMinor: getNetMinor(totals) }))}
            xKey="month"
            series={[{ yKey: 'netMinor', color: colors.primary, strokeWidth: 2.5 }]}
            curve="linear"
            labelStrategy="show"
            yDomain={[axis.min, axis.max]}
            referenceLines={[{ y: 0, color: colors.textSecondary, strokeDasharray: [4, 4] }]}
          />
        )}
      </ChartFrame>
    </Card>
  )
}

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT, marginHorizontal: -SPACE.sm, marginBottom: -SPACE.sm },
})

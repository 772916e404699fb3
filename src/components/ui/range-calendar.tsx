import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Calendar } from 'react-native-calendars'

import { formatDate, formatMonth } from '@/lib/date-format'
import { type DateRange, type LocalDate, shiftDate } from '@/lib/dates'
import { getMonth, shiftMonth } from '@/lib/months'
import { RADIUS } from '@/lib/theme'

import { Row } from '../layout/flex'
import { createThemedStyles, useLanguage } from '../theme/appearance'
import { IconButton } from './icon-button'
import { Text } from './text'
import { Touchable } from './touchable'

const SAMPLE_SUNDAY = '2023-01-01'
const SAMPLE_WEEK = Array.from({ length: 7 }, (_, index) => shiftDate(SAMPLE_SUNDAY, index))
const DAY_HEIGHT = 44
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 }

interface RangeCalendarProps {
  initialDate: LocalDate
  range: DateRange | null
  onDayPress: (date: LocalDate) => void
}

function DayCell({
  date,
  range,
  onDayPress,
}: Omit<RangeCalendarProps, 'initialDate'> & { date: LocalDate }): ReactNode {
  const styles = useStyles()
  const language = useLanguage()
  const isEndpoint = date === range?.startDate || date === range?.endDate
  const isInRange = range !== null && date >= range.startDate && date <= range.endDate
  return (
    <Touchable
      aria-label={formatDate(date, language)}
      aria-selected={isInRange}
      style={[styles.day, isInRange && styles.dayInRange, isEndpoint && styles.endpointDay]}
      onPress={() => onDayPress(date)}
    >
      <Text weight={isEndpoint ? 'semibold' : 'regular'} color={isEndpoint ? 'onPrimary' : 'text'}>
        {Number(date.slice(8))}
      </Text>
    </Touchable>
  )
}

/** A month grid with `range` highlighted. The library lays out the weeks; the kit draws them. */
export default function RangeCalendar({
  initialDate,
  range,
  onDayPress,
}: RangeCalendarProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const language = useLanguage()
  const [month, setMonth] = useState(getMonth(initialDate))

  return (
    <View>
      <Row>
        <IconButton
          icon="play-back-outline"
          color="textSecondary"
          label={t('common.previousYear')}
          onPress={() => setMonth(shiftMonth(month, -12))}
        />
        <IconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text weight="semibold" align="center" style={styles.flexible}>
          {formatMonth(month, language, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
        <IconButton
          icon="play-forward-outline"
          color="textSecondary"
          label={t('common.nextYear')}
          onPress={() => setMonth(shiftMonth(month, 12))}
        />
      </Row>
      <Row aria-hidden>
        {SAMPLE_WEEK.map((date) => (
          <Text
            key={date}
            variant="micro"
            color="textSecondary"
            align="center"
            style={styles.flexible}
          >
            {formatDate(date, language, 'weekday')}
          </Text>
        ))}
      </Row>
      <Calendar
        key={month}
        current={`${month}-01`}
        hideExtraDays
        theme={CALENDAR_THEME}
        style={styles.grid}
        customHeader={() => null}
        dayComponent={({ date }) =>
          date && <DayCell date={date.dateString} range={range} onDayPress={onDayPress} />
        }
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  flexible: { flex: 1 },
  // Six weeks high in every month, so that the arrows stay under the thumb.
  grid: { height: 6 * (DAY_HEIGHT + 2), marginTop: 4, paddingLeft: 0, paddingRight: 0 },
  day: { alignSelf: 'stretch', height: DAY_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  dayInRange: { backgroundColor: colors.primaryContainer },
  endpointDay: { borderRadius: RADIUS.control, backgroundColor: colors.primary },
}))

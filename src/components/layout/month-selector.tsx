import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { formatMonth } from '@/lib/date-format'
import { type Month, shiftMonth } from '@/lib/months'
import { SPACE } from '@/lib/theme'

import { useLanguage } from '../theme/appearance'
import { IconButton } from '../ui/icon-button'
import { Text } from '../ui/text'
import { Row } from './flex'

/** Steps through months in the navy bar of a tab. */
export function MonthSelector({
  month,
  onChange,
}: {
  month: Month
  onChange: (month: Month) => void
}): ReactNode {
  const { t } = useTranslation()
  const language = useLanguage()
  return (
    <Row style={styles.selector}>
      <IconButton
        icon="chevron-back"
        color="onHeader"
        label={t('common.previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text aria-live="polite" weight="medium" color="onHeader">
        {formatMonth(month, language, 'monthYear')}
      </Text>
      <IconButton
        icon="chevron-forward"
        color="onHeader"
        label={t('common.nextMonth')}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  )
}

const styles = StyleSheet.create({ selector: { marginHorizontal: -SPACE.md } })

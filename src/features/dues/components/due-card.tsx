import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { joinDetails, ListRow } from '@/components/data/list-row'
import { useDateLabels } from '@/components/hooks/use-date-labels'
import { RowCard } from '@/components/layout/card'
import { Column, Row } from '@/components/layout/flex'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { Button } from '@/components/ui/button'
import { Avatar } from '@/components/ui/avatar'
import { useFormatMoney } from '@/features/books/use-books'
import { SPACE } from '@/lib/theme'

import type { Due } from '../due-store'
import { DueBadge } from './due-badge'
import { PaymentSheet } from './payment-sheet'
import { ReminderSheet } from './reminder-sheet'

export const DueCard = memo(function DueCard({ due }: { due: Due }): ReactNode {
  const { t } = useTranslation()
  const { getShortLabel } = useDateLabels()
  const formatMoney = useFormatMoney()
  const formatShortMoney = useFormatMoney({ trimFraction: true })
  const openSheet = useOpenSheet()
  const isOpen = due.outstandingMinor > 0
  const partPayment =
    isOpen &&
    due.paidMinor > 0 &&
    t('dues.partPaid', {
      paid: formatShortMoney(due.paidMinor),
      amount: formatShortMoney(due.amountMinor),
    })

  return (
    <Column hasGutters style={styles.spaced}>
      <RowCard>
        <View>
          <ListRow
            title={due.party}
            subtitle={joinDetails(
              due.invoiceNumber,
              partPayment,
              t('dues.dueOn', { date: getShortLabel(due.dueDate) }),
              due.note,
            )}
            subtitleLines={3}
            leading={<Avatar name={due.party} />}
            value={formatMoney(isOpen ? due.outstandingMinor : due.amountMinor)}
            valueDetail={<DueBadge due={due} />}
            onPress={() => router.navigate(`/party/${due.id}`)}
          />
          {isOpen && (
            <Row hasGutters gap="sm" style={styles.spaced}>
              {due.direction === 'owed' && (
                <Button
                  label={t('dues.remind')}
                  icon="notifications-outline"
                  variant="secondary"
                  isCompact
                  isFlexible
                  onPress={() => openSheet(<ReminderSheet dues={[due]} />)}
                />
              )}
              <Button
                label={t('dues.settle')}
                icon="checkmark"
                variant="secondary"
                isCompact
                isFlexible
                onPress={() => openSheet(<PaymentSheet dues={[due]} />)}
              />
            </Row>
          )}
        </View>
      </RowCard>
    </Column>
  )
})

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACE.md } })

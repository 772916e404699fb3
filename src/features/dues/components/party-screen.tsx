import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DataList } from '@/components/data/data-list'
import { EmptyState } from '@/components/data/empty-state'
import { HeadlineFigure } from '@/components/data/headline-figure'
import { joinDetails, ListRow } from '@/components/data/list-row'
import { QueryScreen } from '@/components/data/query-view'
import { useDateLabels } from '@/components/hooks/use-date-labels'
import { CardSlice } from '@/components/layout/card'
import { Row } from '@/components/layout/flex'
import { ListToolbar } from '@/components/layout/list-toolbar'
import { leaveScreen, StackScreen } from '@/components/layout/stack-screen'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { IconCircle } from '@/components/ui/icon-circle'
import { Text } from '@/components/ui/text'
import { useFormatMoney } from '@/features/books/use-books'
import { groupBy } from '@/lib/collections'

import type { Due } from '../due-store'
import type { StatementLine } from '../party-statement'
import { useDue, usePartyStatement } from '../use-dues'
import { PaymentRow } from './payment-row'
import { PaymentSheet } from './payment-sheet'
import { ReminderSheet } from './reminder-sheet'

/** The route names the party by one of its dues, which keeps the user's text out of the URL. */
export function PartyScreen(): ReactNode {
  const { t } = useTranslation()
  const { dueId } = useLocalSearchParams<{ dueId: string }>()
  return (
    <QueryScreen title={t('dues.title')} query={useDue(dueId)}>
      {(due) => <PartyStatementView partyDue={due} />}
    </QueryScreen>
  )
}

function PartyStatementView({ partyDue }: { partyDue: Due }): ReactNode {
  const { t } = useTranslation()
  const formatMoney = useFormatMoney()
  const openSheet = useOpenSheet()
  const { data: statement, error, refetch } = usePartyStatement(partyDue)
  const { lines = [], openDues = [], balanceMinor = 0 } = statement ?? {}
  const duesByDirection = groupBy(openDues, (due) => due.direction)
  const owedDues = duesByDirection.get('owed')
  const latestDue = lines.find((line) => line.kind === 'due')?.record
  const balanceLabel = t(`dues.totals.${balanceMinor < 0 ? 'owe' : 'owed'}`)

  const addButton = latestDue && (
    <IconButton
      icon="add"
      color="primary"
      label={t('dues.add')}
      onPress={() =>
        router.navigate({ pathname: '/due/new', params: { partyDueId: latestDue.id } })
      }
    />
  )
  const footer = openDues.length > 0 && (
    <Row gap="sm">
      {owedDues && (
        <Button
          label={t('dues.remind')}
          variant="secondary"
          isFlexible
          onPress={() => openSheet(<ReminderSheet dues={owedDues} />)}
        />
      )}
      {[...duesByDirection].map(([direction, dues]) => (
        <Button
          key={direction}
          label={t(`dues.paymentActions.${direction}`)}
          isFlexible
          onPress={() => openSheet(<PaymentSheet dues={dues} />)}
        />
      ))}
    </Row>
  )
  return (
    <StackScreen title={partyDue.party} headerActions={addButton} footer={footer}>
      <DataList
        query={{ data: statement?.lines, error, refetch }}
        header={
          <ListToolbar>
            <HeadlineFigure
              label={balanceMinor === 0 ? t('entries.balance') : balanceLabel}
              value={statement && formatMoney(Math.abs(balanceMinor))}
            />
          </ListToolbar>
        }
        emptyState={
          <EmptyState
            icon="person-outline"
            title={t('dues.empty.party.title')}
            message={t('dues.empty.party.message')}
          >
            <Button label={t('dues.backToDues')} variant="secondary" onPress={leaveScreen} />
          </EmptyState>
        }
        keyExtractor={(line) => line.record.id}
        getItemType={(line) => line.kind}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === lines.length - 1}>
            <StatementRow line={item} />
          </CardSlice>
        )}
      />
    </StackScreen>
  )
}

function StatementRow({ line }: { line: StatementLine }): ReactNode {
  const { t } = useTranslation()
  const { getShortLabel } = useDateLabels()
  const formatMoney = useFormatMoney()
  const formatShortMoney = useFormatMoney({ trimFraction: true })
  const balance = (
    <Text variant="micro" color="textSecondary">
      {t(line.balanceMinor < 0 ? 'dues.balanceToGive' : 'dues.balanceAfter', {
        amount: formatShortMoney(Math.abs(line.balanceMinor)),
      })}
    </Text>
  )
  if (line.kind === 'payment') return <PaymentRow payment={line.record} valueDetail={balance} />

  const due = line.record
  const progress =
    due.outstandingMinor === 0
      ? t('dues.statuses.settled')
      : t('dues.outstanding', { amount: formatShortMoney(due.outstandingMinor) })
  return (
    <ListRow
      title={due.invoiceNumber ?? (due.note || t(`dues.credits.${due.direction}`))}
      subtitle={joinDetails(getShortLabel(due.date), progress)}
      leading={<IconCircle icon={due.direction === 'owed' ? 'arrow-up' : 'arrow-down'} />}
      value={formatMoney(due.amountMinor)}
      valueDetail={balance}
      onPress={() =>
        router.navigate(due.invoiceId ? `/invoice/${due.invoiceId}` : `/due/${due.id}`)
      }
    />
  )
}

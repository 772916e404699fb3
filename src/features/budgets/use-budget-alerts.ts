import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { useAppStateChange } from '@/components/hooks/use-app-state-change'
import { useLanguage } from '@/components/theme/appearance'
import { useShowToast } from '@/components/ui/toast'
import type { Transaction } from '@/db/database'
import { useCommand } from '@/db/use-database'
import { getCategoryName } from '@/features/categories/category-name'
import { useHasPro } from '@/features/pro/use-pro'
import { useSettings } from '@/features/settings/use-settings'
import { formatMonth } from '@/lib/date-format'
import type { NotificationPermission } from '@/platform/platform'
import { usePlatform } from '@/platform/use-platform'

import type { AlertingResult } from './budget-service'
import type { BudgetStatus } from './budget-store'

/** Like `useCommand`, and after the commit it sends the budget alerts that the command claimed. */
export function useAlertingCommand<Input, Result extends AlertingResult>(
  command: (transaction: Transaction, input: Input, now: Date) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const { t } = useTranslation()
  const { notifications } = usePlatform()
  const language = useLanguage()
  const showToast = useShowToast()
  const runCommand = useCommand(command)
  const hasPro = useHasPro()
  const areAlertsOn = useSettings().budgetAlerts && hasPro

  // The text holds no amount, because it can appear on the phone's lock screen.
  async function sendAlert({ category, month }: BudgetStatus): Promise<void> {
    const title = t('budgets.alertTitle', { category: getCategoryName(category, language) })
    const body = t('budgets.alertBody', { month: formatMonth(month, language) })
    try {
      if ((await notifications.getPermission()) !== 'granted') return
      await notifications.showNow({ channelName: t('settings.budgetAlerts'), title, body })
    } catch {
      showToast(title, 'error')
    }
  }

  return async (input) => {
    const result = await runCommand(input)
    if (areAlertsOn) result.budgetAlerts.forEach((budget) => void sendAlert(budget))
    return result
  }
}

interface AlertPermission {
  permission: NotificationPermission | undefined
  requestPermission: () => Promise<void>
}

export function useAlertPermission(): AlertPermission {
  const { t } = useTranslation()
  const { notifications } = usePlatform()
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.getPermission(),
    staleTime: 'static',
  })

  // The user may have changed it in the phone's settings.
  useAppStateChange((appState) => {
    if (appState === 'active') void refetch()
  })

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission(t('settings.budgetAlerts'))
    await refetch()
  }

  return { permission, requestPermission }
}

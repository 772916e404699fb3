import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { useActionWithToast } from '@/components/ui/toast'
import { useCategoryName } from '@/features/categories/use-categories'
import { useHasPro } from '@/features/pro/use-pro'
import { useProGate } from '@/features/pro/use-pro-gate'
import { useChangeSettings, useSettings } from '@/features/settings/use-settings'
import { usePlatform } from '@/platform/use-platform'

import { getBudgetLevel } from '../budget-level'
import type { BudgetStatus } from '../budget-store'
import { useAlertPermission } from '../use-budget-alerts'

/** Says why no notification will come, and names the exceeded budgets in its place. */
export function AlertBanner({ budgets }: { budgets: BudgetStatus[] }): ReactNode {
  const { t } = useTranslation()
  const { appLinks } = usePlatform()
  const { budgetAlerts } = useSettings()
  const changeSettings = useChangeSettings()
  const { permission, requestPermission } = useAlertPermission()
  const getName = useCategoryName()
  const hasPro = useHasPro()
  const requirePro = useProGate()
  const permissionRequest = useActionWithToast(() =>
    permission === 'denied' ? appLinks.openAppSettings() : requestPermission(),
  )

  if (!budgetAlerts || !permission || (permission === 'granted' && hasPro)) return null

  const exceededNames = budgets
    .filter(({ spentMinor, limitMinor }) => getBudgetLevel(spentMinor, limitMinor) === 'exceeded')
    .map(({ category }) => getName(category))
  const hasExceeded = exceededNames.length > 0
  return (
    <Banner
      tone={hasExceeded ? 'error' : 'info'}
      icon={hasExceeded ? 'alert-circle' : 'notifications-off-outline'}
      title={
        hasExceeded
          ? t('budgets.exceededBanner', { categories: exceededNames.join(', ') })
          : undefined
      }
      message={t(permission === 'granted' ? 'budgets.alertsNeedPro' : 'budgets.notificationsOff')}
      actions={[
        {
          label: t('budgets.turnOnAlerts'),
          onPress: () => requirePro('budgetAlerts', permissionRequest.run),
        },
        {
          label: t('budgets.declineAlerts'),
          onPress: () => changeSettings({ budgetAlerts: false }),
        },
      ]}
    />
  )
}

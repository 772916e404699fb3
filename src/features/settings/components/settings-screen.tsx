import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { joinDetails, ListRow } from '@/components/data/list-row'
import { SwitchRow } from '@/components/data/switch-row'
import { useCurrencyOptions } from '@/components/hooks/use-currency-options'
import { RowCard } from '@/components/layout/card'
import { Section } from '@/components/layout/section'
import { ScrollBody, StackScreen } from '@/components/layout/stack-screen'
import { OptionSheet, type OptionSheetProps } from '@/components/sheets/option-sheet'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { SecuritySection } from '@/features/lock/components/security-section'
import { useHasPro } from '@/features/pro/use-pro'
import { useProGate } from '@/features/pro/use-pro-gate'
import { LANGUAGE_PREFERENCES } from '@/lib/language'
import { THEME_PREFERENCES } from '@/lib/theme'
import { usePlatform } from '@/platform/use-platform'

import { useChangeSettings, useSellerProfile, useSettings } from '../use-settings'

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const { appVersion } = usePlatform()
  const seller = useSellerProfile()
  return (
    <StackScreen title={t('settings.title')}>
      <ScrollBody>
        <SecuritySection />
        <Section title={t('shell.tabs.invoices')}>
          <RowCard>
            <ListRow
              title={t('settings.seller.title')}
              subtitle={joinDetails(seller.name, seller.gstin) || t('settings.seller.summary')}
              leading={<Icon name="storefront-outline" color="textSecondary" />}
              hasChevron
              onPress={() => router.navigate('/seller-profile')}
            />
          </RowCard>
        </Section>
        <PreferencesSection />
        <Section title={t('more.yourData')}>
          <RowCard>
            <ListRow
              title={t('backup.title')}
              leading={<Icon name="shield-checkmark-outline" color="textSecondary" />}
              hasChevron
              onPress={() => router.navigate('/backup')}
            />
            <ListRow
              title={t('backup.restore')}
              leading={<Icon name="refresh-outline" color="textSecondary" />}
              hasChevron
              onPress={() => router.navigate('/restore')}
            />
          </RowCard>
        </Section>
        <Text variant="caption" color="textSecondary" align="center">
          {t('settings.version', { version: appVersion })}
        </Text>
      </ScrollBody>
    </StackScreen>
  )
}

function PreferencesSection(): ReactNode {
  const { t } = useTranslation()
  const settings = useSettings()
  const changeSettings = useChangeSettings()
  const hasPro = useHasPro()
  const requirePro = useProGate()
  const currencyOptions = useCurrencyOptions()

  function setBudgetAlerts(budgetAlerts: boolean): Promise<void> {
    const applyChange = (): Promise<void> => changeSettings({ budgetAlerts })
    return budgetAlerts ? requirePro('budgetAlerts', applyChange) : applyChange()
  }

  return (
    <Section title={t('settings.preferences')}>
      <RowCard>
        <SwitchRow
          title={t('settings.budgetAlerts')}
          subtitle={t('settings.budgetAlertsHint')}
          leading={<Icon name="notifications-outline" color="textSecondary" />}
          value={settings.budgetAlerts && hasPro}
          onChange={setBudgetAlerts}
        />
        <ChoiceRow
          title={t('settings.defaultCurrency')}
          icon="cash-outline"
          options={currencyOptions}
          searchLabel={t('books.searchCurrencies')}
          selectedValue={settings.defaultCurrency}
          onSelect={(defaultCurrency) => changeSettings({ defaultCurrency })}
        />
        <ChoiceRow
          title={t('settings.theme')}
          icon="contrast-outline"
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          selectedValue={settings.theme}
          onSelect={(theme) => changeSettings({ theme })}
        />
        <ChoiceRow
          title={t('settings.language')}
          icon="language-outline"
          options={LANGUAGE_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          selectedValue={settings.language}
          onSelect={(language) => changeSettings({ language })}
        />
      </RowCard>
    </Section>
  )
}

function ChoiceRow<Value extends string>({
  icon,
  ...sheetProps
}: OptionSheetProps<Value> & { icon: IconName }): ReactNode {
  const openSheet = useOpenSheet()
  return (
    <ListRow
      title={sheetProps.title}
      subtitle={sheetProps.options.find(({ value }) => value === sheetProps.selectedValue)?.label}
      leading={<Icon name={icon} color="textSecondary" />}
      hasChevron
      onPress={() => openSheet(<OptionSheet {...sheetProps} />)}
    />
  )
}

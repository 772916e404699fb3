import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/data/list-row'
import { SwitchRow } from '@/components/data/switch-row'
import { RowCard } from '@/components/layout/card'
import { Section } from '@/components/layout/section'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { Icon } from '@/components/ui/icon'
import { useActionWithToast, useShowToast } from '@/components/ui/toast'
import { useCommand } from '@/db/use-database'

import { type LockChanges, updateLockState } from '../lock-store'
import { NO_PIN } from '../pin-service'
import { useBiometrics, useLockState } from '../use-lock'
import { CurrentPinSheet, NewPinSheet } from './pin-sheets'

export function SecuritySection(): ReactNode {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  const showToast = useShowToast()
  const { pinHash, biometricUnlock, hideInSwitcher } = useLockState()
  const biometrics = useBiometrics()
  const saveLockState = useCommand(updateLockState)
  const hasPin = pinHash !== null

  const switchChange = useActionWithToast(async (changes: LockChanges) => {
    if (changes.biometricUnlock && !(await biometrics.authenticate())) return
    await saveLockState(changes)
  })

  function choosePin(): void {
    openSheet(
      <NewPinSheet
        onCreate={(credentials) =>
          saveLockState(credentials).then(() => showToast(t('lock.pinSaved')))
        }
      />,
    )
  }

  function changePin(): void {
    openSheet(
      <CurrentPinSheet
        title={t('lock.changePin')}
        submitLabel={t('common.continue')}
        onVerified={choosePin}
      />,
    )
  }

  function removePin(): void {
    openSheet(
      <CurrentPinSheet
        title={t('lock.removePin')}
        submitLabel={t('lock.removePin')}
        onVerified={() => saveLockState(NO_PIN).then(() => showToast(t('lock.pinRemoved')))}
      />,
    )
  }

  return (
    <Section title={t('lock.security')}>
      <RowCard>
        <ListRow
          title={t(hasPin ? 'lock.changePin' : 'lock.setPin')}
          subtitle={t('lock.pinSummary')}
          leading={<Icon name="lock-closed-outline" color="textSecondary" />}
          hasChevron
          onPress={hasPin ? changePin : choosePin}
        />
        {hasPin && (
          <ListRow
            title={t('lock.removePin')}
            leading={<Icon name="lock-open-outline" color="textSecondary" />}
            hasChevron
            onPress={removePin}
          />
        )}
        {hasPin && biometrics.kind && (
          <SwitchRow
            title={t(`lock.biometrics.${biometrics.kind}`)}
            subtitle={t('lock.biometricHint')}
            leading={<Icon name="finger-print" color="textSecondary" />}
            value={biometricUnlock}
            onChange={(isOn) => switchChange.run({ biometricUnlock: isOn })}
          />
        )}
        {hasPin && (
          <SwitchRow
            title={t('lock.hideInSwitcher')}
            subtitle={t('lock.hideInSwitcherHint')}
            leading={<Icon name="eye-off-outline" color="textSecondary" />}
            value={hideInSwitcher}
            onChange={(isOn) => switchChange.run({ hideInSwitcher: isOn })}
          />
        )}
      </RowCard>
    </Section>
  )
}

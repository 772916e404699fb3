import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SwitchRow } from '@/components/data/switch-row'
import { GstinField } from '@/components/fields/gstin-field'
import { TextField } from '@/components/fields/text-field'
import { useFormExit } from '@/components/hooks/use-discard-guard'
import { useForm } from '@/components/hooks/use-form'
import { RowCard } from '@/components/layout/card'
import { FormScreen } from '@/components/layout/form-screen'
import { Text } from '@/components/ui/text'
import { useCommand } from '@/db/use-database'
import { parseGstin } from '@/lib/gstin'

import {
  MAX_ADDRESS_LENGTH,
  MAX_BANK_DETAILS_LENGTH,
  MAX_BUSINESS_NAME_LENGTH,
  MAX_UPI_ID_LENGTH,
  sellerProfileSchema,
} from '../seller-profile'
import { updateSettings } from '../settings-store'
import { useSellerProfile } from '../use-settings'

export function SellerProfileScreen(): ReactNode {
  const { t } = useTranslation()
  const saveSettings = useCommand(updateSettings)
  const exit = useFormExit()
  const form = useForm({
    initialDraft: useSellerProfile(),
    schema: sellerProfileSchema,
    onSubmit: (seller) => saveSettings({ seller }).then(() => exit.leave()),
  })
  const stateCode = parseGstin(form.draft.gstin)?.stateCode

  return (
    <FormScreen title={t('settings.seller.title')} form={form} exit={exit}>
      <Text color="textSecondary">{t('settings.seller.introduction')}</Text>
      <TextField
        label={t('settings.seller.name')}
        autoCapitalize="words"
        maxLength={MAX_BUSINESS_NAME_LENGTH}
        {...form.getFieldProps('name')}
      />
      <GstinField
        label={t('settings.seller.gstin')}
        hint={stateCode ? t(`states.${stateCode}`) : t('settings.seller.gstinHint')}
        {...form.getFieldProps('gstin')}
      />
      <TextField
        label={t('settings.seller.address')}
        multiline
        maxLength={MAX_ADDRESS_LENGTH}
        {...form.getFieldProps('address')}
      />
      <TextField
        label={t('settings.seller.upiId')}
        hint={t('settings.seller.upiIdHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_UPI_ID_LENGTH}
        {...form.getFieldProps('upiId')}
      />
      <TextField
        label={t('settings.seller.bankDetails')}
        hint={t('settings.seller.bankDetailsHint')}
        multiline
        maxLength={MAX_BANK_DETAILS_LENGTH}
        {...form.getFieldProps('bankDetails')}
      />
      <RowCard>
        {form.draft.gstin !== '' && (
          <SwitchRow
            title={t('settings.seller.composition')}
            subtitle={t('settings.seller.compositionHint')}
            {...form.getFieldProps('isComposition')}
          />
        )}
        <SwitchRow
          title={t('settings.seller.specialRates')}
          subtitle={t('settings.seller.specialRatesHint')}
          {...form.getFieldProps('hasSpecialRates')}
        />
      </RowCard>
    </FormScreen>
  )
}

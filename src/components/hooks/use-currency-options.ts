import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { CURRENCY_CODES, type CurrencyCode, getMinorUnitDigits } from '@/lib/currency'
import { formatMoney } from '@/lib/money'

import type { Option } from '../sheets/option-sheet'

/** Every currency, with a sample amount that shows its symbol and decimal digits. */
export function useCurrencyOptions(): Option<CurrencyCode>[] {
  const { t } = useTranslation()
  return useMemo(
    () =>
      CURRENCY_CODES.map((code) => ({
        value: code,
        label: `${code} · ${t(`currencies.${code}`)}`,
        detail: formatMoney(125_000 * 10 ** getMinorUnitDigits(code), code),
      })),
    [t],
  )
}

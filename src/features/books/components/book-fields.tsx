import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ColorField } from '@/components/fields/color-field'
import { Field } from '@/components/fields/field'
import { SelectField } from '@/components/fields/select-field'
import { TextField } from '@/components/fields/text-field'
import { useCurrencyOptions } from '@/components/hooks/use-currency-options'
import type { FormFields } from '@/components/hooks/use-form'
import { Text } from '@/components/ui/text'
import { MAX_BOOK_NAME_LENGTH } from '@/db/schema'

import type { BookDraft } from '../book-form'

export function BookFields({
  form,
  isCurrencyFixed = false,
}: {
  form: FormFields<BookDraft>
  isCurrencyFixed?: boolean
}): ReactNode {
  const { t } = useTranslation()
  const currencyOptions = useCurrencyOptions()
  return (
    <>
      <TextField
        label={t('books.name')}
        placeholder={t('books.namePlaceholder')}
        autoCapitalize="words"
        maxLength={MAX_BOOK_NAME_LENGTH}
        {...form.getFieldProps('name')}
      />
      {isCurrencyFixed ? (
        <Field label={t('books.currency')} hint={t('errors.currencyFixed')}>
          <Text>{currencyOptions.find(({ value }) => value === form.draft.currency)?.label}</Text>
        </Field>
      ) : (
        <SelectField
          label={t('books.currency')}
          options={currencyOptions}
          searchLabel={t('books.searchCurrencies')}
          {...form.getFieldProps('currency')}
        />
      )}
      <ColorField {...form.getFieldProps('color')} />
    </>
  )
}

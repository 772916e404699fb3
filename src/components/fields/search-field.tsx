import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { FieldProps } from '../hooks/use-form'
import { Icon } from '../ui/icon'
import { IconButton } from '../ui/icon-button'
import { useFieldStyles } from './field'
import { Input } from './input'

/** Fills the free width of its row. */
export function SearchField({
  label,
  value,
  onChange,
}: FieldProps<string> & { label: string }): ReactNode {
  const { t } = useTranslation()
  const styles = useFieldStyles()
  return (
    <View style={[styles.box, styles.quietBox]}>
      <Icon name="search" size={18} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  )
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { AppState, Platform, StyleSheet } from 'react-native'

import { MAX_DATE, MIN_DATE, toLocalDate, toLocalNoon } from '@/lib/dates'

import type { DatePicker, DatePickerProps } from '../platform'

export function AndroidDateDialog({ value, onSelect, onDismiss }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      minimumDate: toLocalNoon(MIN_DATE),
      maximumDate: toLocalNoon(MAX_DATE),
      onValueChange: (_event, date) => onSelect(toLocalDate(date)),
      onDismiss,
    }),
  )
  // The dialog is a separate window, which would stay above the lock screen.
  const dismissInBackground = useEffectEvent((appState: string) => {
    if (appState === 'background') onDismiss()
  })

  useEffect(() => {
    openDialog()
    const subscription = AppState.addEventListener('change', (appState) =>
      dismissInBackground(appState),
    )
    return () => {
      subscription.remove()
      void DateTimePickerAndroid.dismiss('date')
    }
  }, [])

  return null
}

export function IosInlinePicker({ value, language, theme, onSelect }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalNoon(value)}
      minimumDate={toLocalNoon(MIN_DATE)}
      maximumDate={toLocalNoon(MAX_DATE)}
      locale={`${language}-IN`}
      themeVariant={theme.scheme}
      accentColor={theme.colors.primary}
      style={styles.inlinePicker}
      onValueChange={(_event, date) => onSelect(toLocalDate(date))}
    />
  )
}

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } })

export const expoDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidDateDialog }
    : { presentation: 'inline', Picker: IosInlinePicker }

import { router } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SwitchRow } from '@/components/data/switch-row'
import { useForm } from '@/components/hooks/use-form'
import { RowCard } from '@/components/layout/card'
import { Column, SplitRow } from '@/components/layout/flex'
import { Footer } from '@/components/layout/footer'
import { HeaderPanel } from '@/components/layout/header-panel'
import { KeyboardFrame } from '@/components/layout/keyboard-frame'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { useLanguage, useTheme } from '@/components/theme/appearance'
import { ErrorBanner } from '@/components/ui/banner'
import { BrandMark } from '@/components/ui/brand-mark'
import { Button } from '@/components/ui/button'
import { IconCircle } from '@/components/ui/icon-circle'
import { Text } from '@/components/ui/text'
import { useWrite } from '@/db/use-database'
import { type BookDraft, bookSchema } from '@/features/books/book-form'
import { createBook } from '@/features/books/book-service'
import { BookFields } from '@/features/books/components/book-fields'
import { NewPinSheet } from '@/features/lock/components/pin-sheets'
import { type LockChanges, updateLockState } from '@/features/lock/lock-store'
import { useChangeSettings } from '@/features/settings/use-settings'
import { ACCENTS } from '@/lib/theme'

const INITIAL_DRAFT: BookDraft = { name: '', currency: 'INR', color: ACCENTS.orange.light }

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const openSheet = useOpenSheet()
  const write = useWrite()
  const [pinCredentials, setPinCredentials] = useState<LockChanges | null>(null)
  const form = useForm({
    initialDraft: INITIAL_DRAFT,
    schema: bookSchema,
    onSubmit: (draft) =>
      write(async (transaction, now) => {
        await createBook(transaction, draft, now)
        if (pinCredentials) await updateLockState(transaction, pinCredentials)
      }),
  })

  function togglePin(isOn: boolean): void {
    if (isOn) openSheet(<NewPinSheet onCreate={setPinCredentials} />)
    else setPinCredentials(null)
  }

  return (
    <KeyboardFrame>
      <StatusBar style="light" />
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <WelcomeHeader />
        <Column hasGutters gap="md">
          <Text role="heading" variant="heading">
            {t('onboarding.firstBook')}
          </Text>
          <BookFields form={form} />
          <RowCard>
            <SwitchRow
              title={t('onboarding.pin')}
              subtitle={t('onboarding.pinHint')}
              leading={<IconCircle icon="lock-closed" />}
              value={pinCredentials !== null}
              onChange={togglePin}
            />
          </RowCard>
          <Button
            label={t('backup.restore')}
            variant="plain"
            onPress={() => router.navigate('/onboarding/restore')}
          />
        </Column>
      </ScrollView>
      <Footer>
        <ErrorBanner errorCode={form.submission.errorCode} summary={t('common.saveFailed')} />
        <Button
          label={t('books.create')}
          isBusy={form.submission.isPending}
          onPress={form.submission.run}
        />
      </Footer>
    </KeyboardFrame>
  )
}

function WelcomeHeader(): ReactNode {
  const { t } = useTranslation()
  const changeSettings = useChangeSettings()
  const otherLanguage = useLanguage() === 'en' ? 'hi' : 'en'
  return (
    <HeaderPanel paddingTop="xl">
      <SplitRow>
        <BrandMark />
        <Button
          label={t(`settings.languages.${otherLanguage}`)}
          icon="globe-outline"
          variant="plainOnHeader"
          onPress={() => changeSettings({ language: otherLanguage })}
        />
      </SplitRow>
      <Text role="heading" variant="headline" color="onHeader">
        {t('onboarding.title')}
      </Text>
      <Text color="onHeaderSecondary">{t('onboarding.message')}</Text>
    </HeaderPanel>
  )
}

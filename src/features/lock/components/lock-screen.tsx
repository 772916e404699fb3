import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { type Action, useAction } from '@/components/hooks/use-action'
import { useBackHandler } from '@/components/hooks/use-back-handler'
import { Column, Row } from '@/components/layout/flex'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { createThemedStyles } from '@/components/theme/appearance'
import { BrandMark } from '@/components/ui/brand-mark'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useDatabaseSession } from '@/db/use-database'
import { RADIUS, SPACE } from '@/lib/theme'
import { usePlatform } from '@/platform/use-platform'

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../pin-form'
import { MAX_FAILED_TRIES } from '../pin-service'
import { useBiometrics, useLockState, useVerifyPin } from '../use-lock'
import { EraseDataSheet } from './erase-data-sheet'
import { LockoutCountdown } from './lockout-countdown'
import { PinKeypad } from './pin-keypad'

interface LockScreenProps {
  onUnlock: () => void
}

export function LockScreen({ onUnlock }: LockScreenProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { lockUntil, biometricUnlock } = useLockState()
  const { eraseAllData } = useDatabaseSession()
  const openSheet = useOpenSheet()
  const verifyPin = useVerifyPin()
  const [pin, setPin] = useState('')
  useBackHandler(usePlatform().backButton.exitApp)

  const verification = useAction(async () => {
    const isCorrect = await verifyPin(pin).finally(() => setPin(''))
    if (isCorrect) onUnlock()
  })

  function explainForgottenPin(): void {
    openSheet(
      <EraseDataSheet
        title={t('lock.forgotTitle')}
        message={t('lock.forgotMessage')}
        onErase={eraseAllData}
      />,
    )
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Column gap="lg" style={styles.prompt}>
          <BrandMark />
          <Text role="heading" variant="headline" color="onHeader" align="center">
            {t('lock.enterPin')}
          </Text>
          <Row
            accessible
            role="img"
            aria-label={t('lock.digitsEntered', { count: pin.length })}
            gap="lg"
          >
            {Array.from({ length: Math.max(MIN_PIN_LENGTH, pin.length) }, (_, index) => (
              <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
            ))}
          </Row>
          <View style={styles.status}>
            <AttemptStatus verification={verification} />
          </View>
        </Column>
        <PinKeypad
          isDisabled={lockUntil !== null || verification.isPending}
          canSubmit={pin.length >= MIN_PIN_LENGTH}
          onDigit={(digit) => setPin((current) => (current + digit).slice(0, MAX_PIN_LENGTH))}
          onBackspace={() => setPin((current) => current.slice(0, -1))}
          onSubmit={verification.run}
        />
        <Row style={styles.links}>
          {biometricUnlock && <BiometricButton onUnlock={onUnlock} />}
          <Button
            label={t('lock.forgotPin')}
            variant="plainOnHeader"
            onPress={explainForgottenPin}
          />
        </Row>
      </ScrollView>
    </SafeAreaView>
  )
}

function AttemptStatus({
  verification: { isPending, errorCode },
}: {
  verification: Action<[]>
}): ReactNode {
  const { t } = useTranslation()
  const { lockUntil, failedTries } = useLockState()
  if (isPending) return <Text color="onHeaderSecondary">{t('lock.checking')}</Text>
  if (lockUntil !== null) {
    return <LockoutCountdown lockUntil={lockUntil} color="onHeaderError" align="center" />
  }
  if (errorCode === null && failedTries === 0) return null
  return (
    <Text role="alert" aria-live="assertive" color="onHeaderError" align="center">
      {errorCode
        ? t(`errors.${errorCode}`)
        : t('lock.triesLeft', { count: MAX_FAILED_TRIES - failedTries })}
    </Text>
  )
}

/** Prompts once when the lock appears, and again on each tap. */
function BiometricButton({ onUnlock }: LockScreenProps): ReactNode {
  const { t } = useTranslation()
  const { kind, authenticate } = useBiometrics()
  const prompt = useAction(async () => {
    if (await authenticate()) onUnlock()
  })
  const showPrompt = useEffectEvent(prompt.run)

  useEffect(() => {
    if (kind) void showPrompt()
  }, [kind])

  if (!kind) return null
  return (
    <Button
      label={t(`lock.biometrics.${kind}`)}
      icon={kind === 'face' ? 'scan' : 'finger-print'}
      variant="plainOnHeader"
      onPress={prompt.run}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', gap: SPACE.sm, padding: SPACE.lg },
  prompt: { flexGrow: 2, alignItems: 'center', justifyContent: 'flex-end' },
  dot: {
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.onHeaderSecondary,
  },
  filledDot: { borderColor: colors.onHeader, backgroundColor: colors.onHeader },
  status: { minHeight: 42 },
  links: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignContent: 'flex-end',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
}))

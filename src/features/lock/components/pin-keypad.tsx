import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useIsShortScreen } from '@/components/hooks/use-is-short-screen'
import { Column, Row } from '@/components/layout/flex'
import { useTheme } from '@/components/theme/appearance'
import { Icon } from '@/components/ui/icon'
import { Circle } from '@/components/ui/icon-circle'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { usePlatform } from '@/platform/use-platform'

const DIGIT_ROWS = ['123', '456', '789']

interface PinKeypadProps {
  isDisabled: boolean
  canSubmit: boolean
  onDigit: (digit: string) => void
  onBackspace: () => void
  onSubmit: () => unknown
}

export function PinKeypad({
  isDisabled,
  canSubmit,
  onDigit,
  onBackspace,
  onSubmit,
}: PinKeypadProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { haptics } = usePlatform()
  const isShortScreen = useIsShortScreen()
  const keySize = isShortScreen ? 62 : 76

  function renderDigitKey(digit: string): ReactNode {
    function pressDigit(): void {
      haptics.playKeyPress()
      onDigit(digit)
    }
    return (
      <Touchable key={digit} aria-label={digit} disabled={isDisabled} onPress={pressDigit}>
        <Circle size={keySize} color={colors.headerControl}>
          <Text variant="headline" weight="regular" color="onHeader">
            {digit}
          </Text>
        </Circle>
      </Touchable>
    )
  }

  return (
    <Column gap={isShortScreen ? 'sm' : 'lg'}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap="xl">
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <Row gap="xl">
        <Touchable
          aria-label={t('entries.keys.backspace')}
          disabled={isDisabled}
          onPress={onBackspace}
        >
          <Circle size={keySize} color={colors.header}>
            <Icon name="backspace-outline" size={26} color="onHeader" />
          </Circle>
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('lock.unlock')}
          disabled={isDisabled || !canSubmit}
          onPress={onSubmit}
        >
          <Circle size={keySize} color={colors.onHeader}>
            <Icon name="checkmark" size={30} color="header" />
          </Circle>
        </Touchable>
      </Row>
    </Column>
  )
}

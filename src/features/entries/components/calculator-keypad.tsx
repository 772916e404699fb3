import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Column, Row } from '@/components/layout/flex'
import { createThemedStyles } from '@/components/theme/appearance'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { type CalculatorKey, formatExpression, isOperator } from '@/lib/calculator'
import type { TranslationKey } from '@/lib/i18n'
import { MAX_CONTROL_FONT_SCALE, RADIUS } from '@/lib/theme'
import { usePlatform } from '@/platform/use-platform'

const KEY_ROWS: CalculatorKey[][] = [
  ['7', '8', '9', '/'],
  ['4', '5', '6', '*'],
  ['1', '2', '3', '-'],
  ['.', '0', 'backspace', '+'],
]

const KEY_LABELS: Partial<
  Record<CalculatorKey, Extract<TranslationKey, `entries.keys.${string}`>>
> = {
  '+': 'entries.keys.plus',
  '-': 'entries.keys.minus',
  '*': 'entries.keys.multiply',
  '/': 'entries.keys.divide',
  '.': 'entries.keys.point',
  backspace: 'entries.keys.backspace',
}

interface CalculatorKeypadProps {
  isCompact: boolean
  onKeyPress: (key: CalculatorKey) => void
}

export const CalculatorKeypad = memo(function CalculatorKeypad({
  isCompact,
  onKeyPress,
}: CalculatorKeypadProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { haptics } = usePlatform()
  const gap = isCompact ? 'xs' : 'sm'

  function pressKey(key: CalculatorKey): void {
    haptics.playKeyPress()
    onKeyPress(key)
  }

  function renderKey(key: CalculatorKey): ReactNode {
    const labelKey = KEY_LABELS[key]
    return (
      <Touchable
        key={key}
        aria-label={labelKey ? t(labelKey) : key}
        hitSlop={2}
        style={[styles.key, isCompact && styles.compactKey, isOperator(key) && styles.operatorKey]}
        onPress={() => pressKey(key)}
        onLongPress={key === 'backspace' ? () => pressKey('clear') : undefined}
      >
        {key === 'backspace' ? (
          <Icon name="backspace-outline" size={24} />
        ) : (
          <Text
            variant={isOperator(key) ? 'headline' : 'title'}
            weight="medium"
            color={isOperator(key) ? 'primary' : 'text'}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {formatExpression(key)}
          </Text>
        )}
      </Touchable>
    )
  }

  return (
    <Column gap={gap}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys.join()} gap={gap}>
          {keys.map(renderKey)}
        </Row>
      ))}
    </Column>
  )
})

const useStyles = createThemedStyles((colors) => ({
  key: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  compactKey: { height: 44 },
  operatorKey: { backgroundColor: colors.primaryContainer },
}))

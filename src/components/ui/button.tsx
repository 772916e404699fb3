import type { ReactNode } from 'react'
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { type ColorName, MAX_CONTROL_FONT_SCALE, RADIUS, SPACE, TOUCH_TARGET } from '@/lib/theme'

import { useTheme } from '../theme/appearance'
import { Icon, type IconName } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onPrimary' },
  plain: { background: null, foreground: 'primary' },
  plainDestructive: { background: null, foreground: 'error' },
  plainOnHeader: { background: null, foreground: 'onHeaderSecondary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>

const COMPACT_HEIGHT = 40

export interface ButtonProps {
  label: string
  onPress: () => unknown
  variant?: keyof typeof VARIANTS
  icon?: IconName
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string
  isCompact?: boolean
  /** Shares the width of its row with the other flexible buttons. */
  isFlexible?: boolean
  isBusy?: boolean
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isCompact,
  isFlexible,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme()
  const { background, foreground } = VARIANTS[variant]
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      hitSlop={isCompact ? (TOUCH_TARGET - COMPACT_HEIGHT) / 2 : 0}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.plain,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        style,
      ]}
      onPress={onPress}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 16 : 20} color={foreground} />}
      <Text
        variant={isCompact ? 'caption' : 'body'}
        weight="semibold"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  plain: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.xs, gap: 6 },
  compact: { minHeight: COMPACT_HEIGHT },
  flexible: { flex: 1, alignSelf: 'stretch', paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1 },
})

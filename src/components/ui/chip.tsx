import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { RADIUS, SPACE, TOUCH_TARGET } from '@/lib/theme'

import { createThemedStyles } from '../theme/appearance'
import { Icon, type IconName } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'

const CHIP_HEIGHT = 38
const VERTICAL_SLOP = (TOUCH_TARGET - CHIP_HEIGHT) / 2

interface ChipProps {
  label: string
  onPress: () => unknown
  /** When given, the chip is one option of a group. */
  isSelected?: boolean
  icon?: IconName
  iconAccent?: string
  trailingIcon?: IconName
  accessibilityLabel?: string
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  iconAccent,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles()
  const color = isSelected ? 'onPrimary' : 'text'
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      hitSlop={{ top: VERTICAL_SLOP, bottom: VERTICAL_SLOP }}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={onPress}
    >
      {icon && (
        <Icon name={icon} size={16} color={color} accent={isSelected ? undefined : iconAccent} />
      )}
      <Text variant="caption" weight="medium" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color="textSecondary" />}
    </Touchable>
  )
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().group}>{children}</View>
}

/** One line of chips that scrolls sideways, through the gutters of its parent. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: TOUCH_TARGET,
    maxWidth: 300,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: 2 * VERTICAL_SLOP },
  row: { flexGrow: 0, marginHorizontal: -SPACE.lg, marginVertical: -VERTICAL_SLOP },
  rowContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: VERTICAL_SLOP },
}))

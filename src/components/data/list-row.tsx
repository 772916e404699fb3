import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { type ColorName, SPACE } from '@/lib/theme'

import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import { Touchable } from '../ui/touchable'

export interface ListRowProps {
  title: string
  titleColor?: ColorName
  subtitle?: string
  /** The line limit of `subtitle`; without one it wraps freely. */
  subtitleLines?: number
  leading?: ReactNode
  /** An amount or a current choice. It is never cut: when space runs out it moves below the title. */
  value?: string
  valueColor?: ColorName
  /** Shown under `value`. */
  valueDetail?: ReactNode
  trailing?: ReactNode
  hasChevron?: boolean
  isSelected?: boolean
  onPress?: () => unknown
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLines,
  leading,
  value,
  valueColor,
  valueDetail,
  trailing,
  hasChevron,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text weight="medium" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" numberOfLines={subtitleLines}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value !== undefined && (
          <View style={styles.value}>
            <Text
              weight={valueColor === 'textSecondary' ? 'regular' : 'semibold'}
              color={valueColor}
              align="right"
            >
              {value}
            </Text>
            {valueDetail}
          </View>
        )}
      </View>
      {trailing}
      {isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
      {isSelected === false && <Icon name="ellipse-outline" size={22} color="outline" />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={styles.row}
      onPress={onPress}
    >
      {content}
    </Touchable>
  )
}

/** Joins the non-empty parts of a subtitle. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ')
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  value: { maxWidth: '100%', alignItems: 'flex-end', gap: 1 },
})

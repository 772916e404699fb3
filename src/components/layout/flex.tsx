import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { SPACE } from '@/lib/theme'

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACE
  /** Takes the free space along the axis of its parent. */
  isFlexible?: boolean
  /** Adds the screen's side gutters. */
  hasGutters?: boolean
}

export function Column({ gap, isFlexible, hasGutters, style, ...viewProps }: FlexProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        gap && { gap: SPACE[gap] },
        isFlexible && styles.flexible,
        hasGutters && styles.gutters,
        style,
      ]}
    />
  )
}

export function Row({ style, ...flexProps }: FlexProps): ReactNode {
  return <Column {...flexProps} style={[styles.row, style]} />
}

/** Puts its children at the two ends of a line, and wraps when large text leaves no room. */
export function SplitRow({ style, ...flexProps }: FlexProps): ReactNode {
  return <Row {...flexProps} style={[styles.split, style]} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  split: { justifyContent: 'space-between', flexWrap: 'wrap', columnGap: SPACE.md },
  flexible: { flex: 1 },
  gutters: { paddingHorizontal: SPACE.lg },
})

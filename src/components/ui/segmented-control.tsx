import type { ReactNode } from 'react'
import { View } from 'react-native'

import { RADIUS, SHADOWS, SPACE } from '@/lib/theme'

import { createThemedStyles } from '../theme/appearance'
import { Text } from './text'
import { Touchable } from './touchable'

interface SegmentedControlProps<Value extends string> {
  options: readonly Value[]
  value: Value
  getLabel: (option: Value) => string
  onChange: (option: Value) => unknown
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles()
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option === value
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: SPACE.xs, bottom: SPACE.xs }}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option)}
          >
            <Text
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {getLabel(option)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: SPACE.xs,
    borderRadius: RADIUS.control + 2,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flex: 1, minHeight: 40, justifyContent: 'center', borderRadius: RADIUS.control - 2 },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOWS.card },
}))

import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADIUS, SPACE } from '@/lib/theme'

import { useTheme } from '../theme/appearance'
import { Text } from './text'
import { type Tone, TONES } from './tones'

export interface BadgeProps {
  label: string
  tone: Tone
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const { colors } = useTheme()
  const { background, foreground } = TONES[tone]
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="micro" weight="semibold" color={foreground}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: RADIUS.pill },
})

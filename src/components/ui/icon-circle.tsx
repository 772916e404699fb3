import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { getTint, RADIUS } from '@/lib/theme'

import { useTheme } from '../theme/appearance'
import { Icon, type IconName } from './icon'

export const ROW_CIRCLE_SIZE = 40

export function Circle({
  size,
  color,
  children,
}: PropsWithChildren<{ size: number; color: string }>): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: color }]}
    >
      {children}
    </View>
  )
}

interface IconCircleProps {
  icon: IconName
  /** A book or category colour. Without one, the circle takes the primary colour. */
  accent?: string
  size?: number
  isFilled?: boolean
}

export function IconCircle({
  icon,
  accent,
  size = ROW_CIRCLE_SIZE,
  isFilled = false,
}: IconCircleProps): ReactNode {
  const { colors, getAccent } = useTheme()
  const color = accent ? getAccent(accent) : colors.primary
  const tint = accent ? getTint(color) : colors.primaryContainer
  return (
    <Circle size={size} color={isFilled ? color : tint}>
      <Icon
        name={icon}
        size={size / 2}
        color={isFilled ? 'surface' : 'primary'}
        accent={isFilled ? undefined : accent}
      />
    </Circle>
  )
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
})

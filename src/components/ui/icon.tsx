import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactNode } from 'react'

import type { ColorName } from '@/lib/theme'

import { useTheme } from '../theme/appearance'

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
  /** A book or category colour, used in place of `color`. */
  accent?: string
}

/** Decorative: the control or row around it carries the label. */
export function Icon({ name, size = 20, color = 'text', accent }: IconProps): ReactNode {
  const { colors, getAccent } = useTheme()
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={accent ? getAccent(accent) : colors[color]}
    />
  )
}

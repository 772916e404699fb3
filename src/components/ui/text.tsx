import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import {
  type ColorName,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPE_SCALE,
} from '@/lib/theme'

import { useAppearance } from '../theme/appearance'
import { getFontFamily } from '../theme/fonts'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  weight?: FontWeight
  color?: ColorName
  align?: 'left' | 'center' | 'right'
}

// Devanagari marks reach above and below Latin letters, and a tight line would clip them.
const DEVANAGARI_PATTERN = /[\u0900-\u097F]/

function getLineHeight(fontSize: number, content: ReactNode): number {
  if (typeof content === 'string' && DEVANAGARI_PATTERN.test(content)) {
    return Math.round(fontSize * 1.55)
  }
  return Math.round(fontSize * (fontSize > TYPE_SCALE.title.fontSize ? 1.25 : 1.38))
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { theme, language } = useAppearance()
  const { fontSize, weight: defaultWeight } = TYPE_SCALE[variant]
  const baseStyle = {
    color: theme.colors[color],
    fontFamily: getFontFamily(language, weight ?? defaultWeight),
    fontSize,
    lineHeight: getLineHeight(fontSize, textProps.children),
    textAlign: align,
  }
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[baseStyle, style]} {...textProps} />
  )
}

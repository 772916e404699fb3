import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { MAX_FONT_SCALE, TYPE_SCALE } from '@/lib/theme'

import { useLayoutWidth } from '../hooks/use-layout-width'
import { Text, type TextProps } from './text'

// Upper bounds of IBM Plex Sans advance widths, in em.
const SEPARATOR_WIDTH = 0.32
const DIGIT_WIDTH = 0.62
const LETTER_WIDTH = 0.8

// Keeps the line's height while its figure loads.
const BLANK_LINE = '\u00A0'

function estimateWidthInEm(text: string): number {
  let width = 0
  for (const character of text) {
    if (/[.,\s]/.test(character)) width += SEPARATOR_WIDTH
    else width += /[A-Z]/.test(character) ? LETTER_WIDTH : DIGIT_WIDTH
  }
  return width
}

/** One line of figures that shrinks to the width of its container, and is never cut off. */
export function FittedText({
  children = BLANK_LINE,
  variant = 'body',
  ...textProps
}: TextProps & { children?: string }): ReactNode {
  const { fontScale } = useWindowDimensions()
  const [width, handleLayout] = useLayoutWidth()
  const preferredSize = TYPE_SCALE[variant].fontSize * Math.min(fontScale, MAX_FONT_SCALE)
  const fontSize =
    width > 0 ? Math.min(preferredSize, width / estimateWidthInEm(children)) : preferredSize

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <Text
        {...textProps}
        testID="fitted-text"
        variant={variant}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(preferredSize * 1.3) }}
      >
        {children}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } })

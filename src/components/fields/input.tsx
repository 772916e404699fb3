import type { ReactNode, Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'

import { MAX_FONT_SCALE, SPACE, TYPE_SCALE } from '@/lib/theme'

import { useAppearance } from '../theme/appearance'
import { getFontFamily } from '../theme/fonts'

/** A borderless text input in the theme's font and colours. It fills the box around it. */
export function Input({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { theme, language } = useAppearance()
  return (
    <TextInput
      placeholderTextColor={theme.colors.textSecondary}
      cursorColor={theme.colors.primary}
      keyboardAppearance={theme.scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      autoComplete="off"
      // Android otherwise wraps a long placeholder.
      numberOfLines={inputProps.multiline ? undefined : 1}
      {...inputProps}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: theme.colors.text, fontFamily: getFontFamily(language, 'regular') },
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  // The surrounding box shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: TYPE_SCALE.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 84,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
    textAlignVertical: 'top',
  },
})

import type { PropsWithChildren, ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/**
 * A full-height frame that ends at the keyboard. Android is edge-to-edge and no longer resizes
 * the window, so both platforms pad. The offset cancels the content's own bottom inset.
 */
export function KeyboardFrame({
  backgroundColor,
  children,
}: PropsWithChildren<{ backgroundColor?: string }>): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, { backgroundColor }]}
    >
      {children}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({ frame: { flex: 1, pointerEvents: 'box-none' } })

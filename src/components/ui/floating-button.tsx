import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { RADIUS, SHADOWS, SPACE } from '@/lib/theme'

import { Button, type ButtonProps } from './button'

/** The space that a list leaves below its last row, so that the button never covers it. */
export const FLOATING_BUTTON_CLEARANCE = 88

export function FloatingButton({
  label,
  onPress,
}: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return <Button label={label} icon="add" style={styles.button} onPress={onPress} />
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    minHeight: 54,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.floating,
  },
})

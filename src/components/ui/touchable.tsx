import type { ReactNode } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>
  onPress: () => unknown
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      onPress={() => void onPress()}
    />
  )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } })

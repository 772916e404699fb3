import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'

import { type ColorName, RADIUS, TOUCH_TARGET } from '@/lib/theme'

import { createThemedStyles, useTheme } from '../theme/appearance'
import { Icon, type IconName } from './icon'
import { Touchable } from './touchable'

interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => unknown
  color?: ColorName
  variant?: 'outlined' | 'tonal'
  isBusy?: boolean
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  variant,
  isBusy,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  const iconColor = variant === 'tonal' ? 'primary' : color
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      style={[styles.button, variant && styles[variant]]}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[iconColor]} />
      ) : (
        <Icon name={icon} size={22} color={iconColor} />
      )}
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  tonal: { alignSelf: 'stretch', backgroundColor: colors.primaryContainer },
}))

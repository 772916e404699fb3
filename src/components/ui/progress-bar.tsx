import type { ReactNode } from 'react'
import { View } from 'react-native'

import { type ColorName, RADIUS } from '@/lib/theme'

import { createThemedStyles, useTheme } from '../theme/appearance'

interface ProgressBarProps {
  percent: number
  label: string
  color?: ColorName
}

export function ProgressBar({ percent, label, color = 'primary' }: ProgressBarProps): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  const filledPercent = Math.min(100, Math.round(percent))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filledPercent}
      style={styles.track}
    >
      <View
        testID="progress-fill"
        style={[styles.fill, { width: `${filledPercent}%`, backgroundColor: colors[color] }]}
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}))

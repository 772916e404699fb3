import { useMemo } from 'react'
import type { CartesianChartTheme } from 'react-native-chart-kit/v2'

import { useAppearance } from '@/components/theme/appearance'
import { getFontFamily } from '@/components/theme/fonts'
import { TYPE_SCALE } from '@/lib/theme'

export function useChartTheme(): CartesianChartTheme {
  const {
    theme: { colors },
    language,
  } = useAppearance()
  return useMemo(
    () => ({
      background: colors.surface,
      plotBackground: colors.surface,
      grid: colors.divider,
      axis: colors.divider,
      text: colors.text,
      mutedText: colors.textSecondary,
      typography: {
        fontFamily: getFontFamily(language, 'regular'),
        axisLabelSize: TYPE_SCALE.micro.fontSize,
      },
    }),
    [colors, language],
  )
}

import type { ReactNode } from 'react'
import { View } from 'react-native'

import { type ColorName, SPACE } from '@/lib/theme'

import { createThemedStyles } from '../theme/appearance'
import { FittedText } from '../ui/fitted-text'
import { Text } from '../ui/text'
import { Column } from './flex'
import { HeaderPanel } from './header-panel'

interface Figure {
  label: string
  /** Undefined while loading. */
  value: string | undefined
  color?: ColorName
}

interface SummaryHeaderProps extends Figure {
  caption?: string
  secondaryFigures?: Figure[]
}

/** The navy summary of a tab. It is the first item of the tab's list and scrolls away with it. */
export function SummaryHeader({
  label,
  value,
  color = 'onHeader',
  caption,
  secondaryFigures,
}: SummaryHeaderProps): ReactNode {
  const styles = useStyles()
  return (
    <HeaderPanel>
      <View accessible>
        <Text variant="caption" color="onHeaderSecondary">
          {label}
        </Text>
        <FittedText variant="figure" color={color}>
          {value}
        </FittedText>
        {caption !== undefined && (
          <Text variant="caption" color="onHeaderSecondary">
            {caption}
          </Text>
        )}
      </View>
      {secondaryFigures && (
        <View style={styles.figures}>
          {secondaryFigures.map((figure, index) => (
            <Column
              key={figure.label}
              accessible
              isFlexible
              style={index > 0 && styles.dividedFigure}
            >
              <Text variant="caption" color="onHeaderSecondary">
                {figure.label}
              </Text>
              <FittedText variant="heading" color={figure.color ?? 'onHeader'}>
                {figure.value}
              </FittedText>
            </Column>
          ))}
        </View>
      )}
    </HeaderPanel>
  )
}

const useStyles = createThemedStyles((colors) => ({
  figures: { flexDirection: 'row', gap: SPACE.lg },
  dividedFigure: {
    paddingLeft: SPACE.lg,
    borderLeftWidth: 1,
    borderLeftColor: colors.headerControl,
  },
}))

import type { ReactNode } from 'react'
import { View } from 'react-native'

import { FittedText } from '../ui/fitted-text'
import { Text } from '../ui/text'

/** The dominant figure of a screen that has no navy header. */
export function HeadlineFigure({
  label,
  value,
}: {
  label: string
  value: string | undefined
}): ReactNode {
  return (
    <View accessible>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <FittedText variant="figure">{value}</FittedText>
    </View>
  )
}

import type { ReactNode } from 'react'

import type { ColorName } from '@/lib/theme'

import { SplitRow } from '../layout/flex'
import { Text } from '../ui/text'

interface DetailRowProps {
  label: string
  value: string
  valueColor?: ColorName
  isTotal?: boolean
}

/** A label and its value on one line of a card. */
export function DetailRow({ label, value, valueColor, isTotal }: DetailRowProps): ReactNode {
  return (
    <SplitRow accessible>
      <Text weight={isTotal ? 'semibold' : 'regular'} color={isTotal ? 'text' : 'textSecondary'}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'body'}
        weight={isTotal ? 'semibold' : 'medium'}
        color={valueColor}
      >
        {value}
      </Text>
    </SplitRow>
  )
}

import type { PropsWithChildren, ReactNode } from 'react'

import { Text } from '../ui/text'
import { Column } from './flex'

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column gap="sm">
      <Text role="heading" variant="caption" weight="semibold" color="textSecondary">
        {title}
      </Text>
      {children}
    </Column>
  )
}

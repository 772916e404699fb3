import type { ReactNode } from 'react'

import { sumBy } from '@/lib/collections'
import { getInitials, normalizeText } from '@/lib/text'
import { getAccentByIndex, getTint } from '@/lib/theme'

import { useTheme } from '../theme/appearance'
import { Circle, ROW_CIRCLE_SIZE } from './icon-circle'
import { Text } from './text'

/** Initials on a colour that is derived from the name, so a party looks the same everywhere. */
export function Avatar({ name }: { name: string }): ReactNode {
  const { getAccent } = useTheme()
  const colorIndex = sumBy([...normalizeText(name)], (character) => character.charCodeAt(0))
  const color = getAccent(getAccentByIndex(colorIndex))
  return (
    <Circle size={ROW_CIRCLE_SIZE} color={getTint(color)}>
      <Text weight="semibold" allowFontScaling={false} style={{ color }}>
        {getInitials(name)}
      </Text>
    </Circle>
  )
}

import type { ReactNode } from 'react'
import { Switch, View } from 'react-native'

import { RADIUS } from '@/lib/theme'

import { createThemedStyles, useTheme } from '../theme/appearance'
import { ListRow, type ListRowProps } from './list-row'

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean
  onChange: (value: boolean) => unknown
}

/** A `SwitchRow` that stands among the fields of a sheet instead of in a card. */
export function SwitchField(rowProps: SwitchRowProps): ReactNode {
  return (
    <View style={useStyles().field}>
      <SwitchRow {...rowProps} />
    </View>
  )
}

export function SwitchRow({
  title,
  subtitle,
  leading,
  value,
  onChange,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme()
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={leading}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          trackColor={{ false: colors.switchTrack, true: colors.incomeFill }}
          thumbColor={colors.onHeader}
          onValueChange={(nextValue) => void onChange(nextValue)}
        />
      }
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: { borderRadius: RADIUS.control, backgroundColor: colors.background },
}))

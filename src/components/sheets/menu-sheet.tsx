import type { ReactNode } from 'react'

import { ListRow } from '../data/list-row'
import { Icon, type IconName } from '../ui/icon'
import { Sheet } from './sheet'
import { useSheetControls } from './sheet-provider'

export interface MenuItem {
  label: string
  icon: IconName
  isDestructive?: boolean
  isHidden?: boolean
  onPress: () => unknown
}

export function MenuSheet({ title, items }: { title: string; items: MenuItem[] }): ReactNode {
  const { closeSheet } = useSheetControls()
  return (
    <Sheet title={title} layout="rows">
      {items
        .filter((item) => !item.isHidden)
        .map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'error' : 'text'}
            leading={
              <Icon name={icon} size={22} color={isDestructive ? 'error' : 'textSecondary'} />
            }
            onPress={() => {
              closeSheet()
              onPress()
            }}
          />
        ))}
    </Sheet>
  )
}

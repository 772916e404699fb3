import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACE } from '@/lib/theme'

import { createThemedStyles } from '../theme/appearance'

/** Pins a screen's main action above the home bar. */
export function Footer({
  children,
  isAboveTabBar = false,
}: PropsWithChildren<{ isAboveTabBar?: boolean }>): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <View
      style={[styles.footer, { paddingBottom: SPACE.md + (isAboveTabBar ? 0 : insets.bottom) }]}
    >
      {children}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: 10,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}))

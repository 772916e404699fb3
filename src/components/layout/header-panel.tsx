import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { RADIUS, SPACE } from '@/lib/theme'

import { createThemedStyles } from '../theme/appearance'
import { Column } from './flex'

/** A navy panel at the start of a scroll view, ending in the rounded top of the page. */
export function HeaderPanel({
  paddingTop = 'xs',
  children,
}: PropsWithChildren<{ paddingTop?: keyof typeof SPACE }>): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.panel, { paddingTop: SPACE[paddingTop] }]}>
      <View style={styles.overscrollFill} />
      <Column hasGutters gap="sm">
        {children}
      </Column>
      <View style={styles.pageTop} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  panel: { backgroundColor: colors.header },
  // Fills the gap that the iOS bounce opens above the content.
  overscrollFill: {
    position: 'absolute',
    top: -600,
    height: 601,
    width: '100%',
    backgroundColor: colors.header,
  },
  pageTop: {
    height: RADIUS.page,
    marginTop: SPACE.lg,
    marginBottom: -SPACE.xs,
    borderTopLeftRadius: RADIUS.page,
    borderTopRightRadius: RADIUS.page,
    backgroundColor: colors.background,
  },
}))

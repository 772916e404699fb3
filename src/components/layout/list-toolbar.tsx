import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { SPACE } from '@/lib/theme'

import { Column } from './flex'

/** The search field, filters and totals above a list's first row. */
export function ListToolbar({ children }: PropsWithChildren): ReactNode {
  return (
    <Column hasGutters gap="md" style={styles.toolbar}>
      {children}
    </Column>
  )
}

const styles = StyleSheet.create({ toolbar: { paddingBottom: SPACE.md } })

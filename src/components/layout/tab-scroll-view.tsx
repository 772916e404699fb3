import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { SPACE } from '@/lib/theme'

/** The scrolling body of a tab that has no long list. It starts with a `SummaryHeader`. */
export function TabScrollView({ children }: PropsWithChildren): ReactNode {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: SPACE.lg } })

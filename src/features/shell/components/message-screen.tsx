import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { SafeAreaView } from 'react-native-safe-area-context'

import { EmptyState, type EmptyStateProps } from '@/components/data/empty-state'
import { ScrollBody } from '@/components/layout/stack-screen'
import { createThemedStyles, useTheme } from '@/components/theme/appearance'

import { useHideSplashScreen } from '../use-hide-splash-screen'

/** A whole screen with one message, for when no other screen can be drawn. */
export function MessageScreen(stateProps: EmptyStateProps): ReactNode {
  const styles = useStyles()
  const { scheme } = useTheme()
  useHideSplashScreen()
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ScrollBody>
        <EmptyState {...stateProps} />
      </ScrollBody>
    </SafeAreaView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}))

import { StatusBar } from 'expo-status-bar'
import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { useAppStateChange } from '@/components/hooks/use-app-state-change'
import { SheetProvider } from '@/components/sheets/sheet-provider'
import { createThemedStyles } from '@/components/theme/appearance'
import { BrandMark } from '@/components/ui/brand-mark'
import { usePlatform } from '@/platform/use-platform'

import { shouldLock, type Timestamp } from '../lock-timing'
import { useLockState } from '../use-lock'
import { HandoffGuard } from './handoff-guard'
import { LockScreen } from './lock-screen'

/**
 * Keeps `children` behind the PIN. On a cold start they are not mounted until the first unlock.
 * Later locks only cover them, so the current screen and a half-typed form survive.
 */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles()
  const { clock, screenPrivacy } = usePlatform()
  const { pinHash, hideInSwitcher } = useLockState()
  const hasPin = pinHash !== null
  const [phase, setPhase] = useState<'coldStart' | 'locked' | 'unlocked'>(
    hasPin ? 'coldStart' : 'unlocked',
  )
  const [isInBackground, setIsInBackground] = useState(false)
  const backgroundAtRef = useRef<Timestamp | null>(null)

  useAppStateChange((appState) => {
    const timestamp = { wallMs: clock.getNow().getTime(), monotonicMs: clock.getMonotonicMs() }
    if (appState === 'background' && hasPin) {
      backgroundAtRef.current ??= timestamp
      // Covering now means that no figure is on screen in the first frame after the return.
      setIsInBackground(true)
    }
    if (appState === 'active' && backgroundAtRef.current) {
      if (phase === 'unlocked' && shouldLock(backgroundAtRef.current, timestamp)) {
        Keyboard.dismiss()
        setPhase('locked')
      }
      backgroundAtRef.current = null
      setIsInBackground(false)
    }
  })

  useEffect(() => {
    // The cover above still hides the figures if the system refuses.
    screenPrivacy.setProtected(hasPin && hideInSwitcher).catch(() => undefined)
  }, [screenPrivacy, hasPin, hideInSwitcher])

  const isCovered = phase !== 'unlocked' || isInBackground
  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isCovered && styles.coveredContent]}
      >
        {phase !== 'coldStart' && <HandoffGuard isCovered={isCovered}>{children}</HandoffGuard>}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <StatusBar style="light" />
          {phase === 'unlocked' ? (
            <View style={styles.centered}>
              <BrandMark />
            </View>
          ) : (
            <SheetProvider>
              <LockScreen onUnlock={() => setPhase('unlocked')} />
            </SheetProvider>
          )}
        </View>
      )}
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1 },
  coveredContent: { opacity: 0, pointerEvents: 'none' },
  cover: { backgroundColor: colors.header },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}))

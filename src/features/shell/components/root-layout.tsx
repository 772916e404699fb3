import { useFonts } from 'expo-font'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { SheetProvider } from '@/components/sheets/sheet-provider'
import { AppearanceProvider } from '@/components/theme/appearance'
import { FONT_ASSETS } from '@/components/theme/fonts'
import { ToastProvider } from '@/components/ui/toast'
import { LockGate } from '@/features/lock/components/lock-gate'
import { TodayProvider } from '@/platform/today'

import { AppDataProvider } from './app-data-provider'
import { DatabaseGate } from './database-gate'
import { RootStack } from './root-stack'

export function RootLayout(): ReactNode {
  // If a font fails to load, the app continues in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  if (!areFontsLoaded && !fontError) return null

  return (
    <GestureHandlerRootView>
      <AppearanceProvider>
        <TodayProvider>
          <DatabaseGate>
            <AppDataProvider>
              <LockGate>
                <ToastProvider>
                  <SheetProvider>
                    <RootStack />
                  </SheetProvider>
                </ToastProvider>
              </LockGate>
            </AppDataProvider>
          </DatabaseGate>
        </TodayProvider>
      </AppearanceProvider>
    </GestureHandlerRootView>
  )
}

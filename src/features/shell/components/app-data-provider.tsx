import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react'

import { useAppearance } from '@/components/theme/appearance'
import { APP_DATA_KEY, useDatabaseQuery } from '@/db/use-database'
import { ActiveBookContext } from '@/features/books/use-books'
import { LockStateContext } from '@/features/lock/use-lock'
import { ProStateContext, useSubscriptionSync } from '@/features/pro/use-pro'
import { SettingsContext } from '@/features/settings/use-settings'

import { getAppData } from '../app-data-store'
import { useHideSplashScreen } from '../use-hide-splash-screen'

/** Loads what every screen needs before its first frame. */
export function AppDataProvider({ children }: PropsWithChildren): ReactNode {
  const { applyPreferences } = useAppearance()
  const { data, error } = useDatabaseQuery([APP_DATA_KEY], getAppData)
  const { theme, language } = data?.settings ?? {}

  useLayoutEffect(() => {
    if (theme && language) applyPreferences({ theme, language })
  }, [theme, language, applyPreferences])
  useHideSplashScreen(data !== undefined)
  useSubscriptionSync()

  if (!data && error) throw error
  if (!data) return null
  return (
    <SettingsContext value={data.settings}>
      <LockStateContext value={data.lockState}>
        <ProStateContext value={data.proState}>
          <ActiveBookContext value={data.activeBook}>{children}</ActiveBookContext>
        </ProStateContext>
      </LockStateContext>
    </SettingsContext>
  )
}

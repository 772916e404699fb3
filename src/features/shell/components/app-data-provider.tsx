import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react'

import { useAppearance } from '@/components/theme/appearance'
import { APP_DATA_KEY, useDatabaseQuery } from '@/db/use-database'
import { findActiveBook } from '@/features/books/book-store'
import { ActiveBookContext } from '@/features/books/use-books'
import { getLockState } from '@/features/lock/lock-store'
import { LockStateContext } from '@/features/lock/use-lock'
import { getProState } from '@/features/pro/pro-store'
import { ProStateContext, useSubscriptionSync } from '@/features/pro/use-pro'
import { getSettings } from '@/features/settings/settings-store'
import { SettingsContext } from '@/features/settings/use-settings'

import { useHideSplashScreen } from '../use-hide-splash-screen'

/** Loads what every screen needs before its first frame. */
export function AppDataProvider({ children }: PropsWithChildren): ReactNode {
  const { applyPreferences } = useAppearance()
  const { data, error } = useDatabaseQuery([APP_DATA_KEY], async (reader) => ({
    settings: await getSettings(reader),
    lockState: await getLockState(reader),
    proState: await getProState(reader),
    activeBook: await findActiveBook(reader),
  }))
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

import { type PropsWithChildren, type ReactNode, useLayoutEffect, useMemo, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StyleSheet, useColorScheme } from 'react-native'

import { i18n } from '@/lib/i18n'
import { type Language, type LanguagePreference, toSupportedLanguage } from '@/lib/language'
import { createRequiredContext } from '@/lib/required-context'
import { type Theme, type ThemeColors, type ThemePreference, THEMES } from '@/lib/theme'
import { usePlatform } from '@/platform/use-platform'

interface AppearancePreferences {
  theme: ThemePreference
  language: LanguagePreference
}

interface Appearance {
  theme: Theme
  language: Language
  applyPreferences: (preferences: AppearancePreferences) => void
}

const [AppearanceContext, useAppearance] = createRequiredContext<Appearance>('AppearanceContext')
export { useAppearance }

/** Follows the phone's theme and language until the stored preferences are applied. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { getLanguageCode } = usePlatform()
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const [preferences, applyPreferences] = useState<AppearancePreferences>({
    theme: 'system',
    language: 'system',
  })
  const theme = THEMES[preferences.theme === 'system' ? systemScheme : preferences.theme]
  const language =
    preferences.language === 'system'
      ? toSupportedLanguage(getLanguageCode())
      : preferences.language
  const appearance = useMemo(() => ({ theme, language, applyPreferences }), [theme, language])

  useLayoutEffect(() => {
    void i18n.changeLanguage(language)
  }, [language])

  return (
    <I18nextProvider i18n={i18n}>
      <AppearanceContext value={appearance}>{children}</AppearanceContext>
    </I18nextProvider>
  )
}

export function useTheme(): Theme {
  return useAppearance().theme
}

export function useLanguage(): Language {
  return useAppearance().language
}

/** Builds a style sheet once per colour scheme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(THEMES.light.colors)),
    dark: StyleSheet.create(createStyles(THEMES.dark.colors)),
  }
  return function useStyles() {
    return stylesByScheme[useTheme().scheme]
  }
}

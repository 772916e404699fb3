export const LANGUAGES = ['en', 'hi'] as const
export type Language = (typeof LANGUAGES)[number]

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number]

/** Maps an ISO 639 code to a supported language, defaulting to English. */
export function toSupportedLanguage(languageCode: string | null): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? 'en'
}

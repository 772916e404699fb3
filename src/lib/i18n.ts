// Hermes has no Intl.PluralRules, which i18next needs to choose Hindi plural forms.
import 'intl-pluralrules'

import { createInstance, type ParseKeys } from 'i18next'

import { englishStrings } from '@/locales/en'
import { hindiStrings } from '@/locales/hi'

import { formatCount } from './money'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings }
  }
}

export type TranslationKey = ParseKeys

export const RESOURCES = { en: { translation: englishStrings }, hi: { translation: hindiStrings } }

export const i18n = createInstance()

void i18n.init({
  lng: 'en',
  resources: RESOURCES,
  initAsync: false,
  // Strings are drawn as native text, never parsed as HTML.
  interpolation: { escapeValue: false },
})

i18n.services.formatter?.add('grouped', formatCount)

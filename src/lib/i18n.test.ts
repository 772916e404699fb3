import { expect, it } from 'vitest'

import { englishStrings } from '@/locales/en'
import { hindiStrings } from '@/locales/hi'

import { i18n } from './i18n'

function flattenStrings(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  )
}

function listKeys(strings: object) {
  return flattenStrings(strings)
    .map(([key]) => key)
    .sort()
}

function getPlaceholdersByKey(strings: object) {
  return Object.fromEntries(
    flattenStrings(strings).map(([key, text]) => [key, text.match(/\{\{.+?\}\}/g)?.sort()]),
  )
}

it('has the same keys in English and Hindi', () => {
  expect(listKeys(hindiStrings)).toEqual(listKeys(englishStrings))
})

it('has the same placeholders in English and Hindi', () => {
  expect(getPlaceholdersByKey(hindiStrings)).toEqual(getPlaceholdersByKey(englishStrings))
})

it('uses the singular for zero in Hindi', () => {
  expect(i18n.t('lock.digitsEntered', { count: 0, lng: 'hi' })).toBe('0 अंक डाला')
})

it('groups a count in lakhs', () => {
  expect(i18n.t('entries.count', { count: 125000 })).toBe('1,25,000 entries')
})

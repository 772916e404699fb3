import Ionicons from '@expo/vector-icons/Ionicons'
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium'
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold'
import { IBMPlexSansDevanagari_400Regular } from '@expo-google-fonts/ibm-plex-sans-devanagari/400Regular'
import { IBMPlexSansDevanagari_500Medium } from '@expo-google-fonts/ibm-plex-sans-devanagari/500Medium'
import { IBMPlexSansDevanagari_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-devanagari/600SemiBold'

import type { Language } from '@/lib/language'
import type { FontWeight } from '@/lib/theme'

// Each weight is a family of its own: Android does not select among loaded fonts by `fontWeight`.
export const FONT_ASSETS = {
  'plex-en-regular': IBMPlexSans_400Regular,
  'plex-en-medium': IBMPlexSans_500Medium,
  'plex-en-semibold': IBMPlexSans_600SemiBold,
  'plex-hi-regular': IBMPlexSansDevanagari_400Regular,
  'plex-hi-medium': IBMPlexSansDevanagari_500Medium,
  'plex-hi-semibold': IBMPlexSansDevanagari_600SemiBold,
  ...Ionicons.font,
}

export function getFontFamily(language: Language, weight: FontWeight): string {
  return `plex-${language}-${weight}`
}

import * as Linking from 'expo-linking'
import { Platform } from 'react-native'

import type { AppLinks } from '../platform'

export const expoAppLinks: AppLinks = {
  smsBodySeparator: Platform.OS === 'ios' ? '&' : '?',
  // Answers truthfully only for the schemes that app.config.ts declares.
  canOpenUrl: (url) => Linking.canOpenURL(url),
  async openUrl(url) {
    await Linking.openURL(url)
  },
  openAppSettings: () => Linking.openSettings(),
}

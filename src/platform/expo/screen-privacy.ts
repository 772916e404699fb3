import * as ScreenCapture from 'expo-screen-capture'
import { Platform } from 'react-native'

import type { ScreenPrivacy } from '../platform'

const MAX_BLUR_INTENSITY = 1

export const expoScreenPrivacy: ScreenPrivacy = {
  setProtected(isProtected) {
    if (Platform.OS === 'ios') {
      return isProtected
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync()
    }
    // Android hides the thumbnail through FLAG_SECURE, which also blocks screenshots.
    return isProtected
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync()
  },
}

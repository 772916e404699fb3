import * as ExpoHaptics from 'expo-haptics'

import type { Haptics } from '../platform'

// Haptics are decoration: a phone without a vibration motor must not fail the action.
export const expoHaptics: Haptics = {
  playKeyPress() {
    ExpoHaptics.selectionAsync().catch(() => undefined)
  },
  playSuccess() {
    ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success).catch(
      () => undefined,
    )
  },
}

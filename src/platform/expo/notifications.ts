import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import type { NotificationScheduler } from '../platform'

const CHANNEL_ID = 'budget-alerts'

async function createAndroidChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  })
}

export function createExpoNotifications(): NotificationScheduler {
  // Alerts fire in the foreground, where nothing is shown without a handler.
  // Android also hides the banner unless a sound is allowed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
      if (granted) return 'granted'
      // Android 13 reports the status `denied` before the first request as well.
      return canAskAgain ? 'undetermined' : 'denied'
    },

    async requestPermission(channelName) {
      // Android 13 shows the permission prompt only once a channel exists.
      await createAndroidChannel(channelName)
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
    },

    async showNow({ channelName, title, body }) {
      await createAndroidChannel(channelName)
      await Notifications.scheduleNotificationAsync({
        content: { title, body },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      })
    },
  }
}

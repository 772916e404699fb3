import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { createExpoNotifications } from './notifications'

const mockCallNames: string[] = []

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: async () => mockCallNames.push('createChannel'),
  requestPermissionsAsync: async () => mockCallNames.push('requestPermission'),
}))

const notifications = createExpoNotifications()

it('shows a banner with sound in the foreground', async () => {
  const [handler] = jest.mocked(Notifications.setNotificationHandler).mock.lastCall
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  })
})

it('creates the Android channel before it asks for permission', async () => {
  mockCallNames.length = 0
  await notifications.requestPermission('Budget alerts')
  expect(mockCallNames).toEqual(
    Platform.select({
      android: ['createChannel', 'requestPermission'],
      ios: ['requestPermission'],
    }),
  )
})

it('delivers at once, on its own channel on Android', async () => {
  await notifications.showNow({ channelName: 'Budget alerts', title: 'Title', body: 'Body' })
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Title', body: 'Body' },
    trigger: Platform.select({ android: { channelId: 'budget-alerts' }, ios: null }),
  })
})

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the response %j as %s', async (response, expected) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response)
  expect(await notifications.getPermission()).toBe(expected)
})

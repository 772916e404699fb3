import { composeAsync } from 'expo-mail-composer'
import { shareAsync } from 'expo-sharing'
import { BackHandler, Platform } from 'react-native'

import { expoAppLinks } from './app-links'
import { nativeBackButton } from './back-button'
import { expoSharing } from './sharing'

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

it('shares a file with its MIME type', async () => {
  await expoSharing.shareFile('file:///a.pdf', 'application/pdf')
  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', { mimeType: 'application/pdf' })
})

it('attaches the file to an e-mail', async () => {
  const message = { recipients: ['a@example.com'], subject: 'Subject', body: 'Body' }
  await expoSharing.composeMail({ ...message, attachmentUri: 'file:///a.pdf' })
  expect(composeAsync).toHaveBeenCalledWith({ ...message, attachments: ['file:///a.pdf'] })
})

it('uses the SMS body separator of this platform', () => {
  expect(expoAppLinks.smsBodySeparator).toBe(Platform.select({ ios: '&', android: '?' }))
})

it('keeps Back from reaching the navigator', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
  nativeBackButton.subscribe(jest.fn())
  const [, listener] = addEventListener.mock.lastCall
  expect(listener()).toBe(true)
})

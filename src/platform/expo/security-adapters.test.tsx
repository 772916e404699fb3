import * as LocalAuthentication from 'expo-local-authentication'
import * as ScreenCapture from 'expo-screen-capture'
import { Platform } from 'react-native'

import { expoBiometrics } from './biometrics'
import { expoScreenPrivacy } from './screen-privacy'

jest.mock('expo-screen-capture')
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(async () => ({ success: false, error: 'user_cancel' })),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}))

const { AuthenticationType, SecurityLevel } = LocalAuthentication

describe('expoBiometrics', () => {
  it("does not accept the phone's passcode", async () => {
    await expoBiometrics.authenticate({ message: 'Unlock', cancelLabel: 'Use PIN' })
    expect(jest.mocked(LocalAuthentication.authenticateAsync).mock.lastCall).toMatchObject([
      { disableDeviceFallback: true, biometricsSecurityLevel: 'strong' },
    ])
  })

  it('treats a cancelled prompt as a failure', async () => {
    expect(await expoBiometrics.authenticate({ message: 'Unlock', cancelLabel: 'Use PIN' })).toBe(
      false,
    )
  })

  it.each([
    ['BIOMETRIC_STRONG', 'FINGERPRINT', 'fingerprint'],
    ['BIOMETRIC_STRONG', 'FACIAL_RECOGNITION', 'face'],
    ['BIOMETRIC_WEAK', 'FACIAL_RECOGNITION', null],
    ['SECRET', 'FINGERPRINT', null],
  ])('reports level %s with a %s sensor as %s', async (level, sensor, expected) => {
    jest.mocked(LocalAuthentication.getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level])
    jest
      .mocked(LocalAuthentication.supportedAuthenticationTypesAsync)
      .mockResolvedValue([AuthenticationType[sensor]])
    expect(await expoBiometrics.getEnrolledKind()).toBe(expected)
  })
})

it.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])(
  'sets screen protection to %s with the call of this platform',
  async (isProtected, functionNames) => {
    await expoScreenPrivacy.setProtected(isProtected)
    expect(jest.mocked(ScreenCapture)[Platform.select(functionNames)]).toHaveBeenCalled()
  },
)

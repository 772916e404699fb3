import * as LocalAuthentication from 'expo-local-authentication'

import type { Biometrics } from '../platform'

export const expoBiometrics: Biometrics = {
  async getEnrolledKind() {
    const level = await LocalAuthentication.getEnrolledLevelAsync()
    if (level !== LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG) return null
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync()
    return types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT)
      ? 'fingerprint'
      : 'face'
  },

  async authenticate({ message, cancelLabel }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      // Family and staff often know the phone's passcode, so it must not open the app.
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    })
    return result.success
  },
}

import { BackHandler } from 'react-native'

import type { BackButton } from '../platform'

export const nativeBackButton: BackButton = {
  subscribe(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress()
      return true
    })
    return () => subscription.remove()
  },
  exitApp: () => BackHandler.exitApp(),
}

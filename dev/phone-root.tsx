import type { ReactNode } from 'react'
import { DevSettings } from 'react-native'

import { createExpoPlatform } from '@/platform/expo/expo-platform'
import type { Platform } from '@/platform/platform'
import { Root } from '@/root'

import { DATA_SETS, loadDataSet } from './demo/data-sets'
import { createFakeAppStore } from './stand-ins/fake-app-store'
import { createPlainStorage } from './stand-ins/plain-storage'
import { devSwitches, SWITCH_OPTIONS } from './switches'

// Expo Go has no SQLCipher. Every capability other than these two is the real adapter.
const platform: Platform = {
  ...createExpoPlatform(),
  databaseStorage: createPlainStorage(),
  appStore: createFakeAppStore(
    () => devSwitches.get().store,
    () => devSwitches.update({ store: 'active' }),
  ),
}

for (const dataSet of DATA_SETS) {
  DevSettings.addMenuItem(dataSet.label, () =>
    loadDataSet(platform, dataSet).then(() => DevSettings.reload()),
  )
}
for (const store of SWITCH_OPTIONS.store) {
  DevSettings.addMenuItem(`Store: ${store}`, () => devSwitches.update({ store }))
}

export default function PhoneRoot(): ReactNode {
  return <Root platform={platform} />
}

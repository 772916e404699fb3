import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { createExpoPlatform } from '@/platform/expo/expo-platform'
import { Root } from '@/root'

const platform = createExpoPlatform()

registerRootComponent(() => createElement(Root, { platform }))

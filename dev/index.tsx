import { registerRootComponent } from 'expo'
import { lazy } from 'react'
import { Platform } from 'react-native'

// Each is loaded only where it runs: one uses the DOM and the other native modules.
const DevRoot = lazy(() =>
  Platform.OS === 'web' ? import('./browser/browser-root') : import('./phone-root'),
)

registerRootComponent(() => <DevRoot />)
